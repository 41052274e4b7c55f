import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { LOOPBACK_HOST, TEST_PROJECT } from '../../../dev/emulators/emulatorProjects';

export function sendMessage(response, message) {
  response.end(JSON.stringify({ choices: [{ message: { role: 'assistant', ...message } }] }));
}

export function sendReply(response, reply) {
  sendMessage(response, { content: JSON.stringify(reply) });
}

/** Listens at the test emulator's LANGUAGE_MODEL_URL. A test sets `handleRequest` and reads `requests`. */
export async function startModelEndpoint() {
  const endpoint = {
    requests: [],
    handleRequest: (response) => response.writeHead(501).end(),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  const server = createServer(async (request, response) => {
    endpoint.requests.push({ headers: request.headers, body: await json(request) });
    await endpoint.handleRequest(response);
  });
  await once(server.listen(TEST_PROJECT.modelPort, LOOPBACK_HOST), 'listening');
  return endpoint;
}
