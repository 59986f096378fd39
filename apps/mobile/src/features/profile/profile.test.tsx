import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../../../test/support/fake-device';
import { FACTORS, NOW_MS } from '../../../../../test/support/fixtures';
import {
  launchApp,
  pressButton,
  pressControl,
  typeText,
} from '../../../../../test/support/launch-app';
import { convertMinuteOfDayToMs } from '../../i18n';

const BREAKFAST = {
  id: 'period-1',
  name: 'Breakfast',
  startMinute: 360,
  endMinute: 600,
  carbRatio: 15,
  isf: 60,
};

const TWO_CHILDREN = {
  profiles: [{ name: 'Layla' }, { name: 'Omar' }],
  entries: [
    { takenAt: NOW_MS, glucoseMgdl: 142 },
    { takenAt: NOW_MS, glucoseMgdl: 99, profileId: 'profile-2' },
  ],
};

function getStoredPeriods(device: FakeDevice): unknown {
  return JSON.parse(String(device.getRows('profiles')[0]?.ratio_periods));
}

async function pickHour(device: FakeDevice, label: RegExp, hour: number): Promise<void> {
  device.dateTimePicker.setNextValue(convertMinuteOfDayToMs(hour * 60));
  await pressButton(label);
}

describe('Profile', () => {
  test('marks a factor that differs from its formula', async () => {
    await launchApp({ url: '/profile', seed: { profiles: [{ ...FACTORS, isf: 80 }] } });

    expect(screen.getAllByText('set by hand')).toHaveLength(1);
  });

  test('keeps unedited targets unrounded when one is edited in mmol/L', async () => {
    const device = await launchApp({ url: '/profile', seed: { settings: { unitPref: 'mmol' } } });
    await pressButton(/Glucose targets/);

    await typeText('High limit', '9');
    await pressButton('Save');

    expect(device.getRows('profiles')).toMatchObject([
      { target_low: 70, target_default: 120, target_high: 162 },
    ]);
  });

  test('refuses a target that is not above the low limit', async () => {
    await launchApp({ url: '/profile' });
    await pressButton(/Glucose targets/);

    await typeText('Low limit', '90');
    await typeText('Target glucose', '90');
    await pressButton('Save');

    expect(screen.getByText('The target must be above the low limit')).toBeOnTheScreen();
  });

  test('stores the pen increment', async () => {
    const device = await launchApp({ url: '/profile' });

    await pressControl('radio', 'Whole unit');

    expect(device.getRows('profiles')).toMatchObject([{ dose_increment_units: 1 }]);
  });

  test('stores the insulin duration in minutes', async () => {
    const device = await launchApp({ url: '/profile' });
    await pressButton(/Insulin action/);

    await typeText('How long rapid insulin works', '3,5');
    await pressButton('Save');

    expect(device.getRows('profiles')).toMatchObject([{ insulin_duration_minutes: 210 }]);
  });

  test("clears the doctor's amount when its field is emptied", async () => {
    const device = await launchApp({
      url: '/profile',
      seed: { profiles: [{ doctorLowCarbsG: 8 }] },
    });
    await pressButton(/amount for lows/);

    await typeText('Fast carbohydrate for a low', '');
    await pressButton('Save');

    expect(device.getRows('profiles')).toMatchObject([{ doctor_low_carbs_g: null }]);
  });

  test('keeps the typed value when the save fails', async () => {
    const device = await launchApp({ url: '/profile' });
    await pressButton(/amount for lows/);
    await typeText('Fast carbohydrate for a low', '8');
    device.setReadOnly(true);

    await pressButton('Save');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('8')).toBeOnTheScreen();
  });
});

describe('ratio periods', () => {
  test('stores a period that crosses midnight', async () => {
    const device = await launchApp({ url: '/ratio-period', seed: { profiles: [FACTORS] } });
    await typeText('Period name', 'Night');
    await pickHour(device, /^From:/, 22);
    await pickHour(device, /^Until:/, 4);

    await pressButton('Save');

    expect(getStoredPeriods(device)).toMatchObject([
      { name: 'Night', startMinute: 1320, endMinute: 240, carbRatio: 20, isf: 72 },
    ]);
  });

  test('names the period that a new one overlaps', async () => {
    await launchApp({
      url: '/ratio-period',
      seed: { profiles: [{ ...FACTORS, ratioPeriods: [BREAKFAST] }] },
    });
    await typeText('Period name', 'School');

    await pressButton('Save');

    expect(screen.getByText(/These hours overlap .Breakfast/)).toBeOnTheScreen();
  });

  test('asks before storing a carb ratio that differs by over 30%', async () => {
    const device = await launchApp({ url: '/ratio-period', seed: { profiles: [FACTORS] } });
    await typeText('Period name', 'Breakfast');
    await typeText('Carb ratio (CR)', '10');

    await pressButton('Save');

    expect(screen.getByText(/from 20 to 10/)).toBeOnTheScreen();
    expect(getStoredPeriods(device)).toEqual([]);
  });

  test('deletes a period after confirmation', async () => {
    const device = await launchApp({
      url: '/ratio-period?id=period-1',
      seed: { profiles: [{ ratioPeriods: [BREAKFAST] }] },
    });

    await pressButton('Delete period');
    await pressButton('Delete');

    expect(getStoredPeriods(device)).toEqual([]);
  });
});

describe('People', () => {
  test('names both people when the second is added', async () => {
    const device = await launchApp({ url: '/people', seed: { profiles: [FACTORS] } });
    await pressButton('Add a person');
    await typeText('Whose log is on this phone now?', 'Layla');
    await typeText("New person's name", 'Omar');

    await pressButton('Save');

    expect(device.getRows('profiles')).toMatchObject([
      { name: 'Layla', carb_ratio: 20 },
      { name: 'Omar', carb_ratio: null },
    ]);
  });

  test('refuses a name that is already used', async () => {
    await launchApp({ url: '/people', seed: TWO_CHILDREN });
    await pressButton('Add a person');
    await typeText("New person's name", ' omar ');

    await pressButton('Save');

    expect(screen.getByText('Each person needs a different name')).toBeOnTheScreen();
  });

  test("shows only the selected person's reading on Home", async () => {
    await launchApp({ seed: TWO_CHILDREN });

    await pressButton('Change person, now Layla');
    await pressControl('radio', 'Omar');

    expect(screen.getByText('99')).toBeOnTheScreen();
    expect(screen.queryByText('142')).toBeNull();
  });

  test("deletes only the deleted person's entries", async () => {
    const device = await launchApp({ url: '/profile', seed: TWO_CHILDREN });

    await pressButton('Delete this person');
    await pressButton('Delete');

    expect(device.getRows('log_entries')).toMatchObject([{ profile_id: 'profile-2' }]);
  });

  test('does not offer to delete the only person', async () => {
    await launchApp({ url: '/profile' });

    expect(screen.queryByText('Delete this person')).toBeNull();
  });
});
