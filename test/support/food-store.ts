import type { FeedFood } from '@miqdar/api-contract';
import { applyFeedFoods } from '../../apps/mobile/src/data/foods/catalog-repository';
import { loadFoodLibrary } from '../../apps/mobile/src/data/foods/thunks';
import { startApp } from '../../apps/mobile/src/data/session/thunks';
import { createStore, type AppStore } from '../../apps/mobile/src/store/create-store';
import type { Seed } from '../../dev/demo-data/seed';
import { FakeDevice } from './fake-device';

/** Returns a started store whose food library is loaded. */
export async function createFoodStore(
  rows: Seed['rows'] = {},
): Promise<{ store: AppStore; device: FakeDevice }> {
  const device = new FakeDevice();
  await device.applySeed({ rows });
  const store = createStore(device.services);
  await store.dispatch(startApp());
  await store.dispatch(loadFoodLibrary());
  return { store, device };
}

export async function receiveFeedFoods(
  store: AppStore,
  foods: FeedFood[],
  unpublishedIds: string[] = [],
): Promise<void> {
  await store.dispatch((_dispatch, _getState, { database }) =>
    database.transaction((transaction) => applyFeedFoods(transaction, foods, unpublishedIds)),
  );
  await store.dispatch(loadFoodLibrary());
}
