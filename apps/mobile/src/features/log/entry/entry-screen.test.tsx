import { describe, expect, test } from '@jest/globals';
import { MINUTE_MS } from '@miqdar/clinical';
import { fireEvent, screen } from '@testing-library/react-native';
import { FACTORS, NOW_MS } from '../../../../../../test/support/fixtures';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  typeText,
} from '../../../../../../test/support/launch-app';
import {
  launchEntryForm,
  launchLog,
  openEntryRow,
  pickInstant,
  typeGlucoseAndPause,
} from '../../../../../../test/support/log-screens';
import { TYPING_PAUSE_MS } from '../../../components/use-is-typing';

const seed = { profiles: [FACTORS] };

async function saveInsulin(text: string, kindLabel: string): Promise<void> {
  await typeText('Insulin', text);
  await pressControl('radio', kindLabel);
  await pressButton('Save');
}

async function treatLow(): Promise<void> {
  await typeGlucoseAndPause('60');
  await pressButton('Save and treat the low');
  await advanceTime(TYPING_PAUSE_MS);
}

describe('saving', () => {
  test('logs a reading from the bottom bar in two taps', async () => {
    const device = await launchApp();
    await pressButton('New log entry');
    await typeText('Glucose', '110');

    await pressButton('Save');

    expect(device.getRows('log_entries')).toMatchObject([{ glucose_mgdl: 110, taken_at: NOW_MS }]);
  });

  test('dates an entry at its first input', async () => {
    const device = await launchEntryForm();
    await advanceTime(2 * MINUTE_MS);
    await typeText('Glucose', '110');
    await advanceTime(MINUTE_MS);

    await pressButton('Save');

    expect(device.getRows('log_entries')).toMatchObject([{ taken_at: NOW_MS + 2 * MINUTE_MS }]);
  });

  test('stores HI instead of a typed number', async () => {
    const device = await launchEntryForm();
    await typeText('Glucose', '500');
    await pressControl('checkbox', 'Meter shows HI');

    await pressButton('Save');

    expect(device.getRows('log_entries')).toMatchObject([
      { meter_limit: 'HI', glucose_mgdl: null },
    ]);
  });

  test('stores the chosen context', async () => {
    const device = await launchEntryForm();
    await typeText('Glucose', '110');
    await pressButton(/^Occasion:/);
    fireEvent.press(screen.getByText('Bedtime', { includeHiddenElements: true }));

    await pressButton('Save');

    expect(device.getRows('log_entries')).toMatchObject([{ context: 'bedtime' }]);
  });

  test('writes one entry for a double tap', async () => {
    const device = await launchEntryForm();
    await typeText('Glucose', '110');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(device.getRows('log_entries')).toHaveLength(1);
  });

  test('shows a failed write and keeps the typed text', async () => {
    const device = await launchEntryForm();
    await typeText('Glucose', '110');
    device.setReadOnly(true);

    await pressButton('Save');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Glucose')).toHaveDisplayValue('110');
  });

  test('clears the empty-entry error when carbs are typed', async () => {
    await launchEntryForm();
    await pressButton('Save');

    await typeText('Carbs', '30');

    expect(screen.queryByText(/Enter at least one/)).toBeNull();
  });

  test('asks before discarding typed text', async () => {
    await launchEntryForm();
    await typeText('Glucose', '110');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps an entry whose deletion is cancelled', async () => {
    const device = await launchLog({ seed: { entries: [{ takenAt: NOW_MS, carbsG: 30 }] } });
    await openEntryRow('2:00 pm');
    await pressButton('Delete entry');

    await pressButton('Cancel');

    expect(device.getRows('log_entries')).toHaveLength(1);
  });

  test('reports an id that is not in the log', async () => {
    await launchApp({ url: '/entry?id=unknown' });

    expect(screen.getByText('This entry is no longer in the log')).toBeOnTheScreen();
  });
});

