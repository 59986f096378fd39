import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { FakeDevice } from '../../../../../test/support/fake-device';
import { createFeedArticle, createFeedPage } from '../../../../../test/support/fake-feed';
import { startStore } from '../../../../../test/support/app-store';
import { NOW_MS } from '../../../../../test/support/fixtures';
import type { AppStore } from '../../store/create-store';
import { selectSyncStatus } from './slice';
import { SYNC_INTERVAL_MS, syncFeed } from './sync-thunks';

type Responder = (response: ServerResponse) => void;

const CACHED_PAGE = createFeedPage({ articles: [createFeedArticle()] });
const NEXT_PAGE = createFeedPage({ articles: [createFeedArticle({ title: 'Edited' })] });

const FAULTY_RESPONDERS: Record<string, Responder> = {
  'a 500 with a valid body': (response) => response.writeHead(500).end(JSON.stringify(NEXT_PAGE)),
  "a captive portal's HTML": (response) => response.end('<html>Sign in to Wi-Fi</html>'),
  'truncated JSON': (response) => response.end(JSON.stringify(NEXT_PAGE).slice(0, -20)),
  'one invalid item': (response) => response.end(JSON.stringify({ ...NEXT_PAGE, videos: [{}] })),
  'a dropped connection': (response) => response.destroy(),
};

let sendResponse: Responder;
let server: Server;
let device: FakeDevice;
let store: AppStore;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'queueMicrotask'] });
  sendResponse = (response) => response.end(JSON.stringify(CACHED_PAGE));
  server = createServer((_request, response) => sendResponse(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  device = new FakeDevice({ apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}` });
  store = await startStore(device);
  await store.dispatch(syncFeed());
  jest.setSystemTime(NOW_MS + SYNC_INTERVAL_MS);
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test.each(Object.entries(FAULTY_RESPONDERS))(
  'leaves the cache untouched after %s',
  async (_name, responder) => {
    sendResponse = responder;

    const result = await store.dispatch(syncFeed());

    expect(result.kind).toBe('failed');
    expect(device.getRows('articles')).toMatchObject([{ title: 'Article title' }]);
    expect(device.getRows('feed_meta')).toMatchObject([{ last_sync_at: NOW_MS }]);
  },
);

test('fails after 10 seconds without a response', async () => {
  sendResponse = () => {};
  const pendingSync = store.dispatch(syncFeed());
  await once(server, 'request');

  await jest.advanceTimersByTimeAsync(9_999);
  expect(selectSyncStatus(store.getState())).toBe('syncing');
  await jest.advanceTimersByTimeAsync(1);

  expect(selectSyncStatus(store.getState())).toBe('failed');
  expect((await pendingSync).kind).toBe('failed');
});
