import { createProfile } from '../../apps/mobile/src/data/profile/create-profile';
import { SETUP_COMPLETE_KEY } from '../../apps/mobile/src/data/session/thunks';
import { insertSettings } from '../../apps/mobile/src/data/settings/repository';
import { DEFAULT_SETTINGS } from '../../apps/mobile/src/data/settings/slice';
import { Database } from '../../apps/mobile/src/database/database';
import { insertRows } from '../../apps/mobile/src/database/insert-rows';
import * as schema from '../../apps/mobile/src/database/schema';
import type { DeviceSettings, LogEntry, Profile } from '../../apps/mobile/src/database/schema';
import type { Services, SqlConnection } from '../../apps/mobile/src/services/services';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

type Schema = typeof schema;
type TableName = {
  [Name in keyof Schema]: Schema[Name] extends SQLiteTable ? Name : never;
}[keyof Schema];

export type SeedEntry = Partial<LogEntry> & Pick<LogEntry, 'takenAt'>;

/**
 * The stored data of a phone that has completed setup. Profiles get the ids `profile-1`,
 * `profile-2` and so on; the first is active, and owns each entry that names no `profileId`.
 */
export type Seed = {
  settings?: Partial<DeviceSettings>;
  profiles?: Partial<Profile>[];
  entries?: SeedEntry[];
  rows?: { [Name in TableName]?: Schema[Name]['$inferInsert'][] };
};

export const FIRST_PROFILE_ID = 'profile-1';

export function createEntry(fields: SeedEntry, index: number): LogEntry {
  return {
    id: `entry-${index + 1}`,
    profileId: FIRST_PROFILE_ID,
    glucoseMgdl: null,
    meterLimit: null,
    carbsG: null,
    insulinUnits: null,
    insulinKind: null,
    context: 'other',
    note: '',
    createdAt: fields.takenAt,
    updatedAt: fields.takenAt,
    ...fields,
  };
}

export async function applySeed(
  { settings, profiles = [{}], entries = [], rows = {} }: Seed,
  connection: SqlConnection,
  { keyValueStorage, getNowMs }: Pick<Services, 'keyValueStorage' | 'getNowMs'>,
): Promise<void> {
  const nowMs = getNowMs();
  const database = new Database(async () => connection);
  await database.open();
  await database.transaction(async (transaction) => {
    await insertRows(
      transaction,
      schema.profiles,
      profiles.map((fields, index) => ({
        ...createProfile(`profile-${index + 1}`, nowMs),
        ...fields,
      })),
    );
    await insertSettings(transaction, {
      ...DEFAULT_SETTINGS,
      activeProfileId: FIRST_PROFILE_ID,
      disclaimerAcceptedAt: nowMs,
      ...settings,
    });
    await insertRows(transaction, schema.logEntries, entries.map(createEntry));
    for (const [tableName, tableRows] of Object.entries(rows)) {
      await insertRows<SQLiteTable>(transaction, schema[tableName as TableName], tableRows);
    }
  });
  await keyValueStorage.setItem(SETUP_COMPLETE_KEY, 'true');
}
