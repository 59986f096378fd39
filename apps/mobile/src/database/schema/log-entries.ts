import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { profiles } from './profiles';

export const LOG_CONTEXTS = ['fasting', 'preMeal', 'postMeal', 'bedtime', 'other'] as const;
export type LogContext = (typeof LOG_CONTEXTS)[number];

export const NOTE_MAX_LENGTH = 200;

/** Times are in epoch milliseconds. A LO or HI reading has `meterLimit` and a null `glucoseMgdl`. */
export const logEntries = sqliteTable(
  'log_entries',
  {
    id: text().primaryKey(),
    profileId: text()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    takenAt: integer().notNull(),
    glucoseMgdl: real(),
    meterLimit: text({ enum: ['LO', 'HI'] }),
    carbsG: real(),
    insulinUnits: real(),
    insulinKind: text({ enum: ['rapid', 'basal'] }),
    context: text({ enum: LOG_CONTEXTS }).notNull(),
    note: text().notNull(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [
    index('log_entries_profile_time').on(table.profileId, table.takenAt, table.createdAt),
  ],
);

export type LogEntry = typeof logEntries.$inferSelect;
