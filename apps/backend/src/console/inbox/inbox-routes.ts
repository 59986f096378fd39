import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { ConsoleContext } from '../console-context';
import { computeFingerprint } from '../fingerprint';
import {
  createRequiredTextSchema,
  findOption,
  readTextFields,
  validateForm,
  type FormErrors,
} from '../http/forms';
import { readId, requireFound, requireUuid } from '../http/not-found';
import { redirectWithNotice } from '../http/rendering';
import {
  deleteMessage,
  findMessage,
  findNextUnansweredId,
  listMessages,
  MESSAGE_STATUSES,
  replaceReply,
} from './message-queries';

const MAX_REPLY_LENGTH = 5000;

export function registerInboxRoutes(server: FastifyInstance, { database }: ConsoleContext): void {
  async function renderMessage(
    reply: FastifyReply,
    id: string,
    submission?: { values: { reply: string }; errors: FormErrors },
  ): Promise<FastifyReply> {
    const message = requireFound(await findMessage(database, id));
    return reply.view('inbox/message', {
      message,
      nextMessageId: await findNextUnansweredId(database, id),
      version: computeFingerprint(message.reply),
      values: { reply: message.reply ?? '' },
      ...submission,
    });
  }

  server.get('/inbox', async (request, reply) => {
    const query = readTextFields(request.query, ['search', 'status', 'page']);
    const filter = { ...query, status: findOption(MESSAGE_STATUSES, query.status) };
    return reply.view('inbox/list', { filter, ...(await listMessages(database, filter)) });
  });

  server.get('/inbox/:id', (request, reply) => renderMessage(reply, requireUuid(readId(request))));

  server.post('/inbox/:id', async (request, reply) => {
    const id = requireUuid(readId(request));
    const values = readTextFields(request.body, ['reply', 'version']);
    const schema = z.object({ reply: createRequiredTextSchema(request.strings, MAX_REPLY_LENGTH) });
    const result = validateForm(schema, values);
    if (result.kind === 'invalid') {
      return renderMessage(reply.code(422), id, { values, errors: result.errors });
    }

    const message = requireFound(await findMessage(database, id));
    const isSaved =
      values.version === computeFingerprint(message.reply) &&
      (await replaceReply(database, message, result.data.reply));
    if (!isSaved) {
      const errors = { form: request.strings.inbox.replyConflict };
      return renderMessage(reply.code(409), id, { values, errors });
    }
    return redirectWithNotice(
      reply,
      `/inbox/${id}`,
      message.reply === null ? 'replySaved' : 'replyCorrected',
    );
  });

  server.post('/inbox/:id/delete', async (request, reply) => {
    await deleteMessage(database, requireUuid(readId(request)));
    return redirectWithNotice(reply, '/inbox', 'messageDeleted');
  });
}
