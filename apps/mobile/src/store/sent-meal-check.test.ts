import { expect, test } from '@jest/globals';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createServings, RICE } from '../../../../test/support/food-fixtures';
import { createFoodStore } from '../../../../test/support/food-store';
import { changeMeal, sendMealToCalculator } from '../data/dose-draft/meal-thunks';
import { selectDoseDraft } from '../data/dose-draft/slice';
import { feedFoodsChanged, selectLibraryStatus } from '../data/foods/slice';
import { startSentMealCheck } from './sent-meal-check';

test('clears a sent total when the feed unpublishes its food and no food screen is open', async () => {
  const { store, device } = await createFoodStore();
  startSentMealCheck(store);
  store.dispatch(changeMeal({ items: [createServings(RICE)] }));
  store.dispatch(sendMealToCalculator('en'));
  device.sqlite.prepare('INSERT INTO feed_foods (id) VALUES (?)').run(RICE.id);

  store.dispatch(feedFoodsChanged());
  await flushPromises();

  expect(selectDoseDraft(store.getState()).carbsText).toBe('');
});

test('defers the reload when no meal was sent', async () => {
  const { store } = await createFoodStore();
  startSentMealCheck(store);

  store.dispatch(feedFoodsChanged());

  expect(selectLibraryStatus(store.getState())).toBe('stale');
});
