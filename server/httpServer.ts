import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { createServer } from 'node:http';

/**
 * Serves `app`. A request that has not fully arrived after `requestTimeoutMs` gets a 408.
 * `shutDown` refuses new connections and lets the requests in flight finish within that time.
 */
export function createHttpServer(app: Pick<Hono, 'fetch'>, requestTimeoutMs: number) {
  const server = createServer(
    { requestTimeout: requestTimeoutMs, connectionsCheckingInterval: requestTimeoutMs / 10 },
    getRequestListener(async (request, bindings) => {
      const response = await app.fetch(request, bindings);
      // A connection that is kept alive would delay the exit, and could bring more requests.
      if (!server.listening) bindings.outgoing.setHeader('Connection', 'close');
      return response;
    }),
  );

  function shutDown(): void {
    server.close();
    // Node stops enforcing `requestTimeout` once the server is closing.
    setTimeout(() => server.closeAllConnections(), requestTimeoutMs).unref();
  }

  return { server, shutDown };
}
