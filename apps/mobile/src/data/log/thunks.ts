import type { Transaction } from '../../database/database';
import type { LogEntry } from '../../database/schema';
import { selectActiveProfileId } from '../settings/slice';
import type { AppThunk } from '../state';
import { getDayStartMs } from './local-days';
import { deleteEntry, findRecentEntries, insertEntry, updateEntry } from './repository';
import { displayedDayChanged, logChanged } from './slice';

export type EntryFields = Omit<LogEntry, 'id' | 'profileId' | 'createdAt' | 'updatedAt'>;

/** Adds an entry to the active person's log and returns it. */
export function addEntry(fields: EntryFields): AppThunk<Promise<LogEntry>> {
  return async (dispatch, getState, { createId, getNowMs }) => {
    const profileId = selectActiveProfileId(getState());
    const nowMs = getNowMs();
    const entry = { ...fields, id: createId(), profileId, createdAt: nowMs, updatedAt: nowMs };
    await dispatch(writeLog(profileId, (transaction) => insertEntry(transaction, entry)));
    dispatch(displayDay(entry.takenAt));
    return entry;
  };
}

/** Rejects when `id` is not in the active person's log. */
export function editEntry(id: string, changes: Partial<EntryFields>): AppThunk {
  return async (dispatch, getState, { getNowMs }) => {
    const profileId = selectActiveProfileId(getState());
    await dispatch(
      writeLog(profileId, (transaction) =>
        updateEntry(transaction, { id, profileId }, { ...changes, updatedAt: getNowMs() }),
      ),
    );
    if (changes.takenAt !== undefined) dispatch(displayDay(changes.takenAt));
  };
}

export function removeEntry(id: string): AppThunk {
  return (dispatch, getState) => {
    const profileId = selectActiveProfileId(getState());
    return dispatch(
      writeLog(profileId, (transaction) => deleteEntry(transaction, { id, profileId })),
    );
  };
}

/** Has My Log show the day of `timeMs`. Today, and any later day, follows the clock. */
export function displayDay(timeMs: number): AppThunk<void> {
  return (dispatch, _getState, { getNowMs }) => {
    const isPastDay = timeMs < getDayStartMs(getNowMs());
    dispatch(displayedDayChanged(isPastDay ? getDayStartMs(timeMs) : null));
  };
}

function writeLog(
  profileId: string,
  runWrite: (transaction: Transaction) => Promise<void>,
): AppThunk {
  return async (dispatch, _getState, { database, getNowMs }) => {
    const recentEntries = await database.transaction(async (transaction) => {
      await runWrite(transaction);
      return findRecentEntries(transaction, profileId, getNowMs());
    });
    dispatch(logChanged({ profileId, recentEntries }));
  };
}
