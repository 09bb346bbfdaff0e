import { setTimeout } from 'node:timers/promises';

import type { ChildProcess } from './child-process';
import { LOOPBACK_HOST } from './http-server';
import { startServerCommand } from './server-command';

/** Covers start-up and several of the server's 5 s fetch intervals on a loaded machine. */
const INGEST_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

type ApiServerOptions = {
  host: string;
  port: number;
  databaseUrl: string;
  feedUrl: string;
  feedToken?: string;
  graphDirectory: string;
  corsOrigins: string[];
  logLevel?: string;
  isAttached?: boolean;
};

export type ApiServer = ChildProcess & { url: string };

export function startApiServer(options: ApiServerOptions): ApiServer {
  const args = ['serve', '--host', options.host, '--port', String(options.port)];
  const child = startServerCommand(args, {
    isAttached: options.isAttached,
    env: {
      DATABASE_URL: options.databaseUrl,
      FEED_URL: options.feedUrl,
      FEED_TOKEN: options.feedToken,
      GRAPH_DIRECTORY: options.graphDirectory,
      CORS_ORIGINS: options.corsOrigins.join(),
      LOG_LEVEL: options.logLevel,
      PYTHONUNBUFFERED: '1',
    },
  });
  return { ...child, url: `http://${LOOPBACK_HOST}:${options.port}` };
}

/** Returns when upstream last confirmed the served feed, or null before the first ingest. */
async function fetchConfirmationTimeMs(apiUrl: string): Promise<number | null> {
  // The connection is refused until the server has started.
  const response = await fetch(`${apiUrl}/feed`).catch(() => null);
  if (!response?.ok) return null;
  const { segments } = (await response.json()) as { segments: { updatedAt: string }[] };
  return segments[0] ? Date.parse(segments[0].updatedAt) : null;
}

/** Waits until the API serves a snapshot that the stand-in feed produced after this call. */
export async function waitForIngest(api: ApiServer): Promise<void> {
  const startTimeMs = Date.now();
  while (api.isRunning() && Date.now() - startTimeMs < INGEST_TIMEOUT_MS) {
    const confirmationTimeMs = await fetchConfirmationTimeMs(api.url);
    if (confirmationTimeMs !== null && confirmationTimeMs > startTimeMs) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  const reason = api.isRunning() ? `ingested no snapshot in ${INGEST_TIMEOUT_MS} ms` : 'exited';
  throw new Error(`The API at ${api.url} ${reason}.\n${api.getOutput()}`.trim());
}
