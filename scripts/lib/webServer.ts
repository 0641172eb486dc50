import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

import { ISOLATION_HEADERS } from '../web/isolation';

export interface WebServer {
  url: string;
  close(): void;
}

/** Serves a built app on loopback. Port 0 takes a free one. `isolated` sends the headers that pose threads need. */
export async function serveWeb(folder: string, { port = 0, isolated = true } = {}): Promise<WebServer> {
  // `dev` looks each file up when it is asked for, so a rebuild does not break a running server.
  const files = sirv(folder, { single: true, etag: true, dev: true });
  const server = createServer((request, response) => {
    if (isolated) response.setHeaders(new Headers(ISOLATION_HEADERS));
    files(request, response);
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
