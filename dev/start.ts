/** `npm run dev` and `npm run dev:phone`. docs/development.md lists the settings. */
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { startFeedServer } from './feed-server/feed-server';
import { readPreviewArea } from './feed-server/preview-area';
import { readSnapshot } from './feed-server/snapshot';
import { startApiServer, waitForIngest } from './stack/api-server';
import { hashFiles, runIfChanged } from './stack/build-cache';
import { ensureDatabase } from './stack/database';
import { prepareDataset } from './stack/dataset';
import { startPhoneBundler, startPreviewBundler } from './stack/expo';
import { LOOPBACK_HOST } from './stack/http-server';
import { checkServerInstalled, readFreePort } from './stack/prerequisites';
import { ResourceStack } from './stack/resource-stack';
import { runServerCommand } from './stack/server-command';

const DEFAULT_DATABASE_URL = 'postgresql://localhost/creneau_dev';
/** A phone reaches the API over the local network. */
const ALL_INTERFACES_HOST = '0.0.0.0';

/** Starts every process, and resolves when Expo exits. */
async function runStack(resources: ResourceStack, isPhone: boolean): Promise<void> {
  checkServerInstalled();
  const feedPort = await readFreePort('FEED_PORT', 8100);
  const apiPort = await readFreePort('API_PORT', 8000);
  const expoPort = await readFreePort('EXPO_PORT', 8081);
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const databaseOid = await ensureDatabase(databaseUrl);

  const dataset = await prepareDataset(process.env.DATA_DIRECTORY, { isAttached: true });
  const commandOptions = { env: { DATABASE_URL: databaseUrl }, isAttached: true };
  await runServerCommand(['migrate'], commandOptions);
  await runIfChanged(`addresses-${databaseOid}`, await hashFiles([dataset.addressesFile]), () =>
    runServerCommand(['import-addresses', dataset.addressesFile], commandOptions),
  );

  const snapshot = await readSnapshot(dataset.feedFile);
  const previewArea = await readPreviewArea(dataset.streetsFile, snapshot);
  const feedServer = resources.add(
    await startFeedServer({ snapshot, previewArea, port: feedPort, isSimulationRunning: true }),
  );
  const feedUrl = process.env.FEED_URL || `${feedServer.url}/feed`;
  const api = resources.add(
    startApiServer({
      host: isPhone ? ALL_INTERFACES_HOST : LOOPBACK_HOST,
      port: apiPort,
      databaseUrl,
      feedUrl,
      feedToken: process.env.FEED_TOKEN,
      graphDirectory: dataset.graphDirectory,
      corsOrigins: [`http://localhost:${expoPort}`, `http://${LOOPBACK_HOST}:${expoPort}`],
      // INFO would print a line for each ingest between Expo's messages.
      logLevel: process.env.LOG_LEVEL || 'WARNING',
      isAttached: true,
    }),
  );
  if (!process.env.FEED_URL) await waitForIngest(api);
  console.log(
    `\nAPI: ${api.url}\nStand-in feed: ${feedServer.url} (${snapshot.spots.length} spots)\n`,
  );

  const expo = resources.add(
    isPhone
      ? startPhoneBundler(expoPort, api.url)
      : await startPreviewBundler(expoPort, { apiUrl: api.url, feedServerUrl: feedServer.url }),
  );
  const exitCode = await Promise.race([expo.exitCode, api.exitCode]);
  if (exitCode)
    throw new Error(`${api.isRunning() ? 'Expo' : 'The API'} exited with code ${exitCode}.`);
}

async function main(): Promise<void> {
  const resources = new ResourceStack();
  const signals = ['SIGINT', 'SIGTERM'].map((signal) => once(process, signal));
  try {
    const { values } = parseArgs({ options: { phone: { type: 'boolean', default: false } } });
    await Promise.race([runStack(resources, values.phone), ...signals]);
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
  await resources.releaseAll();
  process.exit();
}

void main();
