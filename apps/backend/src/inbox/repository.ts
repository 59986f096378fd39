import type {
  MessageRequest,
  MessageStatusResponse,
  RegistrationRequest,
} from '@miqdar/api-contract';
import { normalizeSearchText } from '@miqdar/text';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { messages, registrations } from '../database/schema';

/** A save resolves to the serverId. A repeated clientId changes nothing and gets the same one. */
export type InboxRepository = {
  saveMessage: (message: MessageRequest) => Promise<string>;
  saveRegistration: (registration: RegistrationRequest) => Promise<string>;
  findMessageStatus: (serverId: string) => Promise<MessageStatusResponse | null>;
};

// Unlike "do nothing", an update returns the existing row, even one that is inserted concurrently.
const NO_OP_UPDATE = { clientId: sql`excluded.client_id` };

function getReturnedId([row]: { id: string }[]): string {
  if (!row) throw new Error('Expected the upsert to return 1 row, received 0');
  return row.id;
}

export function createInboxRepository(database: Database): InboxRepository {
  const insertMessage = database
    .insert(messages)
    .values({
      clientId: sql.placeholder('clientId'),
      name: sql.placeholder('name'),
      childAge: sql.placeholder('childAge'),
      body: sql.placeholder('body'),
      searchText: sql.placeholder('searchText'),
    })
    .onConflictDoUpdate({ target: messages.clientId, set: NO_OP_UPDATE })
    .returning({ id: messages.id })
    .prepare('insert_message');

  const insertRegistration = database
    .insert(registrations)
    .values({
      clientId: sql.placeholder('clientId'),
      name: sql.placeholder('name'),
      country: sql.placeholder('country'),
      relation: sql.placeholder('relation'),
      childBirthYear: sql.placeholder('childBirthYear'),
      phone: sql.placeholder('phone'),
      searchText: sql.placeholder('searchText'),
    })
    .onConflictDoUpdate({ target: registrations.clientId, set: NO_OP_UPDATE })
    .returning({ id: registrations.id })
    .prepare('insert_registration');

  const selectReply = database
    .select({ reply: messages.reply })
    .from(messages)
    .where(eq(messages.id, sql.placeholder('serverId')))
    .prepare('select_reply');

  return {
    async saveMessage(message) {
      const searchText = normalizeSearchText(`${message.name} ${message.body}`);
      return getReturnedId(await insertMessage.execute({ ...message, searchText }));
    },

    async saveRegistration(registration) {
      const searchText = normalizeSearchText(`${registration.name} ${registration.phone}`);
      return getReturnedId(await insertRegistration.execute({ ...registration, searchText }));
    },

    async findMessageStatus(serverId) {
      const [message] = await selectReply.execute({ serverId });
      if (!message) return null;
      return { status: message.reply === null ? 'sent' : 'answered', reply: message.reply };
    },
  };
}
