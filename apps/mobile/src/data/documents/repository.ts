import { and, eq, gte, lt, type SQL } from 'drizzle-orm';
import { countRows } from '../../database/count-rows';
import type { Transaction } from '../../database/database';
import { logEntries, type LogEntry } from '../../database/schema';
import { runInSteps, type ProgressListener } from '../progress';
import type { TimeRange } from '../log/local-days';

export type ExportedEntry = Omit<LogEntry, 'id' | 'profileId' | 'createdAt' | 'updatedAt'>;

/** A null `range` selects the person's whole log. */
export type EntrySelection = { profileId: string; range: TimeRange | null };

export function countEntries(transaction: Transaction, selection: EntrySelection): Promise<number> {
  return countRows(transaction, logEntries, createCondition(selection));
}

/** Passes the selected entries to `onPage`, oldest first, and lets the screen draw between pages. */
export async function readEntryPages(
  transaction: Transaction,
  selection: EntrySelection,
  onProgress: ProgressListener,
  onPage: (entries: ExportedEntry[]) => void,
): Promise<void> {
  const { takenAt, glucoseMgdl, meterLimit, carbsG, insulinUnits, insulinKind, context, note } =
    logEntries;
  await runInSteps(
    await countEntries(transaction, selection),
    onProgress,
    async (startIndex, endIndex) => {
      const entries = await transaction
        .select({
          takenAt,
          glucoseMgdl,
          meterLimit,
          carbsG,
          insulinUnits,
          insulinKind,
          context,
          note,
        })
        .from(logEntries)
        .where(createCondition(selection))
        .orderBy(takenAt, logEntries.createdAt)
        .limit(endIndex - startIndex)
        .offset(startIndex);
      onPage(entries);
    },
  );
}

function createCondition({ profileId, range }: EntrySelection): SQL | undefined {
  const profileCondition = eq(logEntries.profileId, profileId);
  if (range === null) return profileCondition;
  return and(
    profileCondition,
    gte(logEntries.takenAt, range.startMs),
    lt(logEntries.takenAt, range.endMs),
  );
}
