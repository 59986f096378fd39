import type { Transaction } from '../../database/database';
import { useAppSelector } from '../hooks';
import { useDatabaseQuery, type QueryResult } from '../use-database-query';
import { selectFeedRevision } from './slice';

/** Runs a memoized `query`, and again whenever the cached feed or a bookmark changes. */
export function useFeedQuery<Data>(
  query: (transaction: Transaction) => Promise<Data>,
): QueryResult<Data> {
  return useDatabaseQuery(query, useAppSelector(selectFeedRevision));
}
