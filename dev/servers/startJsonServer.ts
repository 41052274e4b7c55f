import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { json } from 'node:stream/consumers';

/** By path. Each takes the JSON body of a POST request and returns the response's. */
export type JsonRoutes = Record<string, (body: unknown) => unknown>;

/** Answers 404 for an unknown route, and 400 with the message of an error that a route throws. */
export async function startJsonServer(host: string, port: number, routes: JsonRoutes): Promise<Server> {
  const server = createServer(async (request, response) => {
    function sendJson(status: number, body: unknown): void {
      response.writeHead(status, { 'Content-Type': 'application/json', 'Access-Control-Allow-Origin': '*' });
      response.end(`${JSON.stringify(body)}\n`);
    }

    const handleRequest = request.method === 'POST' ? routes[request.url ?? ''] : undefined;
    if (!handleRequest) return sendJson(404, { error: `Expected POST to ${Object.keys(routes).join(', ')}` });
    try {
      sendJson(200, await handleRequest(await json(request)));
    } catch (error) {
      sendJson(400, { error: String(error) });
    }
  });
  await once(server.listen(port, host), 'listening');
  return server;
}
