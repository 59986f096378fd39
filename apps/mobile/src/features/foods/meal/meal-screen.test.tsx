import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fillField, openCalculator, saveDose } from '../../../../../../test/support/calculator';
import {
  CORRECTED_RICE,
  LUNCH_BOX,
  OAT_BAR,
  RICE,
} from '../../../../../../test/support/food-fixtures';
import {
  getCarbsSummary,
  launchFoodSearch,
  openFood,
  pressRow,
} from '../../../../../../test/support/food-screens';
import {
  pressButton,
  pressControl,
  restartApp,
  typeText,
} from '../../../../../../test/support/launch-app';

const ROWS = { userFoods: [OAT_BAR], savedMeals: [LUNCH_BOX] };

async function addRiceAndBar(): Promise<void> {
  for (const name of [RICE.nameEn, OAT_BAR.name]) {
    await openFood(name);
    await pressButton('Add to meal');
  }
}

async function openLunchBox(): Promise<void> {
  await pressRow(LUNCH_BOX.name);
  await pressButton('Use this meal');
}

describe('hand-over to Meal dose', () => {
  test('returns with the glucose still there', async () => {
    await openCalculator('meal');
    await typeText('Current glucose', '192');
    await pressButton('Pick foods');
    await openFood(RICE.nameEn);

    await pressButton('Use in Meal dose');

    expect(screen.getByLabelText('Current glucose')).toHaveDisplayValue('192');
    expect(screen.getByLabelText('Meal carbs')).toHaveDisplayValue('44.2');
  });

  test('logs the total with the names of the foods', async () => {
    const device = await launchFoodSearch(ROWS);
    await addRiceAndBar();
    await pressRow('Meal: 2 foods');
    await pressButton('Use in Meal dose');
    await fillField('Current glucose', '120');

    await saveDose();

    expect(device.getRows('log_entries')).toMatchObject([
      { carbs_g: 64.2, note: 'White rice, cooked + Oaty bar' },
    ]);
  });

  test('empties the meal once its dose is saved', async () => {
    await launchFoodSearch(ROWS);
    await addRiceAndBar();
    await pressRow('Meal: 2 foods');
    await pressButton('Use in Meal dose');
    await fillField('Current glucose', '120');
    await saveDose();

    await pressControl('tab', 'Foods');

    expect(screen.queryByText(/^Meal: /)).toBeNull();
  });

  test('sends one food without the earlier meal once that is confirmed', async () => {
    await launchFoodSearch(ROWS);
    await addRiceAndBar();
    await openFood(OAT_BAR.name);
    await pressButton('Use only this food');

    await pressButton('Replace meal');

    expect(screen.getByLabelText('Meal carbs')).toHaveDisplayValue('20');
  });
});

describe('meal', () => {
  test('updates the total when a portion changes', async () => {
    await launchFoodSearch(ROWS);
    await openLunchBox();
    await pressRow(RICE.nameEn);
    await typeText('Portion', '2');

    await pressButton('Update');

    expect(getCarbsSummary('Total carbs')).toBe('Total carbs 108.4 grams. Exchange points 7.2');
  });

  test('updates the total when a food is removed', async () => {
    await launchFoodSearch(ROWS);
    await openLunchBox();
    await pressRow(RICE.nameEn);

    await pressButton('Remove');

    expect(getCarbsSummary('Total carbs')).toMatch('20 grams');
  });
});

describe('saved meal', () => {
  test('is found by name after a restart', async () => {
    const device = await launchFoodSearch({ userFoods: [OAT_BAR] });
    await addRiceAndBar();
    await pressRow('Meal: 2 foods');
    await pressButton('Save meal');
    await typeText('Meal name', ' School day ');
    await pressButton('Save');
    await restartApp(device, '/foods');

    await typeText('Search foods', 'school');

    expect(screen.getByRole('button', { name: /^School day/ })).toHaveTextContent(/2 foods64.2g/);
  });

  test('keeps the typed name when saving fails', async () => {
    const device = await launchFoodSearch(ROWS);
    await openLunchBox();
    await pressButton('Save meal');
    await typeText('Meal name', 'Picnic');
    device.setReadOnly(true);

    await pressButton('Save');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Meal name')).toHaveDisplayValue('Picnic');
  });

  test('is deleted after confirmation', async () => {
    const device = await launchFoodSearch(ROWS);
    await pressRow(LUNCH_BOX.name);
    await pressButton('Delete saved meal');

    await pressButton('Delete');

    expect(device.getRows('saved_meals')).toEqual([]);
  });

  test.each([
    ['corrected', { feedFoods: [{ id: RICE.id, food: CORRECTED_RICE }] }],
    ['unpublished', { feedFoods: [{ id: RICE.id, food: null }] }],
    ['deleted', { userFoods: [] }],
  ])('gives no total when one of its foods was %s', async (_description, rows) => {
    await launchFoodSearch({ ...ROWS, ...rows });

    await openLunchBox();

    expect(screen.getByText('Review the marked foods')).toBeOnTheScreen();
    expect(getCarbsSummary('Total carbs')).toBeUndefined();
    expect(screen.getByRole('button', { name: 'Use in Meal dose' })).toBeDisabled();
  });

  test('takes the corrected figure once it is reviewed and saved again', async () => {
    await launchFoodSearch({ ...ROWS, feedFoods: [{ id: RICE.id, food: CORRECTED_RICE }] });
    await openLunchBox();
    await pressRow(RICE.nameEn);
    await pressButton('Update');
    await pressButton('Save meal');
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Lunch box/ })).toHaveTextContent(/2 foods70g/);
  });

  test('totals the rest once a deleted food is removed', async () => {
    await launchFoodSearch({ savedMeals: [LUNCH_BOX] });
    await openLunchBox();
    await pressRow(OAT_BAR.name);

    await pressButton('Remove');

    expect(getCarbsSummary('Total carbs')).toMatch('44.2 grams');
  });
});
