import { readFileSync } from 'node:fs';
import type { Backup } from '../../../apps/mobile/src/data/backup/backup-format';
import { createProfile } from '../../../apps/mobile/src/data/profile/create-profile';
import type { LogEntry, Profile } from '../../../apps/mobile/src/database/schema';
import { FACTORS, NOW_MS } from '../fixtures';

/** Families keep files like this one, so it must never be edited. */
const VERSION_1_PATH = 'test/fixtures/backup-version-1.json';
export const VERSION_1_TEXT = readFileSync(VERSION_1_PATH, 'utf8');
export const VERSION_1_BACKUP: Backup = JSON.parse(VERSION_1_TEXT);

export const LAYLA: Profile = { ...createProfile('layla', NOW_MS), ...FACTORS, name: 'Layla' };

export const LAYLA_ENTRY: LogEntry = {
  id: 'layla-entry',
  profileId: LAYLA.id,
  takenAt: NOW_MS,
  glucoseMgdl: 192,
  meterLimit: null,
  carbsG: 60,
  insulinUnits: 4,
  insulinKind: 'rapid',
  context: 'preMeal',
  note: '',
  createdAt: NOW_MS,
  updatedAt: NOW_MS,
};

/** Returns a backup file of LAYLA and LAYLA_ENTRY. `overrides` may make it invalid. */
export function createBackupText(overrides: Partial<Record<keyof Backup, unknown>> = {}): string {
  return JSON.stringify({
    format: 'miqdar-backup',
    version: 1,
    createdAt: NOW_MS,
    settings: { unitPref: 'mgdl', exchangeGrams: 15, activeProfileId: LAYLA.id },
    profiles: [LAYLA],
    entries: [LAYLA_ENTRY],
    userFoods: [],
    savedMeals: [],
    favoriteFoods: [],
    bookmarks: [],
    ...overrides,
  });
}

export function createEntries(entryCount: number, fields: Partial<LogEntry> = {}): LogEntry[] {
  return Array.from({ length: entryCount }, (_, index) => ({
    ...LAYLA_ENTRY,
    ...fields,
    id: `layla-entry-${index}`,
  }));
}
