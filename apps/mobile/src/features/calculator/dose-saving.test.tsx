import { describe, expect, jest, test } from '@jest/globals';
import { MINUTE_MS } from '@miqdar/clinical';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createRapidDose,
  fillField,
  fillMeal,
  getFigure,
  getTotal,
  openCalculator,
  openTab,
  saveDose,
} from '../../../../../test/support/calculator';
import { NOW_MS } from '../../../../../test/support/fixtures';
import { advanceTime, pressButton, typeText } from '../../../../../test/support/launch-app';

const CONFIRM_LABEL = 'I have checked, show the dose';

function getFieldValues(): string[] {
  return ['Current glucose', 'Meal carbs', 'Target glucose', 'Active insulin'].map(
    (label) => screen.getByLabelText(label).props.value,
  );
}

async function fillEveryField(): Promise<void> {
  await typeText('Current glucose', '110');
  await typeText('Meal carbs', '60');
  await typeText('Target glucose', '110');
  await typeText('Active insulin', '1');
}

describe('confirmation', () => {
  test('withholds the total and its parts', async () => {
    await openCalculator('meal');

    await fillMeal('120', '151');

    expect([getTotal(), getFigure('Meal')]).toEqual([null, null]);
    expect(screen.queryByRole('button', { name: 'Save to log' })).toBeNull();
  });

  test('lists every reason in one prompt', async () => {
    await openCalculator('meal', {
      settings: { unitPref: 'mmol' },
      profiles: [{ tdd: 50, carbRatio: 10, isf: 36 }],
      entries: [createRapidDose(20, 2), { takenAt: NOW_MS - 90 * MINUTE_MS, glucoseMgdl: 60 }],
    });

    await fillMeal('28', '450');

    expect(screen.getByText(/above 30 units/)).toBeOnTheScreen();
    expect(screen.getByText(/over 40% of the total daily dose \(50 units\)/)).toBeOnTheScreen();
    expect(screen.getByText(/450 g of carbs/)).toBeOnTheScreen();
    expect(screen.getByText('Does the meter show 28.0, and not 2.8?')).toBeOnTheScreen();
    expect(screen.getByText(/2 units was logged at 1:40 pm. Is this more food/)).toBeOnTheScreen();
    expect(screen.getByText(/A low was logged at 12:30 pm/)).toBeOnTheScreen();
  });

  test('shows the uncapped total once confirmed', async () => {
    await openCalculator('meal', { profiles: [{ tdd: 125, carbRatio: 4, isf: 14.4 }] });
    await fillMeal('120', '140');

    await pressButton(CONFIRM_LABEL);

    expect(getTotal()).toBe('35 units');
  });

  test('is withdrawn by a change to an input, even one that is undone', async () => {
    await openCalculator('meal');
    await fillMeal('120', '160');
    await pressButton(CONFIRM_LABEL);

    await typeText('Meal carbs', '16');
    await typeText('Meal carbs', '160');

    expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeOnTheScreen();
  });

  test('is withdrawn by a change to the log', async () => {
    await openCalculator('meal');
    await fillMeal('120', '160');
    await pressButton(CONFIRM_LABEL);

    await pressButton('New log entry');
    await typeText('Glucose', '130');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeOnTheScreen();
  });

  test('is withdrawn by a change to the profile', async () => {
    await openCalculator('meal');
    await fillMeal('120', '160');
    await pressButton(CONFIRM_LABEL);

    await openTab('Factors');
    await typeText('Total daily dose', '26');
    await pressButton('Save to Profile');
    await openTab('Meal dose');

    expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeOnTheScreen();
  });

  test('is kept while only the clock ticks', async () => {
    await openCalculator('meal');
    await fillMeal('120', '160');
    await pressButton(CONFIRM_LABEL);

    await advanceTime(5 * MINUTE_MS);

    expect(getTotal()).toBe('8 units');
  });
});

