import type { CountryCode, Relation } from '@miqdar/api-contract';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Times are in epoch milliseconds. */
const deliveryColumns = {
  /** Sent as `clientId`, by which the server stores a repeated request once. */
  id: text().primaryKey(),
  status: text({ enum: ['pending', 'sent', 'answered', 'failed'] }).notNull(),
  failedAttemptCount: integer().notNull().default(0),
  serverId: text(),
  createdAt: integer().notNull(),
  sentAt: integer(),
};

export const contactMessages = sqliteTable('contact_messages', {
  ...deliveryColumns,
  name: text().notNull(),
  childAge: real(),
  body: text().notNull(),
  reply: text(),
});

/** Holds at most one row: new details replace the earlier ones. */
export const registrations = sqliteTable('registrations', {
  ...deliveryColumns,
  name: text().notNull(),
  country: text().$type<CountryCode>().notNull(),
  relation: text().$type<Relation>().notNull(),
  childBirthYear: integer(),
  phone: text().notNull(),
  consent: integer({ mode: 'boolean' }).notNull(),
});

export type ContactMessage = typeof contactMessages.$inferSelect;
export type Registration = typeof registrations.$inferSelect;
export type Delivery = Pick<ContactMessage, keyof typeof deliveryColumns>;
export type DeliveryStatus = Delivery['status'];
