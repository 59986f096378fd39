import { describe, expect, test } from '@jest/globals';
import {
  BANANA,
  CORRECTED_RICE,
  createServings,
  LUNCH_BOX,
  OAT_BAR,
  RICE,
} from '../../../../../test/support/food-fixtures';
import { createFoodStore, receiveFeedFoods } from '../../../../../test/support/food-store';
import type { AppStore } from '../../store/create-store';
import { removeUserFood, setFavorite } from '../foods/thunks';
import { reloadStoredData } from '../session/thunks';
import { settingsChanged } from '../settings/slice';
import { selectMealItems, selectMealNote } from './meal-slice';
import { changeMeal, sendMealToCalculator } from './meal-thunks';
import { carbsTyped, resultSaved, selectDoseDraft } from './slice';

const NOTHING_SENT = { carbsText: '', note: '' };

async function sendLunchBox(): Promise<AppStore> {
  const { store } = await createFoodStore({ userFoods: [OAT_BAR] });
  store.dispatch(changeMeal({ items: LUNCH_BOX.items }));
  store.dispatch(sendMealToCalculator('en'));
  return store;
}

function getCalculatorInput(store: AppStore): { carbsText: string; note: string } {
  const state = store.getState();
  return { carbsText: selectDoseDraft(state).carbsText, note: selectMealNote(state) };
}

describe('sendMealToCalculator', () => {
  test('fills in the total and names the foods', async () => {
    const store = await sendLunchBox();

    expect(getCalculatorInput(store)).toEqual({
      carbsText: '64.2',
      note: 'White rice, cooked + Oaty bar',
    });
  });

  test("names the foods in the app's language", async () => {
    const store = await sendLunchBox();

    store.dispatch(sendMealToCalculator('ar'));

    expect(getCalculatorInput(store).note).toBe(`${RICE.nameAr} + Oaty bar`);
  });

  test('sends nothing while a food awaits review', async () => {
    const { store } = await createFoodStore();
    store.dispatch(changeMeal({ items: LUNCH_BOX.items }));

    store.dispatch(sendMealToCalculator('en'));

    expect(getCalculatorInput(store)).toEqual(NOTHING_SENT);
  });
});

describe('after a meal is sent', () => {
  test('retyping the carbs drops the note', async () => {
    const store = await sendLunchBox();

    store.dispatch(carbsTyped('30'));

    expect(getCalculatorInput(store)).toEqual({ carbsText: '30', note: '' });
  });

  test('switching the glucose unit drops the note with the carbs', async () => {
    const store = await sendLunchBox();

    store.dispatch(settingsChanged({ unitPref: 'mmol' }));

    expect(getCalculatorInput(store)).toEqual(NOTHING_SENT);
  });

  test('editing the meal clears the sent total', async () => {
    const store = await sendLunchBox();

    store.dispatch(changeMeal({ items: [createServings(BANANA)] }));

    expect(getCalculatorInput(store)).toEqual(NOTHING_SENT);
  });

  test('editing the meal keeps carbs that were typed', async () => {
    const store = await sendLunchBox();
    store.dispatch(carbsTyped('30'));

    store.dispatch(changeMeal({ items: [createServings(BANANA)] }));

    expect(getCalculatorInput(store).carbsText).toBe('30');
  });

  test('a correction of one of its foods clears the sent total', async () => {
    const store = await sendLunchBox();

    await receiveFeedFoods(store, [CORRECTED_RICE]);

    expect(getCalculatorInput(store)).toEqual(NOTHING_SENT);
  });

  test('deleting one of its foods clears the sent total', async () => {
    const store = await sendLunchBox();

    await store.dispatch(removeUserFood(OAT_BAR.id));

    expect(getCalculatorInput(store)).toEqual(NOTHING_SENT);
  });

  test('an unrelated library change keeps the sent total', async () => {
    const store = await sendLunchBox();

    await store.dispatch(setFavorite(RICE.id, true));

    expect(getCalculatorInput(store).carbsText).toBe('64.2');
  });

  test('saving the meal dose empties the meal', async () => {
    const store = await sendLunchBox();

    store.dispatch(resultSaved('meal'));

    expect(selectMealItems(store.getState())).toEqual([]);
  });

  test('treating a low first keeps the meal, unsent', async () => {
    const store = await sendLunchBox();

    store.dispatch(resultSaved('low'));

    expect(selectMealItems(store.getState())).toEqual(LUNCH_BOX.items);
    expect(getCalculatorInput(store)).toEqual(NOTHING_SENT);
  });

  test("loading a person's data empties the meal", async () => {
    const store = await sendLunchBox();

    await store.dispatch(reloadStoredData());

    expect(selectMealItems(store.getState())).toEqual([]);
    expect(getCalculatorInput(store)).toEqual(NOTHING_SENT);
  });
});
