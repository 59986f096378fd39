import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  createRapidDose,
  fillField,
  fillMeal,
  getFigure,
  getLowCarbs,
  getTotal,
  openCalculator,
  openTab,
} from '../support/calculator';
import { pressButton, pressControl } from '../support/launch-app';

describe('acceptance check 2: factors', () => {
  test('a TDD of 25 shows CR 20 g/U, ISF 72 mg/dL/U and RF 3.6', async () => {
    await openCalculator('factors', { profiles: [{}] });

    await fillField('Total daily dose', '25');

    expect(getFigure('Carb ratio (CR)')).toBe('20 g/U');
    expect(getFigure('Sensitivity factor (ISF)')).toBe('72 mg/dL/U');
    expect(getFigure('Raise factor (RF)')).toBe('3.6 mg/dL/g');
  });
});

describe('acceptance check 3: meal dose', () => {
  test('glucose 192 and 60 g show 3 + 1 = 4 units with the doctor-review line', async () => {
    await openCalculator('meal');

    await fillMeal('192', '60');

    expect(getFigure('Meal')).toBe('3 units');
    expect(getFigure('Correction')).toBe('1 unit');
    expect(getTotal()).toBe('4 units');
    expect(screen.getByText('Review with your doctor')).toBeVisible();
  });
});

describe('acceptance check 4: low treatment', () => {
  test('glucose 60 shows 17 g of fast carbohydrate', async () => {
    await openCalculator('low');

    await fillField('Current glucose', '60');

    expect(getLowCarbs()).toBe('17 grams');
  });

  test.each([
    ['Meal dose', ['Meal carbs', 'Target glucose', 'Active insulin']],
    ['Correction', ['Target glucose', 'Active insulin']],
  ])('glucose 60 disables the insulin fields of %s', async (tabName, labels) => {
    await openCalculator('low');
    await fillField('Current glucose', '60');

    await openTab(tabName);

    for (const label of labels) expect(screen.getByLabelText(label)).toBeDisabled();
  });
});

describe('acceptance check 5: missing factors', () => {
  test('Meal dose shows "Set your factors first"', async () => {
    await openCalculator('meal', { profiles: [{}] });

    expect(screen.getByText('Set your factors first')).toBeOnTheScreen();
  });

  test('Meal dose gives no total', async () => {
    await openCalculator('meal', { profiles: [{}] });

    await fillMeal('192', '60');

    expect(getTotal()).toBeNull();
  });
});

describe('two children', () => {
  const profiles = [
    { name: 'Layla', carbRatio: 30, isf: 100 },
    { name: 'Omar', carbRatio: 10, isf: 40 },
  ];

  test.each([
    ['profile-1', '2 units'],
    ['profile-2', '6 units'],
  ])('60 g for %s gives %s', async (activeProfileId, expectedTotal) => {
    await openCalculator('meal', { profiles, settings: { activeProfileId } });

    await fillMeal('120', '60');

    expect(getTotal()).toBe(expectedTotal);
  });

  test('switching the child clears the typed meal and factors', async () => {
    await openCalculator('factors', { profiles });
    await fillField('Total daily dose', '12');
    await openTab('Meal dose');
    await fillMeal('192', '60');

    await openTab('Home');
    await pressButton('Change person, now Layla');
    await pressControl('radio', /Omar/);
    await openTab('Calculator');

    expect(screen.getByLabelText('Current glucose')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Meal carbs')).toHaveDisplayValue('');
    await openTab('Factors');
    expect(screen.getByLabelText('Total daily dose')).toHaveDisplayValue('');
  });

  test("one child's dose is not the other's active insulin", async () => {
    const entries = [{ ...createRapidDose(10, 6), profileId: 'profile-2' }];

    await openCalculator('meal', { profiles, entries });

    expect(screen.getByLabelText('Active insulin')).toHaveDisplayValue('0');
  });
});
