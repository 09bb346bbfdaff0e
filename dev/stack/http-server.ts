import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export type HttpServer = { url: string; stop(): Promise<void> };

/** Serves `listener` on `port`, or on any free port if `port` is 0. */
export async function listenOnLoopback(
  listener: RequestListener,
  port: number,
): Promise<HttpServer> {
  const server = createServer(listener).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
