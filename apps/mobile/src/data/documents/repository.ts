import { countRows } from '../../database/count-rows';
import type { Transaction } from '../../database/database';
import { logEntries, type LogEntry } from '../../database/schema';
import { matchEntries } from '../log/repository';
import { runInSteps, type ProgressListener } from '../progress';
import type { TimeRange } from '../log/local-days';

export type ExportedEntry = Omit<LogEntry, 'id' | 'profileId' | 'createdAt' | 'updatedAt'>;

/** A null `range` selects the person's whole log. */
export type EntrySelection = { profileId: string; range: TimeRange | null };

export function countEntries(transaction: Transaction, selection: EntrySelection): Promise<number> {
  return countRows(transaction, logEntries, matchEntries(selection.profileId, selection.range));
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
        .where(matchEntries(selection.profileId, selection.range))
        .orderBy(takenAt, logEntries.createdAt)
        .limit(endIndex - startIndex)
        .offset(startIndex);
      onPage(entries);
    },
  );
}
