import getPort from 'get-port';
import { existsSync } from 'node:fs';
import path from 'node:path';
import which from 'which';

import { SERVER_DIRECTORY } from './paths';

export function checkServerInstalled(): void {
  if (!which.sync('poetry', { nothrow: true })) {
    throw new Error('Poetry 2 is not installed: install it, then run "poetry -C server install".');
  }
  // server/poetry.toml keeps the environment in the project.
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv'))) {
    throw new Error('The server\'s packages are not installed: run "poetry -C server install".');
  }
}

export function findChromiumExecutable(): string {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const executable = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (executable) return executable;
  throw new Error(
    `Chromium was not found as ${names.join(', ')}: install it or set CHROMIUM_PATH.`,
  );
}

/** Returns the port that the environment variable `name` selects, after checking that it is free. */
export async function readFreePort(name: string, defaultPort: number): Promise<number> {
  const value = process.env[name] || String(defaultPort);
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    throw new Error(`${name} must be a port from 1024 to 65535, not "${value}".`);
  }
  if ((await getPort({ port })) !== port) {
    throw new Error(`Port ${port} is in use: stop the process that holds it, or set ${name}.`);
  }
  return port;
}
