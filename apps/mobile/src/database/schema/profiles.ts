import type { FactorName, RatioPeriod } from '@miqdar/clinical';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Applies to the names of people and of ratio periods. */
export const NAME_MAX_LENGTH = 30;

export type EmergencyContact = { name: string; phone: string };

/** Glucose quantities are in mg/dL and times in epoch milliseconds. */
export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  /** Empty until the user names the person. */
  name: text().notNull(),
  tdd: real(),
  carbRatio: real(),
  isf: real(),
  /** Set only by an override; read it through `resolveRaiseFactor`. */
  raiseFactor: real(),
  typedFactorNames: text({ mode: 'json' }).$type<FactorName[]>().notNull(),
  targetLow: real().notNull(),
  targetDefault: real().notNull(),
  targetHigh: real().notNull(),
  doseIncrementUnits: real().$type<0.5 | 1>().notNull(),
  insulinDurationMinutes: integer().notNull(),
  doctorLowCarbsG: real(),
  ratioPeriods: text({ mode: 'json' }).$type<RatioPeriod[]>().notNull(),
  emergencyContacts: text({ mode: 'json' }).$type<EmergencyContact[]>().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

export type Profile = typeof profiles.$inferSelect;
