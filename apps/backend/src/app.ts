import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { INBOX_LIMITS } from '@miqdar/api-contract';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Config } from './config';
import { connectDatabase } from './database/connection';
import { mediaRoutes } from './feed/media-routes';
import { feedRoutes } from './feed/routes';
import { handleError, handleNotFound } from './http/errors';
import { healthRoutes } from './http/health-routes';
import { createLoggingOptions, type LogStream } from './http/logging';
import { inboxRoutes } from './inbox/routes';

const REQUEST_TIMEOUT_MS = 30_000;
const RATE_LIMIT_ADDRESS_COUNT = 50_000;

// The contract uses zod/mini, which has no error messages until a locale is loaded.
z.config(z.locales.en());

/** Creates the public API. Closing it also closes its connection pool. */
export async function createApp(config: Config, logStream?: LogStream): Promise<FastifyInstance> {
  const app = Fastify({
    ...createLoggingOptions(config.logLevel, logStream),
    bodyLimit: INBOX_LIMITS.maxRequestBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
  });
  const { database, close } = connectDatabase(config.databaseUrl);
  app.addHook('onClose', close);

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
  });
  await app.register(rateLimit, {
    max: config.readsPerMinute,
    timeWindow: '1 minute',
    cache: RATE_LIMIT_ADDRESS_COUNT,
    // A shared cache would serve one client's counters to every other client.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    // The app's outbox retries a 5xx but fails a 4xx at once, so the usual 429 would lose the retry.
    errorResponseBuilder: (_request, { after }) => ({
      statusCode: 503,
      message: `Rate limit exceeded, retry in ${after}`,
    }),
  });

  await app.register(healthRoutes, { database });
  await app.register(feedRoutes, { database, publicUrl: config.publicUrl });
  await app.register(mediaRoutes, { mediaDirectory: config.mediaDirectory });
  await app.register(inboxRoutes, { database, writesPerMinute: config.writesPerMinute });
  return app;
}
