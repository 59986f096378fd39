import { startApp } from '../../apps/mobile/src/data/session/thunks';
import type { Transaction } from '../../apps/mobile/src/database/database';
import { createStore, type AppStore } from '../../apps/mobile/src/store/create-store';
import type { FakeDevice } from './fake-device';

/** Starts the app's store, without screens or background tasks, on a phone that completed setup. */
export async function startStore(device: FakeDevice): Promise<AppStore> {
  await device.applySeed({});
  return restartStore(device);
}

export async function restartStore(device: FakeDevice): Promise<AppStore> {
  const store = createStore(device.services);
  await store.dispatch(startApp());
  return store;
}

export function runQuery<Data>(
  store: AppStore,
  query: (transaction: Transaction) => Promise<Data>,
): Promise<Data> {
  return store.dispatch((_dispatch, _getState, { database }) => database.transaction(query));
}
