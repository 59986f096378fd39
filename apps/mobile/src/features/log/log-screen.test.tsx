import { describe, expect, jest, test } from '@jest/globals';
import { DAY_MS, MINUTE_MS } from '@miqdar/clinical';
import { palettes } from '@miqdar/design-tokens';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { SeedEntry } from '../../../../../dev/demo-data/seed';
import { NOW_MS } from '../../../../../test/support/fixtures';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  typeText,
} from '../../../../../test/support/launch-app';
import {
  getChartPoints,
  launchLog,
  pickInstant,
  pressAndReload,
} from '../../../../../test/support/log-screens';
import { GLUCOSE_AXIS_WIDTH } from './chart/chart-axes';

const WEEK_ENTRIES: SeedEntry[] = [
  { takenAt: NOW_MS - 3 * DAY_MS, meterLimit: 'LO', context: 'fasting' },
  { takenAt: NOW_MS - 2 * DAY_MS, glucoseMgdl: 200, context: 'bedtime' },
  { takenAt: NOW_MS, glucoseMgdl: 100, context: 'fasting' },
];
const OLDER_ENTRY: SeedEntry = { takenAt: NOW_MS - 20 * DAY_MS, glucoseMgdl: 133 };
const seed = { entries: [...WEEK_ENTRIES, OLDER_ENTRY] };

describe('table', () => {
  const doseSeed = {
    entries: [
      { takenAt: NOW_MS, carbsG: 40, insulinUnits: 2, insulinKind: 'rapid' },
      { takenAt: NOW_MS, carbsG: 15, insulinUnits: 11, insulinKind: 'basal' },
    ] satisfies SeedEntry[],
  };

  test('shows a rapid and a basal dose of the same minute as two rows', async () => {
    await launchLog({ seed: doseSeed });

    expect(screen.getByLabelText('Rapid: 2 units')).toBeOnTheScreen();
    expect(screen.getByLabelText('Basal: 11 units')).toBeOnTheScreen();
  });

  test("shows the day's totals", async () => {
    await launchLog({ seed: doseSeed });

    expect(screen.getByRole('summary')).toHaveTextContent(
      'Total carbs55gTotal rapid2unitsTotal basal11units',
    );
  });

  test('distinguishes an empty day from an empty log', async () => {
    await launchLog({ seed: { entries: [OLDER_ENTRY] } });

    expect(screen.getByText('Nothing logged on this day')).toBeOnTheScreen();
  });

  test("omits another person's entries", async () => {
    await launchLog({
      seed: {
        profiles: [{ name: 'Layla' }, { name: 'Omar' }],
        entries: [{ takenAt: NOW_MS, glucoseMgdl: 222, profileId: 'profile-2' }],
      },
    });

    expect(screen.getByText('No readings yet, add your first')).toBeOnTheScreen();
  });

  test('recovers from a failed read on Retry', async () => {
    const device = await launchApp({ seed });
    device.sqlite.exec('ALTER TABLE log_entries RENAME TO renamed_entries');
    await pressControl('tab', 'My Log');
    device.sqlite.exec('ALTER TABLE renamed_entries RENAME TO log_entries');

    await pressButton('Retry');

    expect(screen.getByLabelText(/^Glucose: 100/)).toBeOnTheScreen();
  });
});

describe('date switcher', () => {
  test('steps back by one day', async () => {
    await launchLog({ seed });

    await pressButton('Previous day');

    expect(screen.getByText('Yesterday, 9 Jan')).toBeOnTheScreen();
  });

  test('cannot step past today', async () => {
    await launchLog({ seed });

    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  test('shows a picked day with the week that contains it', async () => {
    const device = await launchLog({ seed });

    await pickInstant(device, 'Choose a day', OLDER_ENTRY.takenAt);

    expect(screen.getByLabelText(/^Glucose: 133/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /21 Dec – 27 Dec: 1 reading,/ })).toBeOnTheScreen();
  });

  test('returns to today', async () => {
    await launchLog({ seed });
    await pressButton('Previous day');

    await pressButton('Back to today');

    expect(screen.getByText('Today, 10 Jan')).toBeOnTheScreen();
  });

  test('moves to the day of a saved entry', async () => {
    await launchLog({ seed });
    await pressButton('Previous day');
    await pressButton('Add');
    await typeText('Glucose', '144');

    await pressAndReload('Save');

    expect(screen.getByLabelText(/^Glucose: 144/)).toBeOnTheScreen();
  });

  test('moves on at midnight', async () => {
    await launchLog({ seed, nowMs: Date.parse('2027-01-10T23:59:00+02:00') });

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Today, 11 Jan')).toBeOnTheScreen();
  });

  test('moves on after a night in the background', async () => {
    const device = await launchLog({ seed });
    jest.setSystemTime(NOW_MS + DAY_MS);

    await act(async () => device.setForeground(true));

    expect(screen.getByText('Today, 11 Jan')).toBeOnTheScreen();
  });
});

describe('chart', () => {
  test('colours each point by its class', async () => {
    await launchLog({ seed });

    const { veryLow, high, inRange } = palettes.light;
    expect(getChartPoints().map(({ fill }) => fill)).toEqual([veryLow, high, inRange]);
  });

  test('includes older readings in the 30-day period', async () => {
    await launchLog({ seed });

    await pressControl('radio', '30 days');

    expect(getChartPoints()).toHaveLength(4);
  });

  test('shows the value and time of a pressed point', async () => {
    await launchLog({ seed });
    const { cx = NaN, cy = NaN } = getChartPoints()[1] ?? {};

    fireEvent(screen.getByRole('img'), 'responderRelease', {
      nativeEvent: { locationX: GLUCOSE_AXIS_WIDTH + cx, locationY: cy },
    });

    expect(screen.getByRole('status')).toHaveTextContent('200mg/dL8 Jan · 2:00 pm');
  });

  test('has a spoken summary', async () => {
    await launchLog({ seed });

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Glucose chart, 4 Jan – 10 Jan: 3 readings, 33% in range. Lowest LO, highest 200 mg/dL.',
    );
  });

  test('says when the period has no readings', async () => {
    await launchLog({ seed: { entries: [{ takenAt: NOW_MS, carbsG: 30 }] } });

    expect(screen.getByRole('img')).toHaveAccessibleName('No glucose readings in these days');
  });
});

describe('statistics', () => {
  test.each([
    ['Average', /Average150mg\/dLReadings3Lows1$/],
    ['Very low', /^Very lowunder 541 reading34%$/],
    ['Standard deviation', /^Standard deviation.*71mg\/dL$/],
    ['Fasting', /^Fasting2 readings100$/],
  ])('shows the figures for %s', async (name, expectedText) => {
    await launchLog({ seed });

    await pressButton('Statistics');

    expect(screen.getByRole('summary', { name })).toHaveTextContent(expectedText);
  });
});
