import { DAY_MS, THRESHOLDS } from '@miqdar/clinical';
import { and, eq, gte, lt, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { logEntries, type LogEntry } from '../../database/schema';
import type { TimeRange } from './local-days';

export type EntryKey = Pick<LogEntry, 'id' | 'profileId'>;

/** Returns the entries that dose decisions read, oldest first, including any dated after `nowMs`. */
export async function findRecentEntries(
  transaction: Transaction,
  profileId: string,
  nowMs: number,
): Promise<LogEntry[]> {
  const startMs = nowMs - THRESHOLDS.doseHistoryDays * DAY_MS;
  return transaction
    .select()
    .from(logEntries)
    .where(and(eq(logEntries.profileId, profileId), gte(logEntries.takenAt, startMs)))
    .orderBy(logEntries.takenAt, logEntries.createdAt);
}

/** Returns the entries taken in the range, oldest first. */
export async function findEntriesInRange(
  transaction: Transaction,
  profileId: string,
  range: TimeRange,
): Promise<LogEntry[]> {
  return transaction
    .select()
    .from(logEntries)
    .where(matchEntries(profileId, range))
    .orderBy(logEntries.takenAt, logEntries.createdAt);
}

export async function findEntry(transaction: Transaction, key: EntryKey): Promise<LogEntry | null> {
  const [entry] = await transaction.select().from(logEntries).where(createKeyCondition(key));
  return entry ?? null;
}

export async function hasEntries(transaction: Transaction, profileId: string): Promise<boolean> {
  const rows = await transaction
    .select({ takenAt: logEntries.takenAt })
    .from(logEntries)
    .where(eq(logEntries.profileId, profileId))
    .limit(1);
  return rows.length > 0;
}

export async function insertEntry(transaction: Transaction, entry: LogEntry): Promise<void> {
  await transaction.insert(logEntries).values(entry);
}

export async function updateEntry(
  transaction: Transaction,
  key: EntryKey,
  changes: Partial<LogEntry>,
): Promise<void> {
  const updatedRows = await transaction
    .update(logEntries)
    .set(changes)
    .where(createKeyCondition(key))
    .returning({ id: logEntries.id });
  if (updatedRows.length === 0) {
    throw new Error(`id must name an entry of profile ${key.profileId}, received ${key.id}`);
  }
}

export async function deleteEntry(transaction: Transaction, key: EntryKey): Promise<void> {
  await transaction.delete(logEntries).where(createKeyCondition(key));
}

/** A null `range` matches the person's whole log. */
export function matchEntries(profileId: string, range: TimeRange | null): SQL | undefined {
  const profileCondition = eq(logEntries.profileId, profileId);
  if (range === null) return profileCondition;
  return and(
    profileCondition,
    gte(logEntries.takenAt, range.startMs),
    lt(logEntries.takenAt, range.endMs),
  );
}

function createKeyCondition({ id, profileId }: EntryKey): SQL | undefined {
  return and(eq(logEntries.id, id), eq(logEntries.profileId, profileId));
}
