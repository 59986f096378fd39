import { describe, expect, test } from '@jest/globals';
import { OAT_BAR, RICE } from '../../../../../test/support/food-fixtures';
import { createFoodStore } from '../../../../../test/support/food-store';
import { selectFavoriteIds, selectRecentIds } from './slice';
import { addRecentFood, removeUserFood, setFavorite } from './thunks';

describe('addRecentFood', () => {
  test('keeps the five latest distinct foods, newest first', async () => {
    const { store } = await createFoodStore();

    for (const foodId of ['a', 'b', 'c', 'd', 'e', 'f', 'c']) {
      await store.dispatch(addRecentFood(foodId));
    }

    expect(selectRecentIds(store.getState())).toEqual(['c', 'f', 'e', 'd', 'b']);
  });

  test('logs a failed write instead of rejecting', async () => {
    const { store, device } = await createFoodStore();
    device.setReadOnly(true);

    await store.dispatch(addRecentFood(RICE.id));

    expect(device.loggedErrors).toHaveLength(1);
  });
});

describe('removeUserFood', () => {
  test('also removes the food from the favourites', async () => {
    const { store } = await createFoodStore({ userFoods: [OAT_BAR] });
    await store.dispatch(setFavorite(OAT_BAR.id, true));
    await store.dispatch(setFavorite(RICE.id, true));

    await store.dispatch(removeUserFood(OAT_BAR.id));

    expect(selectFavoriteIds(store.getState())).toEqual([RICE.id]);
  });
});
