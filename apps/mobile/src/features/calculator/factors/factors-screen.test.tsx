import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  fillField,
  fillMeal,
  getFigure,
  openCalculator,
  openTab,
} from '../../../../../../test/support/calculator';
import { FACTORS } from '../../../../../../test/support/fixtures';
import { launchApp, pressButton, typeText } from '../../../../../../test/support/launch-app';

const NO_FACTORS = { profiles: [{}] };

describe('opening the calculator', () => {
  test.each([
    ['Factors', {}],
    ['Meal dose', FACTORS],
  ])('selects %s for the profile %j', async (tabName, profile) => {
    await launchApp({ seed: { profiles: [profile] } });

    await openTab('Calculator');

    expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
  });

  test('moves to Meal dose when the first factors are saved', async () => {
    await openCalculator('factors', NO_FACTORS);
    await typeText('Total daily dose', '25');

    await pressButton('Save to Profile');

    expect(screen.getByRole('tab', { name: 'Meal dose' })).toBeSelected();
  });
});

describe('typing factors', () => {
  test('states what the factors are for and what outranks them', async () => {
    await openCalculator('factors');

    expect(screen.getByText('For rapid-acting insulin')).toBeOnTheScreen();
    expect(screen.getByText(/rapid and basal together/)).toBeOnTheScreen();
    expect(screen.getByText(/doctor's factors outrank the 500 and 1800 rules/)).toBeOnTheScreen();
  });

  test('shows what the carb ratio means', async () => {
    await openCalculator('factors', NO_FACTORS);

    await typeText('Total daily dose', '25');

    expect(screen.getByText('50 g needs 2.5 units')).toBeOnTheScreen();
  });

  test('derives the raise factor from an overridden carb ratio', async () => {
    await openCalculator('factors');

    await typeText('Carb ratio (CR)', '18');

    expect(getFigure('Raise factor (RF)')).toBe('4 mg/dL/g');
  });

  test("keeps the doctor's factor when the daily dose changes", async () => {
    await openCalculator('factors', { profiles: [{ ...FACTORS, carbRatio: 18 }] });

    await typeText('Total daily dose', '30');

    expect(getFigure('Carb ratio (CR)')).toBe('18 g/U');
  });

  test("keeps the doctor's factor even when it equalled the calculated one", async () => {
    await openCalculator('factors');
    await typeText('Carb ratio (CR)', '20');
    await pressButton('Save to Profile');

    await typeText('Total daily dose', '30');

    expect(getFigure('Carb ratio (CR)')).toBe('20 g/U');
  });

  test.each(['0', '301'])('shows no factor for a daily dose of %s', async (tddText) => {
    await openCalculator('factors');

    await fillField('Total daily dose', tddText);

    expect(screen.getByText('Enter a daily dose between 1 and 300 units')).toBeOnTheScreen();
    expect(getFigure('Carb ratio (CR)')).toBe('Not set');
  });

  test('warns on Meal dose while the typed factors are unsaved', async () => {
    await openCalculator('factors');
    await typeText('Total daily dose', '30');

    await openTab('Meal dose');
    await fillMeal('192', '60');

    expect(screen.getByText(/Your new factors are not saved/)).toBeOnTheScreen();
  });

  test('returns to the saved factors on Discard', async () => {
    await openCalculator('factors');
    await typeText('Total daily dose', '30');

    await pressButton('Discard');

    expect(screen.getByLabelText('Total daily dose')).toHaveDisplayValue('25');
  });
});

describe('saving factors', () => {
  test('stores derived factors unrounded', async () => {
    const device = await openCalculator('factors', NO_FACTORS);
    await typeText('Total daily dose', '7');

    await pressButton('Save to Profile');

    expect(device.getRows('profiles')).toMatchObject([
      { tdd: 7, carb_ratio: 500 / 7, isf: 1800 / 7, raise_factor: null },
    ]);
  });

  test('stores an ISF typed in mmol/L as mg/dL, without a daily dose', async () => {
    const device = await openCalculator('factors', {
      ...NO_FACTORS,
      settings: { unitPref: 'mmol' },
    });
    await typeText('Carb ratio (CR)', '15');
    await typeText('Sensitivity factor (ISF)', '3.5');

    await pressButton('Save to Profile');

    expect(device.getRows('profiles')).toMatchObject([{ tdd: null, carb_ratio: 15, isf: 63 }]);
  });

  test('keeps the unrounded value of an override that was not edited', async () => {
    const device = await openCalculator('factors', {
      profiles: [{ ...FACTORS, isf: 100 }],
      settings: { unitPref: 'mmol' },
    });
    await typeText('Carb ratio (CR)', '18');

    await pressButton('Save to Profile');

    expect(device.getRows('profiles')).toMatchObject([{ carb_ratio: 18, isf: 100 }]);
  });

  test('refuses a carb ratio without a sensitivity factor', async () => {
    const device = await openCalculator('factors', NO_FACTORS);
    await typeText('Carb ratio (CR)', '15');

    await pressButton('Save to Profile');

    expect(screen.getByText(/both the carb ratio and the sensitivity factor/)).toBeOnTheScreen();
    expect(device.getRows('profiles')).toMatchObject([{ carb_ratio: null }]);
  });

  test.each([
    ['Total daily dose', '52', /Total daily dose changes by over 30%, from 25 to 52/],
    ['Carb ratio (CR)', '2', /is 2, outside the usual 3 to 150/],
  ])('asks before storing %s of %s', async (label, text, expectedReason) => {
    const device = await openCalculator('factors');
    await typeText(label, text);

    await pressButton('Save to Profile');

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(device.getRows('profiles')).toMatchObject([{ tdd: 25, carb_ratio: 20 }]);
  });

  test('asks before replacing a factor that was set by hand', async () => {
    await openCalculator('factors', { profiles: [{ ...FACTORS, carbRatio: 18 }] });
    await pressButton('Use the calculated factors');

    await pressButton('Save to Profile');

    expect(screen.getByText(/Carb ratio \(CR\) was set by hand/)).toBeOnTheScreen();
  });

  test('stores a large change once confirmed', async () => {
    const device = await openCalculator('factors');
    await typeText('Total daily dose', '50');
    await pressButton('Save to Profile');

    await pressButton('Save factors');

    expect(device.getRows('profiles')).toMatchObject([{ tdd: 50, carb_ratio: 10, isf: 36 }]);
  });

  test('shows a failed write and keeps what was typed', async () => {
    const device = await openCalculator('factors');
    await typeText('Total daily dose', '26');
    device.setReadOnly(true);

    await pressButton('Save to Profile');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Total daily dose')).toHaveDisplayValue('26');
  });
});
