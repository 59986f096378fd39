import type { FeedMeta } from '@miqdar/api-contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { getFeedMeta, saveFeedMeta } from '../../feed/meta';
import type { ConsoleContext } from '../console-context';
import { createOptionalTextSchema, readTextFields, validateForm } from '../http/forms';
import { redirectWithNotice } from '../http/rendering';
import type { Strings } from '../i18n';
import { parseWebUrl } from '../web-url';

const FIELD_NAMES = ['meterText', 'meterTextEn', 'meterShopUrl'] as const;
const MAX_TEXT_LENGTH = 1000;

function createMeterSchema(strings: Strings): z.ZodType<FeedMeta> {
  const textSchema = createOptionalTextSchema(strings, MAX_TEXT_LENGTH);
  return z.object({
    meterText: textSchema,
    meterTextEn: textSchema.transform((text) => text || null),
    meterShopUrl: z
      .string()
      .refine((text) => text === '' || parseWebUrl(text) !== null, strings.validation.invalidUrl)
      .transform((text) => parseWebUrl(text)?.href ?? null),
  });
}

export function registerMeterRoutes(server: FastifyInstance, { database }: ConsoleContext): void {
  server.get('/meter', async (_request, reply) => {
    const meta = await getFeedMeta(database);
    return reply.view('meter', { meta, values: readTextFields(meta, FIELD_NAMES) });
  });

  server.post('/meter', async (request, reply) => {
    const values = readTextFields(request.body, FIELD_NAMES);
    const form = validateForm(createMeterSchema(request.strings), values);
    if (form.kind === 'invalid') {
      const meta = await getFeedMeta(database);
      return reply.code(422).view('meter', { meta, values, errors: form.errors });
    }
    await saveFeedMeta(database, form.data);
    return redirectWithNotice(reply, '/meter', 'published');
  });
}
