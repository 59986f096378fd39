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
} from '../../../../../../test/support/calculator';
import { FACTORS } from '../../../../../../test/support/fixtures';
import {
  advanceTime,
  pressButton,
  pressControl,
  typeText,
} from '../../../../../../test/support/launch-app';
import { TYPING_PAUSE_MS } from '../../../components/use-is-typing';

const LOW_BANNER = /^Treat the low first/;
const SAVE_LABEL = 'Save and recheck in 15 min';

describe('low state', () => {
  test.each(['Meal dose', 'Correction', 'Low treatment'])(
    'shows the banner and the grams on %s',
    async (tabName) => {
      await openCalculator('meal');
      await fillField('Current glucose', '69');

      await openTab(tabName);

      expect(screen.getByText(LOW_BANNER)).toBeOnTheScreen();
      expect(screen.getByText('Then recheck in 15 minutes.')).toBeOnTheScreen();
      expect(getLowCarbs()).toBe('15 grams');
    },
  );

  test('shows no insulin figure', async () => {
    await openCalculator('meal', { entries: [createRapidDose(120, 3)] });

    await fillMeal('60', '60');

    expect(getTotal()).toBeNull();
    expect(screen.queryByText(/\d units?/)).toBeNull();
    expect(screen.getByLabelText('Active insulin')).toHaveDisplayValue('');
  });

  test('ends when glucose is edited to the low limit', async () => {
    await openCalculator('meal');
    await fillMeal('60', '60');

    await fillField('Current glucose', '70');

    expect(getTotal()).toBe('3 units');
  });

  test('gives neither a warning nor a dose for "25" on the way to "250"', async () => {
    const device = await openCalculator('correction');

    await typeText('Current glucose', '25');
    await advanceTime(TYPING_PAUSE_MS - 1);

    expect([screen.queryByText(LOW_BANNER), getTotal()]).toEqual([null, null]);
    expect(device.playedHaptics).toEqual([]);
  });
});

describe('a low is never blocked', () => {
  test('shows 15 g beside "Set your factors first" without factors', async () => {
    await openCalculator('meal', { profiles: [{}] });

    await fillField('Current glucose', '40');

    expect(getLowCarbs()).toBe('15 grams');
    expect(screen.getByText('Set your factors first')).toBeOnTheScreen();
  });

  test('needs only the raise factor', async () => {
    await openCalculator('low', { profiles: [{ raiseFactor: 3 }] });

    await fillField('Current glucose', '60');

    expect(getLowCarbs()).toBe('20 grams');
  });

  test.each(['', '900'])('uses the default target for a target of "%s"', async (targetText) => {
    await openCalculator('low');
    await typeText('Target glucose', targetText);

    await fillField('Current glucose', '60');

    expect(getLowCarbs()).toBe('17 grams');
  });
});

describe('amount to give', () => {
  test("leads with the doctor's amount, above the calculated one", async () => {
    await openCalculator('low', { profiles: [{ ...FACTORS, doctorLowCarbsG: 8 }] });

    await fillField('Current glucose', '60');

    expect(getFigure("Fast carbohydrate now · your doctor's amount")).toBe('8 grams');
    expect(screen.getByText('Calculated: 17 g')).toBeOnTheScreen();
  });

  test('suggests asking the doctor when the profile has no amount', async () => {
    await openCalculator('low');

    await fillField('Current glucose', '60');

    expect(screen.getByText('Ask your doctor for an amount')).toBeOnTheScreen();
  });

  test('says to give 15 g now for a result above 30 g', async () => {
    await openCalculator('low', { profiles: [{ raiseFactor: 2 }] });

    await fillField('Current glucose', '58');

    expect(screen.getByText('Calculated: 31 g')).toBeOnTheScreen();
    expect(screen.getByText(/Give 15 g now, recheck, and check the factors/)).toBeOnTheScreen();
  });

  test('is saved as 15 g for a result above 30 g', async () => {
    const device = await openCalculator('low', { profiles: [{ carbRatio: 100, isf: 5 }] });
    await fillField('Current glucose', '60');

    await pressButton(SAVE_LABEL);

    expect(device.getRows('log_entries')).toMatchObject([{ carbs_g: 15 }]);
  });

  test('is also given in juice and sugar', async () => {
    await openCalculator('low');

    await fillField('Current glucose', '60');

    expect(screen.getByText('About 170 mL')).toBeOnTheScreen();
    expect(screen.getByText('or 4 teaspoons')).toBeOnTheScreen();
  });

  test('is saved with the reading and no insulin, also from Meal dose', async () => {
    const device = await openCalculator('meal');
    await fillMeal('60', '45');

    await pressButton(SAVE_LABEL);

    expect(device.getRows('log_entries')).toMatchObject([
      { glucose_mgdl: 60, carbs_g: 17, insulin_units: null, insulin_kind: null },
    ]);
  });
});

describe('meter limits', () => {
  test('LO is treated as 20 mg/dL and stored without a glucose value', async () => {
    const device = await openCalculator('low');
    await pressControl('checkbox', 'Meter shows LO');

    await pressButton(SAVE_LABEL);

    expect(device.getRows('log_entries')).toMatchObject([
      { meter_limit: 'LO', glucose_mgdl: null, carbs_g: 28 },
    ]);
  });

  test('HI replaces the dose with what to do', async () => {
    await openCalculator('meal');
    await fillMeal('192', '60');

    await pressControl('checkbox', 'Meter shows HI');

    expect(getTotal()).toBeNull();
    expect(
      screen.getByText('Test again, check ketones and call the doctor now.'),
    ).toBeOnTheScreen();
  });
});

describe('safety pages', () => {
  test.each([
    ['53', /Severe low/, 'Treating a low'],
    ['60', /can't swallow/, 'Cannot swallow'],
    ['251', /Check ketones/, 'High glucose and ketones'],
  ])('at %s, %s opens %s', async (glucoseText, buttonName, expectedTitle) => {
    await openCalculator('correction');
    await fillField('Current glucose', glucoseText);

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});
