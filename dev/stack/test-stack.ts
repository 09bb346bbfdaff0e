import getPort from 'get-port';

import { startApiServer, waitForIngest, type ApiServer } from './api-server';
import { createTemporaryDatabase } from './database';
import { prepareDataset } from './dataset';
import { LOOPBACK_HOST } from './http-server';
import { ResourceStack } from './resource-stack';
import { runServerCommand } from './server-command';
import { createFeedClient, type FeedClient } from '../feed-server/feed-client';
import { startFeedServer } from '../feed-server/feed-server';
import { readPreviewArea } from '../feed-server/preview-area';
import { readSnapshot, type Snapshot } from '../feed-server/snapshot';

type TestStackOptions = {
  /** Defaults to the sample. */
  dataDirectory?: string;
  /** Origins of the pages that will call the API. */
  corsOrigins?: string[];
};

export type TestStack = {
  api: ApiServer;
  databaseUrl: string;
  feedServerUrl: string;
  feedClient: FeedClient;
  /** What the stand-in feed serves at the start. Its simulation is stopped. */
  snapshot: Snapshot;
  stop(): Promise<void>;
};

/** Starts the stand-in feed and the real API on a temporary database, all on free loopback ports. */
export async function startTestStack(options: TestStackOptions = {}): Promise<TestStack> {
  const resources = new ResourceStack();
  try {
    const dataset = await prepareDataset(options.dataDirectory);
    const database = await createTemporaryDatabase();
    resources.defer(database.drop);

    const env = { DATABASE_URL: database.url };
    await runServerCommand(['migrate'], { env });
    await runServerCommand(['import-addresses', dataset.addressesFile], { env });

    const snapshot = await readSnapshot(dataset.feedFile);
    const previewArea = await readPreviewArea(dataset.streetsFile, snapshot);
    const feedServer = resources.add(
      await startFeedServer({ snapshot, previewArea, port: 0, isSimulationRunning: false }),
    );
    const api = resources.add(
      startApiServer({
        host: LOOPBACK_HOST,
        port: await getPort({ host: LOOPBACK_HOST }),
        databaseUrl: database.url,
        feedUrl: `${feedServer.url}/feed`,
        graphDirectory: dataset.graphDirectory,
        corsOrigins: options.corsOrigins ?? [],
      }),
    );
    await waitForIngest(api);

    return {
      api,
      databaseUrl: database.url,
      feedServerUrl: feedServer.url,
      feedClient: createFeedClient(feedServer.url),
      snapshot,
      stop: () => resources.releaseAll(),
    };
  } catch (error) {
    await resources.releaseAll();
    throw error;
  }
}
