import type {
  MessageRequest,
  MessageStatusResponse,
  RegistrationRequest,
} from '@miqdar/api-contract';
import { normalizeSearchText } from '@miqdar/text';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { messages, registrations } from '../database/schema';

function getReturnedId([row]: { id: string }[]): string {
  if (!row) throw new Error('Expected the upsert to return 1 row, received 0');
  return row.id;
}

/**
 * Resolves to the serverId. A repeated clientId changes nothing: its update exists so that the same
 * statement returns the first row's id, even while that row's insert is still in flight.
 */
export async function saveMessage(database: Database, message: MessageRequest): Promise<string> {
  const rows = await database
    .insert(messages)
    .values({ ...message, searchText: normalizeSearchText(`${message.name} ${message.body}`) })
    .onConflictDoUpdate({ target: messages.clientId, set: { clientId: message.clientId } })
    .returning({ id: messages.id });
  return getReturnedId(rows);
}

/** Idempotent in the same way as saveMessage. */
export async function saveRegistration(
  database: Database,
  { consent, ...registration }: RegistrationRequest,
): Promise<string> {
  const searchText = normalizeSearchText(`${registration.name} ${registration.phone}`);
  const rows = await database
    .insert(registrations)
    .values({ ...registration, searchText })
    .onConflictDoUpdate({
      target: registrations.clientId,
      set: { clientId: registration.clientId },
    })
    .returning({ id: registrations.id });
  return getReturnedId(rows);
}

export function prepareMessageStatusQuery(
  database: Database,
): (serverId: string) => Promise<MessageStatusResponse | null> {
  const query = database
    .select({ reply: messages.reply })
    .from(messages)
    .where(eq(messages.id, sql.placeholder('serverId')))
    .prepare('message_status');

  return async (serverId) => {
    const [message] = await query.execute({ serverId });
    if (!message) return null;
    return { status: message.reply === null ? 'sent' : 'answered', reply: message.reply };
  };
}
