import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { profiles } from './profiles';

/** One row, shared by every profile on the device. */
export const deviceSettings = sqliteTable('device_settings', {
  id: integer().primaryKey(),
  unitPref: text({ enum: ['mgdl', 'mmol'] }).notNull(),
  exchangeGrams: real().notNull(),
  disclaimerAcceptedAt: integer(),
  activeProfileId: text()
    .notNull()
    .references(() => profiles.id),
});

export type DeviceSettings = Omit<typeof deviceSettings.$inferSelect, 'id'>;

export type UnitSettings = Pick<DeviceSettings, 'unitPref' | 'exchangeGrams'>;
