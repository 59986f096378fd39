import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** Lets the browser preview call an API on another port. A phone needs none of these headers. */
export async function allowBrowserAccess(app: FastifyInstance): Promise<void> {
  await app.register(cors, { exposedHeaders: ['retry-after'] });
  // A cross-origin isolated page loads videos and thumbnails only with this policy.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });
}
