import { sql } from 'drizzle-orm';
import type { FastifyPluginAsync } from 'fastify';
import type { Database } from '../database/connection';
import { sendError } from './errors';

export const healthRoutes: FastifyPluginAsync<{ database: Database }> = async (
  app,
  { database },
) => {
  app.get('/health', async (request, reply) => {
    try {
      await database.execute(sql`select 1`);
    } catch (error) {
      request.log.error({ err: error }, 'Health check failed');
      return sendError(reply, 503, 'PostgreSQL is unreachable');
    }
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
};
