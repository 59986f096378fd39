import type { Feed } from '@miqdar/api-contract';
import { MINUTE_MS } from '@miqdar/clinical';
import { Mutex } from 'async-mutex';
import { isAxiosError } from 'axios';
import { fetchFeedPage } from '../../api/feed-client';
import type { Database, Transaction } from '../../database/database';
import { applyFeedFoods } from '../foods/catalog-repository';
import { feedFoodsChanged } from '../foods/slice';
import { selectIsSetupComplete } from '../session/slice';
import type { AppThunk } from '../state';
import { applyFeedArticles } from './article-repository';
import { findFeedMeta, updateLastSyncAt, upsertFeedMeta } from './meta-repository';
import { feedChanged, syncFailed, syncStarted, syncSucceeded } from './slice';
import { applyFeedVideos } from './video-repository';

export const SYNC_INTERVAL_MS = 15 * MINUTE_MS;

export type SyncResult =
  { kind: 'synced' | 'failed' | 'cancelled' } | { kind: 'throttled'; lastSyncAt: number };

const syncMutexes = new WeakMap<Database, Mutex>();

/**
 * Downloads every change since the stored cursor, unless a sync succeeded within
 * SYNC_INTERVAL_MS. Calls run one at a time, and never reject.
 */
export function syncFeed(): AppThunk<Promise<SyncResult>> {
  return (dispatch, getState, { database, logError }) => {
    const eraseCount = database.getEraseCount();
    const isCancelled = (): boolean =>
      database.getEraseCount() !== eraseCount || !selectIsSetupComplete(getState());
    const mutex = syncMutexes.get(database) ?? new Mutex();
    syncMutexes.set(database, mutex);

    return mutex.runExclusive<SyncResult>(async () => {
      try {
        return await dispatch(runSync(isCancelled));
      } catch (error) {
        if (isCancelled()) return { kind: 'cancelled' };
        // An unreachable server is routine on a phone.
        if (!isAxiosError(error)) logError(error);
        dispatch(syncFailed());
        return { kind: 'failed' };
      }
    });
  };
}

function runSync(isCancelled: () => boolean): AppThunk<Promise<SyncResult>> {
  return async (dispatch, _getState, { database, httpClient, getNowMs }) => {
    const meta = await database.transaction(findFeedMeta);
    if (isCancelled()) return { kind: 'cancelled' };
    const lastSyncAt = meta?.lastSyncAt ?? null;
    if (lastSyncAt !== null && isWithinSyncInterval(getNowMs() - lastSyncAt)) {
      return { kind: 'throttled', lastSyncAt };
    }

    dispatch(syncStarted());
    let since = meta?.nextSince ?? null;
    let hasMore = true;
    while (hasMore) {
      const page = await fetchFeedPage(httpClient, since);
      await database.transaction(async (transaction) => {
        if (!isCancelled()) await applyFeedPage(transaction, page, getNowMs());
      });
      if (isCancelled()) return { kind: 'cancelled' };

      dispatch(feedChanged());
      if (page.foods.length + page.unpublishedIds.foods.length > 0) dispatch(feedFoodsChanged());
      since = page.nextSince;
      hasMore = page.hasMore;
    }
    dispatch(syncSucceeded());
    return { kind: 'synced' };
  };
}

/** `elapsedMs` is negative after the clock is set back, which must not block a sync. */
function isWithinSyncInterval(elapsedMs: number): boolean {
  return elapsedMs >= 0 && elapsedMs < SYNC_INTERVAL_MS;
}

async function applyFeedPage(transaction: Transaction, page: Feed, nowMs: number): Promise<void> {
  await applyFeedArticles(transaction, page.articles, page.unpublishedIds.articles);
  await applyFeedVideos(transaction, page.videos, page.unpublishedIds.videos);
  await applyFeedFoods(transaction, page.foods, page.unpublishedIds.foods);
  await upsertFeedMeta(transaction, { ...page.meta, nextSince: page.nextSince });
  if (!page.hasMore) await updateLastSyncAt(transaction, nowMs);
}
