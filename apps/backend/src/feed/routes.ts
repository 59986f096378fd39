import compress from '@fastify/compress';
import etag from '@fastify/etag';
import { feedQuerySchema } from '@miqdar/api-contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../database/connection';
import { createFeedReader } from './feed-reader';

// A stale page only delays a change: its nextSince precedes everything that the page lacks.
const FEED_CACHE_CONTROL = 'public, max-age=0, s-maxage=60';

type FeedRouteOptions = { database: Database; publicUrl: string | null };

export const feedRoutes: FastifyPluginAsyncZod<FeedRouteOptions> = async (
  app,
  { database, publicUrl },
) => {
  await app.register(etag, { weak: true });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  const readFeed = createFeedReader(database);

  app.get('/feed', { schema: { querystring: feedQuerySchema } }, async (request, reply) => {
    const { since } = request.query;
    // Host is part of a shared cache's key. X-Forwarded-Host, which request.host reads, is not.
    const requestOrigin = `${request.protocol}://${request.headers.host}`;

    const feed = await readFeed(since ? new Date(since) : null, publicUrl ?? requestOrigin);
    reply.header('cache-control', FEED_CACHE_CONTROL);
    return feed;
  });
};
