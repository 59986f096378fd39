import { useCallback } from 'react';
import { useAppSelector } from '../../data/hooks';
import type { TimeRange } from '../../data/log/local-days';
import { findEntriesInRange, findEntry, hasEntries } from '../../data/log/repository';
import { selectLogRevision } from '../../data/log/slice';
import { selectActiveProfileId } from '../../data/settings/slice';
import { useDatabaseQuery, type QueryResult } from '../../data/use-database-query';
import type { Transaction } from '../../database/database';
import type { LogEntry } from '../../database/schema';

export function useEntriesInRange({ startMs, endMs }: TimeRange): QueryResult<LogEntry[]> {
  const profileId = useAppSelector(selectActiveProfileId);
  const query = useCallback(
    (transaction: Transaction) => findEntriesInRange(transaction, profileId, { startMs, endMs }),
    [profileId, startMs, endMs],
  );
  return useDatabaseQuery(query, useAppSelector(selectLogRevision));
}

export function useHasEntries(): QueryResult<boolean> {
  const profileId = useAppSelector(selectActiveProfileId);
  const query = useCallback(
    (transaction: Transaction) => hasEntries(transaction, profileId),
    [profileId],
  );
  return useDatabaseQuery(query, useAppSelector(selectLogRevision));
}

/** Reads the entry once, so that the form's own write does not replace the form. */
export function useEntry(id: string): QueryResult<LogEntry | null> {
  const profileId = useAppSelector(selectActiveProfileId);
  const query = useCallback(
    (transaction: Transaction) => findEntry(transaction, { id, profileId }),
    [id, profileId],
  );
  return useDatabaseQuery(query, 0);
}
