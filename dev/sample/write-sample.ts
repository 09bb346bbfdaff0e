import { stringify } from 'csv-stringify/sync';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { buildAddresses } from './build-addresses';
import { buildOsm } from './build-osm';
import { buildSnapshot } from './build-snapshot';

export type DataFiles = { streetsFile: string; addressesFile: string; feedFile: string };

/** Another stack may be reading `file`, so it is replaced atomically. */
async function replaceFile(file: string, content: string | Buffer): Promise<void> {
  const temporaryFile = `${file}.${process.pid}`;
  await writeFile(temporaryFile, content);
  await rename(temporaryFile, file);
}

/** Writes the sample in the formats that the server's import commands read. */
export async function writeSample(outputDirectory: string): Promise<DataFiles> {
  const files = {
    streetsFile: path.join(outputDirectory, 'streets.osm'),
    addressesFile: path.join(outputDirectory, 'addresses.csv.gz'),
    feedFile: path.join(outputDirectory, 'feed.json'),
  };
  const addressesCsv = stringify(buildAddresses(), { header: true, delimiter: ';' });

  await mkdir(outputDirectory, { recursive: true });
  await replaceFile(files.streetsFile, buildOsm());
  await replaceFile(files.addressesFile, gzipSync(addressesCsv));
  await replaceFile(files.feedFile, JSON.stringify(buildSnapshot()));
  return files;
}
