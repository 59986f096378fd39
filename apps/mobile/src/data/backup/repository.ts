import { countRows } from '../../database/count-rows';
import type { Transaction } from '../../database/database';
import {
  bookmarks,
  favoriteFoods,
  logEntries,
  profiles,
  savedMeals,
  userFoods,
  type LogEntry,
} from '../../database/schema';
import { findSavedMeals, findUserFoods } from '../foods/repository';
import { findProfiles } from '../profile/repository';
import { findSettings } from '../settings/repository';
import type { Backup, SectionName } from './backup-format';
import { runInSteps, type ProgressListener } from '../progress';

export type RecordCounts = Record<SectionName, number>;
export type EntryVersion = Pick<LogEntry, 'id' | 'profileId' | 'updatedAt'>;
export type DataWithoutEntries = Pick<Backup, 'settings' | Exclude<SectionName, 'entries'>>;

export async function countRecords(transaction: Transaction): Promise<RecordCounts> {
  return {
    profiles: await countRows(transaction, profiles),
    entries: await countRows(transaction, logEntries),
    userFoods: await countRows(transaction, userFoods),
    savedMeals: await countRows(transaction, savedMeals),
    favoriteFoods: await countRows(transaction, favoriteFoods),
    bookmarks: await countRows(transaction, bookmarks),
  };
}

export async function findDataWithoutEntries(
  transaction: Transaction,
): Promise<DataWithoutEntries> {
  const storedSettings = await findSettings(transaction);
  if (storedSettings === undefined) throw new Error('device_settings must have a row');
  const { unitPref, exchangeGrams, activeProfileId } = storedSettings;
  return {
    settings: { unitPref, exchangeGrams, activeProfileId },
    profiles: await findProfiles(transaction),
    userFoods: await findUserFoods(transaction),
    savedMeals: await findSavedMeals(transaction),
    favoriteFoods: await transaction.select().from(favoriteFoods),
    bookmarks: await transaction.select().from(bookmarks),
  };
}

/** Returns every person's entries, each log oldest first. */
export function findAllEntries(
  transaction: Transaction,
  onProgress: ProgressListener,
): Promise<LogEntry[]> {
  return readEntryPages(transaction, onProgress, (offset, limit) =>
    transaction
      .select()
      .from(logEntries)
      .orderBy(logEntries.profileId, logEntries.takenAt, logEntries.createdAt)
      .limit(limit)
      .offset(offset),
  );
}

export function findEntryVersions(
  transaction: Transaction,
  onProgress: ProgressListener,
): Promise<EntryVersion[]> {
  const { id, profileId, updatedAt } = logEntries;
  return readEntryPages(transaction, onProgress, (offset, limit) =>
    transaction
      .select({ id, profileId, updatedAt })
      .from(logEntries)
      .orderBy(id)
      .limit(limit)
      .offset(offset),
  );
}

async function readEntryPages<Row>(
  transaction: Transaction,
  onProgress: ProgressListener,
  readPage: (offset: number, limit: number) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  await runInSteps(
    await countRows(transaction, logEntries),
    onProgress,
    async (startIndex, endIndex) => {
      rows.push(...(await readPage(startIndex, endIndex - startIndex)));
    },
  );
  return rows;
}
