import {
  _default as withDefault,
  enum as enumeration,
  extend,
  gte,
  lte,
  nullable,
  number,
  object,
  string,
  type output,
} from 'zod/mini';
import { clientIdSchema, createTextSchema, INBOX_LIMITS, nameSchema } from './inbox-fields';

const childAgeSchema = number().check(gte(INBOX_LIMITS.minChildAge), lte(INBOX_LIMITS.maxChildAge));

export const messageFieldsSchema = object({
  name: nameSchema,
  childAge: withDefault(nullable(childAgeSchema), null),
  body: createTextSchema(INBOX_LIMITS.minBodyLength, INBOX_LIMITS.maxBodyLength),
});

export const messageRequestSchema = extend(messageFieldsSchema, { clientId: clientIdSchema });

export const messageStatusResponseSchema = object({
  status: enumeration(['sent', 'answered']),
  reply: withDefault(nullable(string()), null),
});

export type MessageFields = output<typeof messageFieldsSchema>;
export type MessageRequest = output<typeof messageRequestSchema>;
export type MessageStatusResponse = output<typeof messageStatusResponseSchema>;
