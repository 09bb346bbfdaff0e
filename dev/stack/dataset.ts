import { existsSync } from 'node:fs';
import path from 'node:path';

import { hashFiles, runIfChanged } from './build-cache';
import type { ProcessOptions } from './child-process';
import { CACHE_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { runServerCommand } from './server-command';
import { writeSample, type DataFiles } from '../sample/write-sample';

export type Dataset = DataFiles & { graphDirectory: string };

function listDataFiles(dataDirectory: string): DataFiles {
  const files = {
    streetsFile: path.resolve(dataDirectory, 'streets.osm.pbf'),
    addressesFile: path.resolve(dataDirectory, 'addresses.csv.gz'),
    feedFile: path.resolve(dataDirectory, 'feed.json'),
  };
  const missingFile = Object.values(files).find((file) => !existsSync(file));
  if (missingFile) throw new Error(`The data directory lacks ${missingFile}.`);
  return files;
}

/** Locates the files of `dataDirectory`, or generates the sample, and builds its street graphs. */
export async function prepareDataset(
  dataDirectory: string | undefined,
  { isAttached }: Pick<ProcessOptions, 'isAttached'> = {},
): Promise<Dataset> {
  const files = dataDirectory
    ? listDataFiles(dataDirectory)
    : await writeSample(path.join(CACHE_DIRECTORY, 'sample'));

  // The lock file is an input because the graph format changes with the OSRM version.
  const digest = await hashFiles([files.streetsFile, path.join(SERVER_DIRECTORY, 'poetry.lock')]);
  const graphDirectory = path.join(CACHE_DIRECTORY, 'graphs', digest);
  await runIfChanged(`streets-${digest}`, digest, () =>
    runServerCommand(['import-streets', files.streetsFile], {
      env: { GRAPH_DIRECTORY: graphDirectory },
      isAttached,
    }),
  );
  return { ...files, graphDirectory };
}
