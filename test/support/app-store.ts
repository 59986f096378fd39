import { startApp } from '../../apps/mobile/src/data/session/thunks';
import type { Transaction } from '../../apps/mobile/src/database/database';
import type { Services } from '../../apps/mobile/src/services/services';
import { createStore, type AppStore } from '../../apps/mobile/src/store/create-store';
import type { Seed } from '../../dev/demo-data/seed';
import { FakeDevice } from './fake-device';
import { NOW_MS } from './fixtures';

/** Starts the app's store, without screens or background tasks, on a phone that completed setup. */
export async function startStore(device: FakeDevice, seed: Seed = {}): Promise<AppStore> {
  await device.applySeed(seed);
  return restartStore(device);
}

export async function restartStore({ services }: { services: Services }): Promise<AppStore> {
  const store = createStore(services);
  await store.dispatch(startApp());
  return store;
}

/** As startStore, on a new device whose clock always returns `nowMs`. */
export async function startFixedClockStore(seed: Seed, nowMs = NOW_MS): Promise<AppStore> {
  const device = new FakeDevice();
  await device.applySeed(seed);
  return restartStore({ services: { ...device.services, getNowMs: () => nowMs } });
}

export function runQuery<Data>(
  store: AppStore,
  query: (transaction: Transaction) => Promise<Data>,
): Promise<Data> {
  return store.dispatch((_dispatch, _getState, { database }) => database.transaction(query));
}
