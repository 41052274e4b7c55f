import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import serveStatic from 'serve-static';

import { LOOPBACK_HOST } from '../emulators/emulatorProjects';

/** Serves a single-page site on a free port, and resolves with its origin. */
export async function serveDirectory(directory: string): Promise<string> {
  const serveFile = serveStatic(directory);
  const server = createServer((request, response) =>
    serveFile(request, response, () => {
      // Any other path is a link into the app.
      request.url = '/index.html';
      serveFile(request, response, () => response.writeHead(404).end());
    }),
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}
