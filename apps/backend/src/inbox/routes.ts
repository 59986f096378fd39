import {
  createRegistrationRequestSchema,
  messageRequestSchema,
  type SubmissionResponse,
} from '@miqdar/api-contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { sendError } from '../http/errors';
import { createInboxRepository } from './repository';

const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

const uuidSchema = z.uuid();

type InboxRouteOptions = { database: Database; writesPerMinute: number };

/** A phone east of Greenwich reaches the new year before the server does. */
function getLatestCurrentYear(): number {
  return new Date(Date.now() + MAX_UTC_OFFSET_MS).getUTCFullYear();
}

export const inboxRoutes: FastifyPluginAsyncZod<InboxRouteOptions> = async (
  app,
  { database, writesPerMinute },
) => {
  const inbox = createInboxRepository(database);
  const writeConfig = { rateLimit: { max: writesPerMinute } };

  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  app.post(
    '/messages',
    { config: writeConfig, schema: { body: messageRequestSchema } },
    async (request): Promise<SubmissionResponse> => ({
      serverId: await inbox.saveMessage(request.body),
    }),
  );

  app.get(
    '/messages/:serverId',
    { schema: { params: z.object({ serverId: z.string() }) } },
    async (request, reply) => {
      const { serverId } = request.params;
      const isUuid = uuidSchema.safeParse(serverId).success;
      const messageStatus = isUuid ? await inbox.findMessageStatus(serverId) : null;
      return messageStatus ?? sendError(reply, 404, 'No message has this serverId');
    },
  );

  app.post(
    '/registrations',
    {
      config: writeConfig,
      schema: { body: createRegistrationRequestSchema(getLatestCurrentYear) },
    },
    async (request): Promise<SubmissionResponse> => ({
      serverId: await inbox.saveRegistration(request.body),
    }),
  );
};
