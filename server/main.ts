import { getConnInfo } from '@hono/node-server/conninfo';
import { randomInt } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { z } from 'zod';
import { createApp } from './app';
import { DEFAULT_PORT, DEFAULT_REQUESTS_PER_MINUTE } from './defaults';
import { createHttpServer } from './httpServer';

const REQUEST_TIMEOUT_MS = 10_000;

const environment = z
  .object({
    HOST: z.string().optional(),
    PORT: z.coerce.number().int().default(DEFAULT_PORT),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(DEFAULT_REQUESTS_PER_MINUTE),
  })
  .parse(process.env);

const app = createApp({
  createSeed: () => randomInt(2 ** 31),
  getPeerAddress: (context) => getConnInfo(context).remote.address ?? '',
  trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
  requestsPerMinute: environment.REQUESTS_PER_MINUTE,
});

const { server, shutDown } = createHttpServer(app, REQUEST_TIMEOUT_MS);
process.once('SIGTERM', shutDown).once('SIGINT', shutDown);
server.listen(environment.PORT, environment.HOST, () => {
  const { port } = server.address() as AddressInfo;
  console.log(`Aamad suggestion server is listening on port ${port}`);
});
