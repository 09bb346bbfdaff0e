import { runProcess, startProcess, type ChildProcess, type ProcessOptions } from './child-process';
import { SERVER_DIRECTORY } from './paths';

/** `-C` changes the working directory, so a file argument must be an absolute path. */
const POETRY_ARGUMENTS = ['-C', SERVER_DIRECTORY, 'run', 'creneau'];

export function runServerCommand(args: string[], options: ProcessOptions): Promise<void> {
  return runProcess('poetry', [...POETRY_ARGUMENTS, ...args], options);
}

export function startServerCommand(args: string[], options: ProcessOptions): ChildProcess {
  return startProcess('poetry', [...POETRY_ARGUMENTS, ...args], options);
}
