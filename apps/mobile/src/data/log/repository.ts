import { DAY_MS, THRESHOLDS } from '@miqdar/clinical';
import { and, eq, gte } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { logEntries, type LogEntry } from '../../database/schema';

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

export async function insertEntry(transaction: Transaction, entry: LogEntry): Promise<void> {
  await transaction.insert(logEntries).values(entry);
}
