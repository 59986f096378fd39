import { MINUTE_MS } from '@miqdar/clinical';
import { useCallback } from 'react';
import { countEntries } from '../../data/documents/repository';
import { useAppSelector } from '../../data/hooks';
import { getDayStartMs } from '../../data/log/local-days';
import { selectLogRevision } from '../../data/log/slice';
import { selectActiveProfileId } from '../../data/settings/slice';
import { useDatabaseQuery, type QueryResult } from '../../data/use-database-query';
import type { Transaction } from '../../database/database';
import { useNowMs } from '../../services/use-now-ms';
import { createEntrySelection, EXPORT_PERIODS, type ExportPeriod } from './export-periods';

/** Counts the active person's entries in every period at once, so that choosing one loads nothing. */
export function useEntryCounts(): QueryResult<Map<ExportPeriod, number>> {
  const profileId = useAppSelector(selectActiveProfileId);
  const todayMs = getDayStartMs(useNowMs(MINUTE_MS));
  const query = useCallback(
    async (transaction: Transaction) => {
      const counts = new Map<ExportPeriod, number>();
      for (const period of EXPORT_PERIODS) {
        counts.set(
          period,
          await countEntries(transaction, createEntrySelection(profileId, period, todayMs)),
        );
      }
      return counts;
    },
    [profileId, todayMs],
  );
  return useDatabaseQuery(query, useAppSelector(selectLogRevision));
}
