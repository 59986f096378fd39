import { describe, expect, test } from '@jest/globals';
import {
  calculatePortionCarbs,
  CATALOG_VERSION,
  loadBundledFoods,
  searchFoods,
  type Food,
} from '@miqdar/food-catalog';
import { CORRECTED_RICE, OAT_BAR, RICE } from '../../../../../test/support/food-fixtures';
import { createFoodStore, receiveFeedFoods } from '../../../../../test/support/food-store';
import type { AppStore } from '../../store/create-store';
import { selectFoodIndex, selectFoodsById } from './selectors';
import { selectCatalogFoods, selectLibraryStatus } from './slice';
import { loadFoodLibrary } from './thunks';

const OLD_CATALOG = {
  catalogVersions: [{ version: 'old' }],
  bundledFoods: [{ position: 0, food: { ...RICE, id: 'retired-food' } }],
};

function findFood(store: AppStore, foodId: string): Food | undefined {
  return selectFoodsById(store.getState()).get(foodId);
}

function findBestMatch(store: AppStore, query: string): Food | undefined {
  return searchFoods(selectFoodIndex(store.getState()), query)[0];
}

describe('bundled foods', () => {
  test('are stored with their version on the first load', async () => {
    const { device } = await createFoodStore();

    expect(device.getRows('bundled_foods')).toHaveLength(loadBundledFoods().length);
    expect(device.getRows('catalog_versions')).toEqual([{ version: CATALOG_VERSION }]);
  });

  test('are read back complete and in order, without a write, on a later load', async () => {
    const { store, device } = await createFoodStore();
    device.setReadOnly(true);

    await store.dispatch(loadFoodLibrary());

    expect(selectCatalogFoods(store.getState())).toEqual(loadBundledFoods());
  });

  test('are replaced when the version changes', async () => {
    const { store } = await createFoodStore(OLD_CATALOG);

    await store.dispatch(loadFoodLibrary());

    expect(findFood(store, 'retired-food')).toBeUndefined();
    expect(findFood(store, RICE.id)).toEqual(RICE);
  });

  test('keep the previous rows when a reload fails part way', async () => {
    const { store, device } = await createFoodStore();
    device.sqlite.exec(`
      UPDATE catalog_versions SET version = 'old';
      CREATE TRIGGER fail_insert BEFORE INSERT ON bundled_foods WHEN NEW.position = 600
      BEGIN SELECT RAISE(ABORT, 'disk full'); END`);

    await store.dispatch(loadFoodLibrary());

    expect(selectLibraryStatus(store.getState())).toBe('failed');
    expect(device.getRows('bundled_foods')).toHaveLength(loadBundledFoods().length);
  });

  test('leave user foods in place when reloaded', async () => {
    const { store } = await createFoodStore({ ...OLD_CATALOG, userFoods: [OAT_BAR] });

    expect(findFood(store, OAT_BAR.id)).toMatchObject({ carbsG: 20, source: 'user' });
  });
});

describe('feed foods', () => {
  test('add a searchable food', async () => {
    const { store } = await createFoodStore();

    await receiveFeedFoods(store, [{ ...CORRECTED_RICE, id: 'feed-1', nameEn: 'Canteen rice' }]);

    expect(findBestMatch(store, 'canteen')?.id).toBe('feed-1');
  });

  test('correct a bundled food, which its aliases still find', async () => {
    const { store } = await createFoodStore();

    await receiveFeedFoods(store, [CORRECTED_RICE]);

    expect(findBestMatch(store, 'رز')).toMatchObject({ id: RICE.id, carbsG: 50 });
  });

  test('correct a weighed portion too', async () => {
    const { store } = await createFoodStore();

    await receiveFeedFoods(store, [CORRECTED_RICE]);

    const rice = findFood(store, RICE.id);
    expect(rice && calculatePortionCarbs(rice, { kind: 'weight', weightG: 79 })).toBe(25);
  });

  test('keep a correction that arrived before the bundled foods', async () => {
    const { store } = await createFoodStore({ feedFoods: [{ id: RICE.id, food: CORRECTED_RICE }] });

    expect(findFood(store, RICE.id)?.carbsG).toBe(50);
  });

  test('keep an unpublished food hidden after a catalog reload', async () => {
    const { store, device } = await createFoodStore();
    await receiveFeedFoods(store, [], [RICE.id]);
    device.sqlite.exec("UPDATE catalog_versions SET version = 'old'");

    await store.dispatch(loadFoodLibrary());

    expect(selectCatalogFoods(store.getState())).toHaveLength(loadBundledFoods().length - 1);
    expect(findFood(store, RICE.id)).toBeUndefined();
  });

  test('show a food that is published again', async () => {
    const { store } = await createFoodStore({ feedFoods: [{ id: RICE.id, food: null }] });

    await receiveFeedFoods(store, [CORRECTED_RICE]);

    expect(findFood(store, RICE.id)?.carbsG).toBe(50);
  });

  test('cannot overwrite a user food', async () => {
    const { store } = await createFoodStore({ userFoods: [OAT_BAR] });

    await receiveFeedFoods(store, [{ ...CORRECTED_RICE, id: OAT_BAR.id }]);

    expect(findFood(store, OAT_BAR.id)).toMatchObject({ carbsG: 20, source: 'user' });
  });

  test('cannot unpublish a user food', async () => {
    const { store } = await createFoodStore({ userFoods: [OAT_BAR] });

    await receiveFeedFoods(store, [], [OAT_BAR.id]);

    expect(findFood(store, OAT_BAR.id)?.source).toBe('user');
  });
});
