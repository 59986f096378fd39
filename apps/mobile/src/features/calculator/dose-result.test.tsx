import { describe, expect, jest, test } from '@jest/globals';
import { MINUTE_MS } from '@miqdar/clinical';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createRapidDose,
  fillField,
  fillMeal,
  getFigure,
  getTotal,
  openCalculator,
  openTab,
} from '../../../../../test/support/calculator';
import { FACTORS, NOW_MS } from '../../../../../test/support/fixtures';
import {
  advanceTime,
  pressButton,
  pressControl,
  typeText,
} from '../../../../../test/support/launch-app';

const MMOL_SETTINGS = { unitPref: 'mmol' } as const;

describe('typed numbers', () => {
  test('accepts Arabic-Indic digits and the Arabic decimal separator', async () => {
    await openCalculator('meal');

    await fillMeal('١٩٢', '٦٠٫٥');

    expect(getTotal()).toBe('4 units');
  });

  test.each(['Current glucose', 'Meal carbs', 'Target glucose', 'Active insulin'])(
    'removes the total as soon as %s is emptied',
    async (label) => {
      await openCalculator('meal');
      await fillMeal('192', '60');

      await typeText(label, '');

      expect(getTotal()).toBeNull();
    },
  );

  test.each([
    ['Meal carbs', '1,200', /up to two decimals/],
    ['Meal carbs', '501', /from 0 to 500/],
    ['Target glucose', '79', /from 80 to 200/],
    ['Active insulin', '101', /from 0 to 100/],
    ['Current glucose', '5.5', /may show mmol\/L/],
    ['Current glucose', '601', /If the meter shows HI, tap HI/],
  ])('refuses %s of %s with its cause', async (label, text, expectedError) => {
    await openCalculator('meal');
    await fillMeal('192', '60');

    await fillField(label, text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getTotal()).toBeNull();
  });

  test('refuses a target that is not above the low limit', async () => {
    await openCalculator('correction', { profiles: [{ ...FACTORS, targetLow: 90 }] });

    await fillField('Target glucose', '90');

    expect(screen.getByText('Enter a target above your low limit of 90')).toBeOnTheScreen();
  });
});

describe('glucose unit', () => {
  test('says that 55 typed in mmol/L would be a low in mg/dL', async () => {
    await openCalculator('meal', { settings: MMOL_SETTINGS });

    await fillField('Current glucose', '55');

    expect(screen.getByText(/In mg\/dL this is a low: treat it now/)).toBeOnTheScreen();
  });

  test('calculates from the unrounded target while its field is unedited', async () => {
    await openCalculator('correction', { settings: MMOL_SETTINGS });

    await fillField('Current glucose', '10.7');

    expect(screen.getByLabelText('Target glucose')).toHaveDisplayValue('6.7');
    expect(getFigure('Correction')).toBe('1.01 units');
  });

  test('clears the fields when the unit is switched', async () => {
    await openCalculator('meal');
    await fillMeal('25', '60');

    await openTab('Home');
    await pressButton('Settings');
    await pressControl('radio', 'mmol/L');
    await pressButton('Back');
    await openTab('Calculator');

    expect(screen.getByLabelText('Current glucose')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Meal carbs')).toHaveDisplayValue('');
  });
});

describe('result', () => {
  test('shows the arithmetic of each part', async () => {
    await openCalculator('meal');

    await fillMeal('192', '60');

    expect(screen.getByText(/60 ÷ 20/)).toBeOnTheScreen();
    expect(screen.getByText(/\(192 − 120\) ÷ 72/)).toBeOnTheScreen();
  });

  test.each<[string, 0.5 | 1, string, string]>([
    ['58', 0.5, '2.5 units', 'Rounded down from 2.9'],
    ['58', 1, '2 units', 'Rounded down from 2.9'],
    ['59.99', 0.5, '2.5 units', 'Rounded down from 2.99'],
  ])(
    'rounds %s g down at an increment of %s',
    async (carbsText, doseIncrementUnits, total, note) => {
      await openCalculator('meal', { profiles: [{ ...FACTORS, doseIncrementUnits }] });

      await fillMeal('120', carbsText);

      expect(getTotal()).toBe(total);
      expect(screen.getByText(note)).toBeOnTheScreen();
    },
  );

  test('has no rounding note for an exact total', async () => {
    await openCalculator('meal');
    await fillMeal('120', '46');

    await fillField('Active insulin', '0.8');

    expect(getTotal()).toBe('1.5 units');
    expect(screen.queryByText(/Rounded down/)).toBeNull();
  });

  test('says when glucose is below target', async () => {
    await openCalculator('meal');

    await fillMeal('119', '60');

    expect(screen.getByText('Glucose is below target')).toBeOnTheScreen();
  });

  test('is announced to a screen reader', async () => {
    await openCalculator('meal');

    await fillMeal('120', '130');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Total · rapid-acting insulin: 6.5 units',
    );
  });

  test('names the person, as the header does, when there are two', async () => {
    await openCalculator('meal', { profiles: [{ ...FACTORS, name: 'Layla' }, { name: 'Omar' }] });

    await fillMeal('192', '60');

    expect(screen.getAllByText('Layla')).toHaveLength(2);
  });
});