describe('large doses', () => {
  test('withholds a rapid dose above 40% of the daily dose', async () => {
    const device = await launchEntryForm({ seed });

    await saveInsulin('15', 'Rapid');

    expect(screen.getByText(/over 40% of the total daily dose/)).toBeOnTheScreen();
    expect(device.getRows('log_entries')).toEqual([]);
  });

  test('saves a confirmed dose uncapped', async () => {
    const device = await launchEntryForm();
    await saveInsulin('31', 'Rapid');

    await pressButton('Yes, save it');

    expect(device.getRows('log_entries')).toMatchObject([{ insulin_units: 31 }]);
  });

  test('saves a large basal dose without a question', async () => {
    const device = await launchEntryForm({ seed });

    await saveInsulin('40', 'Basal');

    expect(device.getRows('log_entries')).toMatchObject([{ insulin_kind: 'basal' }]);
  });

  test('does not ask again about an unedited dose', async () => {
    const device = await launchLog({
      seed: { entries: [{ takenAt: NOW_MS, insulinUnits: 35, insulinKind: 'rapid' }] },
    });
    await openEntryRow('2:00 pm');
    await typeText('Note', 'Wedding');

    await pressButton('Save');

    expect(device.getRows('log_entries')).toMatchObject([{ note: 'Wedding' }]);
  });
});

describe('warnings', () => {
  test.each([
    ['53', 'Severe low'],
    ['69', 'Glucose is low'],
    ['251', 'Check ketones'],
    ['5.5', /may show mmol\/L/],
  ])('warns about %s after a pause in typing', async (text, expectedText) => {
    await launchEntryForm();

    await typeGlucoseAndPause(text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('raises no alarm for 25 on the way to 250', async () => {
    await launchEntryForm();

    await typeText('Glucose', '25');

    expect(screen.queryByText('Severe low')).toBeNull();
  });

  test.each([
    ['45', 'Saved. Severe low'],
    ['320', 'Saved. Check ketones'],
  ])('still warns about %s when it is saved before the pause', async (text, expectedText) => {
    await launchEntryForm();
    await typeText('Glucose', text);

    await pressButton('Save');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps the typed reading while its safety page is open', async () => {
    await launchEntryForm();
    await typeGlucoseAndPause('45');
    await pressButton(/^Severe low/);

    await pressButton('Back');

    expect(screen.getByLabelText('Glucose')).toHaveDisplayValue('45');
  });

  test('does not warn about an earlier low that is opened for editing', async () => {
    await launchLog({ seed: { entries: [{ takenAt: NOW_MS - 60 * MINUTE_MS, glucoseMgdl: 45 }] } });

    await openEntryRow('1:00 pm');

    expect(screen.getByLabelText('Glucose')).toHaveDisplayValue('45');
    expect(screen.queryByText('Severe low')).toBeNull();
  });
});

describe('Low treatment', () => {
  test('opens with the grams for the typed reading', async () => {
    await launchEntryForm({ seed });

    await treatLow();

    expect(screen.getByLabelText('Fast carbohydrate now: 17 grams')).toBeOnTheScreen();
  });

  test('has the reading in the log before any treatment is saved', async () => {
    const device = await launchEntryForm({ seed });

    await treatLow();

    expect(device.getRows('log_entries')).toMatchObject([{ glucose_mgdl: 60, carbs_g: null }]);
  });

  test('logs the reading once when the treatment is saved', async () => {
    const device = await launchEntryForm({ seed });
    await treatLow();

    await pressButton(/^Save and recheck/);

    expect(device.getRows('log_entries')).toMatchObject([{ glucose_mgdl: 60, carbs_g: 17 }]);
  });

  test('opens from the alert that follows a quick save', async () => {
    await launchEntryForm({ seed });
    await typeText('Glucose', '60');
    await pressButton('Save');

    await pressButton('Open Low treatment');

    expect(screen.getByLabelText('Current glucose')).toHaveDisplayValue('60');
  });

  test('does not calculate from a reading that is 10 minutes old', async () => {
    const device = await launchEntryForm({ seed });
    await pickInstant(device, 'Time', NOW_MS - 10 * MINUTE_MS);

    await treatLow();

    expect(screen.getByLabelText('Current glucose')).toHaveDisplayValue('');
  });

  test('is reachable when the write fails', async () => {
    const device = await launchEntryForm({ seed });
    device.setReadOnly(true);

    await treatLow();

    expect(screen.getByLabelText('Fast carbohydrate now: 17 grams')).toBeOnTheScreen();
  });

  test('receives the reading when an incomplete dose is discarded', async () => {
    await launchEntryForm({ seed });
    await typeText('Insulin', '2');
    await treatLow();

    await pressButton('Discard');

    expect(screen.getByLabelText('Current glucose')).toHaveDisplayValue('60');
  });
});
