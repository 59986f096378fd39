import { useEffect, useState } from 'react';
import type { Transaction } from '../database/database';
import { useAppDispatch } from './hooks';
import type { AppThunk } from './state';

type Query<Data> = (transaction: Transaction) => Promise<Data>;
type QueryState<Data> =
  { status: 'loading' } | { status: 'error' } | { status: 'success'; data: Data };

export type QueryResult<Data> = QueryState<Data> & { retry: () => void };

function runQuery<Data>(query: Query<Data>): AppThunk<Promise<QueryState<Data>>> {
  return async (_dispatch, _getState, { database, logError }) => {
    try {
      return { status: 'success', data: await database.transaction(query) };
    } catch (error) {
      logError(error);
      return { status: 'error' };
    }
  };
}

/**
 * Runs a memoized repository `query`. A new `query` returns to `loading`, so that another day's or
 * person's rows are never shown; a new `revision` reloads while the current rows stay visible.
 */
export function useDatabaseQuery<Data>(query: Query<Data>, revision: number): QueryResult<Data> {
  const dispatch = useAppDispatch();
  const [retryCount, setRetryCount] = useState(0);
  const [settled, setSettled] = useState<{ query: Query<Data>; state: QueryState<Data> } | null>(
    null,
  );

  useEffect(() => {
    let isCurrent = true;
    void dispatch(runQuery(query)).then((state) => {
      if (isCurrent) setSettled({ query, state });
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, query, revision, retryCount]);

  function retry(): void {
    setSettled(null);
    setRetryCount(retryCount + 1);
  }

  return settled?.query === query ? { ...settled.state, retry } : { status: 'loading', retry };
}