describe('expiry of a reading', () => {
  test('keeps every field until 10 minutes have passed', async () => {
    await openCalculator('meal');
    await fillEveryField();

    await advanceTime(10 * MINUTE_MS - 1);

    expect(getFieldValues()).toEqual(['110', '60', '110', '1']);
  });

  test('resets every field but the carbs after 10 minutes, and says so', async () => {
    await openCalculator('meal');
    await fillEveryField();

    await advanceTime(10 * MINUTE_MS);

    expect(getFieldValues()).toEqual(['', '60', '120', '0']);
    expect(screen.getByText('The reading was cleared after 10 minutes')).toBeOnTheScreen();
  });

  test('does not ask for a log entry ahead of treating a low', async () => {
    await openCalculator('meal');
    await fillMeal('192', '60');
    await advanceTime(10 * MINUTE_MS);

    await openTab('Low treatment');

    expect(screen.queryByText(/add it to My Log first/)).toBeNull();
  });

  test('is not postponed by an edit to another field', async () => {
    await openCalculator('meal');
    await fillMeal('192', '60');
    await advanceTime(9 * MINUTE_MS);

    await typeText('Target glucose', '110');
    await advanceTime(MINUTE_MS);

    expect(getTotal()).toBeNull();
  });

  test('counts time in the background, where no timer runs', async () => {
    const device = await openCalculator('meal');
    await fillMeal('192', '60');

    act(() => device.setForeground(false));
    jest.setSystemTime(NOW_MS + 10 * MINUTE_MS);
    act(() => device.setForeground(true));
    await advanceTime(0);

    expect(getTotal()).toBeNull();
  });
});

describe('expiry of carbs', () => {
  test.each([
    [59, '3 units'],
    [60, null],
  ])('gives a reading typed %s minutes after the carbs the total %s', async (minutes, total) => {
    const device = await openCalculator('meal');
    await typeText('Meal carbs', '60');
    act(() => device.setForeground(false));
    jest.setSystemTime(NOW_MS + minutes * MINUTE_MS);
    act(() => device.setForeground(true));

    await fillField('Current glucose', '120');

    expect(getTotal()).toBe(total);
  });
});

describe('saving a dose', () => {
  test('writes one entry with glucose, carbs and rapid insulin', async () => {
    const device = await openCalculator('meal');
    await fillMeal('192', '60');

    await saveDose();

    expect(device.getRows('log_entries')).toMatchObject([
      { glucose_mgdl: 192, carbs_g: 60, insulin_units: 4, insulin_kind: 'rapid' },
    ]);
  });

  test('resets every field', async () => {
    await openCalculator('meal');
    await fillEveryField();

    await saveDose();

    expect(getFieldValues()).toEqual(['', '', '120', '0']);
  });

  test('leaves the carbs of Meal dose out of a correction', async () => {
    const device = await openCalculator('meal');
    await fillMeal('192', '60');
    await openTab('Correction');

    await saveDose();

    expect(device.getRows('log_entries')).toMatchObject([{ carbs_g: null, insulin_units: 1 }]);
  });

  test('keeps a repeated correction from stacking', async () => {
    await openCalculator('correction');
    await fillField('Current glucose', '192');
    await saveDose();

    await fillField('Current glucose', '192');

    expect(getTotal()).toBe('0 units');
  });

  test.each([
    ['3.5', { insulin_units: 3.5, insulin_kind: 'rapid' }],
    ['0', { insulin_units: null, insulin_kind: null }],
  ])('stores an amount given of %s', async (givenText, expectedRow) => {
    const device = await openCalculator('meal');
    await fillMeal('192', '60');

    await saveDose(givenText);

    expect(device.getRows('log_entries')).toMatchObject([expectedRow]);
  });

  test('refuses an empty amount given', async () => {
    const device = await openCalculator('meal');
    await fillMeal('192', '60');

    await saveDose('');

    expect(screen.getByText('Enter a number')).toBeOnTheScreen();
    expect(device.getRows('log_entries')).toEqual([]);
  });

  test('stores an unusually large amount given only after a confirmation', async () => {
    const device = await openCalculator('meal');
    await fillMeal('192', '60');

    await saveDose('40');
    expect(device.getRows('log_entries')).toEqual([]);
    await pressButton('Yes, save it');

    expect(device.getRows('log_entries')).toMatchObject([{ insulin_units: 40 }]);
  });

  test('writes one entry for a double tap', async () => {
    const device = await openCalculator('meal');
    await fillMeal('192', '60');
    await pressButton('Save to log');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime(0);

    expect(device.getRows('log_entries')).toHaveLength(1);
  });

  test('shows a failed write and keeps the result', async () => {
    const device = await openCalculator('meal');
    await fillMeal('192', '60');
    device.setReadOnly(true);

    await saveDose();

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    await pressButton('Close');
    expect(getTotal()).toBe('4 units');
  });
});
