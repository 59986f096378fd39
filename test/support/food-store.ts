import type { FeedFood } from '@miqdar/api-contract';
import { applyFeedFoods } from '../../apps/mobile/src/data/foods/catalog-repository';
import { loadFoodLibrary } from '../../apps/mobile/src/data/foods/thunks';
import type { AppStore } from '../../apps/mobile/src/store/create-store';
import type { Seed } from '../../dev/demo-data/seed';
import { runQuery, startStore } from './app-store';
import { FakeDevice } from './fake-device';

/** Returns a started store whose food library is loaded. */
export async function createFoodStore(
  rows: Seed['rows'] = {},
): Promise<{ store: AppStore; device: FakeDevice }> {
  const device = new FakeDevice();
  const store = await startStore(device, { rows });
  await store.dispatch(loadFoodLibrary());
  return { store, device };
}

export async function receiveFeedFoods(
  store: AppStore,
  foods: FeedFood[],
  unpublishedIds: string[] = [],
): Promise<void> {
  await runQuery(store, (transaction) => applyFeedFoods(transaction, foods, unpublishedIds));
  await store.dispatch(loadFoodLibrary());
}
