import type { Transaction } from '../../database/database';
import type { LogEntry } from '../../database/schema';
import { selectActiveProfileId } from '../settings/slice';
import type { AppThunk } from '../state';
import { findRecentEntries, insertEntry } from './repository';
import { logChanged } from './slice';

export type EntryFields = Omit<LogEntry, 'id' | 'profileId' | 'createdAt' | 'updatedAt'>;

/** Adds an entry to the active person's log. */
export function addEntry(fields: EntryFields): AppThunk {
  return (dispatch, getState, { createId, getNowMs }) => {
    const profileId = selectActiveProfileId(getState());
    const nowMs = getNowMs();
    const entry = { ...fields, id: createId(), profileId, createdAt: nowMs, updatedAt: nowMs };
    return dispatch(writeLog(profileId, (transaction) => insertEntry(transaction, entry)));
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
