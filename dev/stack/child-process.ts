import { spawn } from 'node:child_process';
import { once } from 'node:events';

export type ProcessOptions = {
  cwd?: string;
  /** Added to this process's environment. */
  env?: Record<string, string | undefined>;
  /** Connects the child to the terminal; otherwise its output is captured. */
  isAttached?: boolean;
};

export type ChildProcess = {
  /** Resolves to the exit code, or null if a signal ended the process. */
  exitCode: Promise<number | null>;
  isRunning(): boolean;
  /** Captured standard output and standard error, interleaved. */
  getOutput(): string;
  stop(): Promise<void>;
};

export function startProcess(file: string, args: string[], options: ProcessOptions): ChildProcess {
  const child = spawn(file, args, {
    cwd: options.cwd,
    env: { ...process.env, ...options.env },
    stdio: options.isAttached ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  return {
    exitCode,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    getOutput: () => output,
    async stop() {
      child.kill();
      await exitCode;
    },
  };
}

/** Runs a command to completion, and throws with its output if it fails. */
export async function runProcess(
  file: string,
  args: string[],
  options: ProcessOptions,
): Promise<void> {
  const child = startProcess(file, args, options);
  const exitCode = await child.exitCode;
  if (exitCode !== 0) {
    const command = [file, ...args].join(' ');
    throw new Error(`"${command}" exited with code ${exitCode}.\n${child.getOutput()}`.trim());
  }
}
