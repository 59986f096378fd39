import { setTimeout as waitRealMs } from 'node:timers/promises';
import type { OutboxItem } from '../../apps/mobile/src/data/outbox/repository';
import { selectOutboxItems, selectOutboxLoadStatus } from '../../apps/mobile/src/data/outbox/slice';
import { networkChanged } from '../../apps/mobile/src/data/session/slice';
import { startApp } from '../../apps/mobile/src/data/session/thunks';
import type { AppDispatch } from '../../apps/mobile/src/data/state';
import { createStore } from '../../apps/mobile/src/store/create-store';
import { startOutboxSender } from '../../apps/mobile/src/store/outbox-sender';
import type { FakeDevice } from './fake-device';

const MAX_POLL_COUNT = 20_000;

export type OutboxApp = { dispatch: AppDispatch; getItems: () => OutboxItem[]; stop: () => void };

/** Launches the app's store and outbox sender on `device`, without screens. */
export async function launchOutbox({ services }: FakeDevice): Promise<OutboxApp> {
  const store = createStore(services);
  const unsubscribe = services.subscribeToNetwork((isOnline) =>
    store.dispatch(networkChanged(isOnline)),
  );
  await store.dispatch(startApp());
  const stopSender = startOutboxSender(store, services);
  await waitUntil(() => selectOutboxLoadStatus(store.getState()) === 'ready');

  return {
    dispatch: store.dispatch,
    getItems: () => selectOutboxItems(store.getState()),
    stop() {
      stopSender();
      unsubscribe();
    },
  };
}

/** Lets real sockets make progress, while the fake clock stands still, until `isDone` holds. */
export async function waitUntil(isDone: () => boolean): Promise<void> {
  for (let pollCount = 0; !isDone(); pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) throw new Error(`waitUntil timed out on ${isDone}`);
    await waitRealMs(1);
  }
}
