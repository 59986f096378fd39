import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../support/fake-device';
import { NOW_MS } from '../support/fixtures';
import { launchApp, pressButton, pressControl, restartApp, typeText } from '../support/launch-app';
import {
  getChartPoints,
  launchEntryForm,
  launchLog,
  openEntryRow,
  pickInstant,
  pressAndReload,
} from '../support/log-screens';

const EMPTY_MESSAGE = 'No readings yet, add your first';

async function addMorningReading(): Promise<FakeDevice> {
  const device = await launchEntryForm();
  await typeText('Glucose', '110');
  await pickInstant(device, 'Time', Date.parse('2027-01-10T08:00:00+02:00'));
  await pressAndReload('Save');
  return device;
}

describe('acceptance check 6: empty log', () => {
  test('shows the empty message', async () => {
    await launchLog();

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  test("shows an added reading in today's table and on the chart", async () => {
    await addMorningReading();

    expect(screen.getByRole('button', { name: /^8:00 am/ })).toHaveTextContent(/110/);
    expect(getChartPoints()).toHaveLength(1);
  });

  test('updates the table after an edit', async () => {
    await addMorningReading();
    await openEntryRow('8:00 am');
    await typeText('Glucose', '115');

    await pressAndReload('Save');

    expect(screen.getByRole('button', { name: /^8:00 am/ })).toHaveTextContent(/115/);
  });

  test('returns to the empty message after a deletion', async () => {
    await addMorningReading();
    await openEntryRow('8:00 am');
    await pressButton('Delete entry');

    await pressAndReload('Delete');

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  test('keeps the entry after a restart', async () => {
    const device = await addMorningReading();

    await restartApp(device, '/log');

    expect(screen.getByLabelText('Glucose: 110 mg/dL, In range')).toBeOnTheScreen();
  });
});

describe('acceptance check 7: invalid entry', () => {
  test('blocks an entry without glucose, carbs or insulin', async () => {
    const device = await launchEntryForm();
    await typeText('Note', 'Felt well');

    await pressButton('Save');

    expect(screen.getByText('Enter at least one of glucose, carbs or insulin.')).toBeOnTheScreen();
    expect(device.getRows('log_entries')).toEqual([]);
  });
});

describe('acceptance check 10: unit switch', () => {
  test('shows a stored 180 mg/dL as 10.0', async () => {
    await launchApp({ seed: { entries: [{ takenAt: NOW_MS, glucoseMgdl: 180 }] } });
    await pressButton('Settings');
    await pressControl('radio', 'mmol/L');
    await pressButton('Back');

    await pressControl('tab', 'My Log');

    expect(screen.getByLabelText('Glucose: 10.0 mmol/L, In range')).toHaveTextContent('10.0');
  });
});