describe('active insulin', () => {
  test('says that none is assumed when no rapid dose is logged', async () => {
    await openCalculator('meal', {
      entries: [{ ...createRapidDose(30, 12), insulinKind: 'basal' }],
    });

    expect(screen.getByText(/assuming none is active/)).toBeOnTheScreen();
  });

  test.each(['meal', 'correction'] as const)('shows the last rapid dose on %s', async (tabName) => {
    await openCalculator(tabName, { entries: [createRapidDose(120, 3)] });

    expect(
      screen.getByText('Last rapid dose: 3 units, 12:00 pm. Active: 1.23 units.'),
    ).toBeOnTheScreen();
  });

  test('shows the correction and the dose after subtraction', async () => {
    await openCalculator('correction', { entries: [createRapidDose(120, 3)] });

    await fillField('Current glucose', '336');

    expect(getFigure('Correction')).toBe('3 units');
    expect(getTotal()).toBe('1.5 units');
  });

  test('counts a meal dose only up to the correction, and gives the full figure', async () => {
    await openCalculator('meal', { entries: [{ ...createRapidDose(120, 3), carbsG: 60 }] });

    await fillMeal('156', '40');

    expect(screen.getByLabelText('Active insulin')).toHaveDisplayValue('0.5');
    expect(screen.getByText(/Active: 1.23 units. Meal insulin counts only/)).toBeOnTheScreen();
  });

  test('keeps the prefill while the clock ticks', async () => {
    await openCalculator('meal', { entries: [createRapidDose(120, 3)] });
    await fillMeal('192', '60');

    await advanceTime(9 * MINUTE_MS);

    expect(screen.getByLabelText('Active insulin')).toHaveDisplayValue('1.23');
  });

  test('recalculates the prefill when an input changes', async () => {
    await openCalculator('meal', { entries: [createRapidDose(120, 3)] });
    jest.setSystemTime(NOW_MS + 60 * MINUTE_MS);

    await typeText('Meal carbs', '60');

    expect(screen.getByLabelText('Active insulin')).toHaveDisplayValue('0.48');
  });

  test('recalculates the prefill of an empty form on return to the app', async () => {
    const device = await openCalculator('meal', { entries: [createRapidDose(120, 3)] });
    jest.setSystemTime(NOW_MS + 60 * MINUTE_MS);

    act(() => device.setForeground(true));
    await advanceTime(0);

    expect(screen.getByLabelText('Active insulin')).toHaveDisplayValue('0.48');
  });

  test('restores the prefill after an edit', async () => {
    await openCalculator('meal', { entries: [createRapidDose(120, 3)] });
    await typeText('Active insulin', '0');

    await pressButton('Use the figure from the log');

    expect(screen.getByLabelText('Active insulin')).toHaveDisplayValue('1.23');
  });
});

describe('ratio periods', () => {
  const lunch = { id: 'lunch', name: 'Lunch', startMinute: 12 * 60, endMinute: 14 * 60 + 5 };
  const profiles = [{ ...FACTORS, ratioPeriods: [{ ...lunch, carbRatio: 10, isf: 36 }] }];

  test('uses and names the current period', async () => {
    await openCalculator('meal', { profiles });

    await fillMeal('192', '60');

    expect(getTotal()).toBe('8 units');
    expect(screen.getByText('Lunch')).toBeOnTheScreen();
  });

  test('follows the end of the period', async () => {
    await openCalculator('meal', { profiles });
    await fillMeal('192', '60');

    await advanceTime(5 * MINUTE_MS);

    expect(getTotal()).toBe('4 units');
    expect(screen.getByText('Usual factors')).toBeOnTheScreen();
  });
});
