import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import {
  contactMessages,
  registrations,
  type ContactMessage,
  type Registration,
} from '../../database/schema';

export type MessageItem = ContactMessage & { kind: 'message' };
export type RegistrationItem = Registration & { kind: 'registration' };
export type OutboxItem = MessageItem | RegistrationItem;

const TABLES = { message: contactMessages, registration: registrations };

/** Returns every message and the registration, oldest first. */
export async function findOutboxItems(transaction: Transaction): Promise<OutboxItem[]> {
  const messageRows = await transaction.select().from(contactMessages);
  const registrationRows = await transaction.select().from(registrations);
  return [
    ...messageRows.map((row): OutboxItem => ({ ...row, kind: 'message' })),
    ...registrationRows.map((row): OutboxItem => ({ ...row, kind: 'registration' })),
  ].sort((first, second) => first.createdAt - second.createdAt);
}

export async function insertOutboxItem(transaction: Transaction, item: OutboxItem): Promise<void> {
  if (item.kind === 'registration') await transaction.delete(registrations);
  await transaction.insert(TABLES[item.kind]).values(item);
}

/** Does nothing when the row is gone, so a response after "Delete all my data" stores nothing. */
export async function updateOutboxItem(
  transaction: Transaction,
  { kind, ...row }: OutboxItem,
): Promise<void> {
  await transaction.update(TABLES[kind]).set(row).where(eq(TABLES[kind].id, row.id));
}

export async function deleteOutboxItem(
  transaction: Transaction,
  { kind, id }: OutboxItem,
): Promise<void> {
  await transaction.delete(TABLES[kind]).where(eq(TABLES[kind].id, id));
}
