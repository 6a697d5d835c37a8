import { Hono, type Context } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { suggestionRequestSchema } from '../src/music/suggestion';
import { parseJson } from '../src/services/storage/json';
import { composeCandidates } from './composer/compose';
import { getRateLimitKey } from './rateLimitKey';

const MAX_BODY_BYTE_LENGTH = 4096;

interface AppOptions {
  readonly createSeed: () => number;
  readonly getPeerAddress: (context: Context) => string;
  /** How many reverse proxies in front of the server append to X-Forwarded-For. */
  readonly trustedProxyCount: number;
  readonly requestsPerMinute: number;
}

function handleError(error: NodeJS.ErrnoException, context: Context): Response {
  // The client left or timed out before its body arrived. That is not a fault of the server.
  if (error.code === 'ECONNRESET') {
    return context.json({ error: 'Request body is incomplete' }, 400);
  }
  console.error(error);
  return context.json({ error: 'Internal server error' }, 500);
}

export function createApp({
  createSeed,
  getPeerAddress,
  trustedProxyCount,
  requestsPerMinute,
}: AppOptions) {
  /** Counted from the end of the header, because a client can forge its beginning. */
  function getClientAddress(context: Context): string {
    const forwarded = trustedProxyCount > 0 ? context.req.header('X-Forwarded-For') : undefined;
    return forwarded?.split(',').at(-trustedProxyCount)?.trim() ?? getPeerAddress(context);
  }

  return new Hono()
    .onError(handleError)
    .use(cors({ allowMethods: ['POST'] }))
    .post(
      '/suggest',
      rateLimiter({
        windowMs: 60_000,
        limit: requestsPerMinute,
        keyGenerator: (context) => getRateLimitKey(getClientAddress(context)),
        message: { error: `Rate limit of ${requestsPerMinute} requests per minute exceeded` },
      }),
      bodyLimit({
        maxSize: MAX_BODY_BYTE_LENGTH,
        onError: (context) =>
          context.json({ error: `Request body exceeds ${MAX_BODY_BYTE_LENGTH} bytes` }, 413),
      }),
      async (context) => {
        const body = parseJson(await context.req.text());
        if (body === undefined) {
          return context.json({ error: 'Request body is not valid JSON' }, 400);
        }
        const request = suggestionRequestSchema.safeParse(body);
        if (request.success) {
          return context.json({ candidates: composeCandidates(request.data, createSeed()) });
        }
        const problems = request.error.issues.map(
          ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
        );
        return context.json({ error: problems.join('; ') }, 400);
      },
    );
}
