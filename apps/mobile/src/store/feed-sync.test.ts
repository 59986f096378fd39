import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { MINUTE_MS } from '@miqdar/clinical';
import { FakeDevice } from '../../../../test/support/fake-device';
import { createFeedArticle, FakeFeed } from '../../../../test/support/fake-feed';
import { restartStore, startStore } from '../../../../test/support/app-store';
import { NOW_MS } from '../../../../test/support/fixtures';
import { selectSyncStatus } from '../data/feed/slice';
import { syncFeed, type SyncResult } from '../data/feed/sync-thunks';
import { completeSetup } from '../data/session/thunks';
import type { AppStore } from './create-store';
import { deleteAllData } from './delete-all-data';
import { startFeedSync } from './feed-sync';

const FIFTEEN_MINUTES_MS = 15 * MINUTE_MS;

let device: FakeDevice;
let feed: FakeFeed;
let store: AppStore;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  device = new FakeDevice();
  feed = new FakeFeed(device);
  store = await startStore(device);
});

function syncEmptyPage(): Promise<SyncResult> {
  feed.enqueuePage();
  return store.dispatch(syncFeed());
}

async function countRequests(): Promise<number> {
  await jest.advanceTimersByTimeAsync(0);
  return feed.requestedCursors.length;
}

describe('interval', () => {
  test.each([
    { elapsedMs: FIFTEEN_MINUTES_MS - 1, expectedKind: 'throttled' },
    { elapsedMs: FIFTEEN_MINUTES_MS, expectedKind: 'synced' },
    { elapsedMs: -1, expectedKind: 'synced' },
  ])('is $expectedKind $elapsedMs ms after a sync', async ({ elapsedMs, expectedKind }) => {
    await syncEmptyPage();
    jest.setSystemTime(NOW_MS + elapsedMs);

    expect((await syncEmptyPage()).kind).toBe(expectedKind);
  });

  test('outlasts a restart', async () => {
    await syncEmptyPage();
    store = await restartStore(device);

    expect(await syncEmptyPage()).toEqual({ kind: 'throttled', lastSyncAt: NOW_MS });
  });

  test('does not start with a failed sync', async () => {
    expect((await store.dispatch(syncFeed())).kind).toBe('failed');

    expect((await syncEmptyPage()).kind).toBe('synced');
  });
});

describe('concurrency', () => {
  test('sends one request for two simultaneous syncs', async () => {
    await Promise.all([syncEmptyPage(), syncEmptyPage()]);

    expect(await countRequests()).toBe(1);
  });

  test('writes nothing back after all data is deleted', async () => {
    const deliverPage = feed.enqueuePendingPage({ articles: [createFeedArticle()] });
    const pendingSync = store.dispatch(syncFeed());
    expect(await countRequests()).toBe(1);

    await store.dispatch(deleteAllData());
    deliverPage();

    expect((await pendingSync).kind).toBe('cancelled');
    expect([...device.getRows('articles'), ...device.getRows('feed_meta')]).toEqual([]);
    expect(selectSyncStatus(store.getState())).toBe('idle');
  });

  test('keeps a sync from before a deletion from undoing the one after it', async () => {
    const deliverOldPage = feed.enqueuePendingPage({
      articles: [createFeedArticle({ title: 'Old' })],
    });
    const oldSync = store.dispatch(syncFeed());
    expect(await countRequests()).toBe(1);
    await store.dispatch(deleteAllData());
    await store.dispatch(completeSetup({ unitPref: 'mgdl', exchangeGrams: 15 }));
    feed.enqueuePage({ articles: [createFeedArticle({ title: 'New' })] });
    const newSync = store.dispatch(syncFeed());
    expect(await countRequests()).toBe(1);

    deliverOldPage();
    await Promise.all([oldSync, newSync]);

    expect(device.getRows('articles')).toMatchObject([{ title: 'New' }]);
  });
});

describe('startFeedSync', () => {
  test('syncs at launch', async () => {
    startFeedSync(store, device.services);

    expect(await countRequests()).toBe(1);
  });

  test('waits for a connection after an offline launch', async () => {
    device.setOnline(false);
    startFeedSync(store, device.services);
    expect(await countRequests()).toBe(0);

    device.setOnline(true);

    expect(await countRequests()).toBe(1);
  });

  test('does not retry on a repeated report of the same connection', async () => {
    startFeedSync(store, device.services);

    device.setOnline(true);

    expect(await countRequests()).toBe(1);
  });

  test('syncs on a return to the foreground after the interval', async () => {
    feed.enqueuePage();
    startFeedSync(store, device.services);
    await jest.advanceTimersByTimeAsync(FIFTEEN_MINUTES_MS);

    device.setForeground(true);

    expect(await countRequests()).toBe(2);
  });

  test('sends no request after it is stopped', async () => {
    device.setOnline(false);
    const stopFeedSync = startFeedSync(store, device.services);

    stopFeedSync();
    device.setOnline(true);

    expect(await countRequests()).toBe(0);
  });
});
