import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { CACHE_DIRECTORY } from './paths';

const DIGEST_LENGTH = 16;

export async function hashFiles(files: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const file of files) hash.update(path.basename(file)).update(await readFile(file));
  return hash.digest('hex').slice(0, DIGEST_LENGTH);
}

/** Runs `task` unless its last successful run under `taskName` had the same `fingerprint`. */
export async function runIfChanged(
  taskName: string,
  fingerprint: string,
  task: () => Promise<void>,
): Promise<void> {
  const stampFile = path.join(CACHE_DIRECTORY, 'stamps', taskName);
  if (existsSync(stampFile) && (await readFile(stampFile, 'utf8')) === fingerprint) return;

  await rm(stampFile, { force: true });
  await task();
  await mkdir(path.dirname(stampFile), { recursive: true });
  await writeFile(stampFile, fingerprint);
}
