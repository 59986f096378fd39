import { describe, expect, test } from '@jest/globals';
import { DAY_MS } from '@miqdar/clinical';
import { screen } from '@testing-library/react-native';
import type { Seed } from '../../../../../dev/demo-data/seed';
import {
  createBackupText,
  createEntries,
  LAYLA,
  LAYLA_ENTRY,
} from '../../../../../test/support/backup/sample-backup';
import type { FakeDevice } from '../../../../../test/support/fake-device';
import { NOW_MS } from '../../../../../test/support/fixtures';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  typeText,
} from '../../../../../test/support/launch-app';

const LAYLA_SEED: Seed = { profiles: [LAYLA], settings: { activeProfileId: LAYLA.id } };
const UNNAMED_SEED: Seed = { entries: [{ takenAt: NOW_MS, glucoseMgdl: 110 }] };

function createChangedProfileText(changes: object): string {
  return createBackupText({ profiles: [{ ...LAYLA, updatedAt: NOW_MS + 1, ...changes }] });
}

async function pickBackup(device: FakeDevice, text: string, sizeBytes?: number): Promise<void> {
  device.files.setNextPickedFile({ text, sizeBytes });
  await pressButton(/^Restore from a backup/);
}

async function openPreview(seed: Seed, text = createBackupText()): Promise<FakeDevice> {
  const device = await launchApp({ seed, url: '/backup' });
  await pickBackup(device, text);
  return device;
}

describe('creating a backup', () => {
  test('shares one file named by its local date and time', async () => {
    const device = await launchApp({ seed: LAYLA_SEED, url: '/backup' });

    await pressButton('Create backup');

    expect(device.files.textFiles).toMatchObject([
      { fileName: 'miqdar-backup-2027-01-10-1400.json' },
    ]);
  });

  test('shows a failure to write the file', async () => {
    const device = await launchApp({ url: '/backup' });
    device.files.isFailing = true;

    await pressButton('Create backup');

    expect(screen.getByText('No backup was made')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  test('counts new entries without writing them', async () => {
    const device = await openPreview(LAYLA_SEED);

    expect(screen.getByText(/1 new entry/)).toBeOnTheScreen();
    expect(device.getRows('log_entries')).toEqual([]);
  });

  test('offers no restore when the phone has everything', async () => {
    await openPreview({ ...LAYLA_SEED, entries: [LAYLA_ENTRY] });

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  test('warns of a backup dated in the future', async () => {
    await openPreview({}, createBackupText({ createdAt: NOW_MS + DAY_MS }));

    expect(screen.getByText("Check this phone's date")).toBeOnTheScreen();
  });

  test.each([
    { message: 'This backup is incomplete or damaged', text: createBackupText().slice(0, 200) },
    { message: 'This is not a Miqdar backup', text: 'Date,Glucose' },
    { message: 'This backup needs a newer Miqdar', text: createBackupText({ version: 2 }) },
    { message: 'A Miqdar backup is at most 50 MB.', text: '', sizeBytes: 50_000_001 },
    { message: /People, item 1: Carb ratio/, text: createChangedProfileText({ carbRatio: 0 }) },
  ])('refuses a file with "$message"', async ({ message, text, sizeBytes }) => {
    const device = await launchApp({ url: '/backup' });

    await pickBackup(device, text, sizeBytes);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('a backup with other factors', () => {
  const text = createChangedProfileText({ carbRatio: 15, targetDefault: 108 });

  test("shows old and new values in the phone's unit", async () => {
    await openPreview(
      { ...LAYLA_SEED, settings: { activeProfileId: LAYLA.id, unitPref: 'mmol' } },
      text,
    );

    expect(screen.getByLabelText('Carb ratio (CR). This phone: 20. Backup: 15')).toBeOnTheScreen();
    expect(screen.getByLabelText('Target glucose. This phone: 6.7. Backup: 6.0')).toBeOnTheScreen();
  });

  test('shows a ratio period that would be removed', async () => {
    const period = {
      id: 'night',
      name: 'Night',
      startMinute: 1320,
      endMinute: 360,
      carbRatio: 25,
      isf: 90,
    };

    await openPreview({ ...LAYLA_SEED, profiles: [{ ...LAYLA, ratioPeriods: [period] }] }, text);

    expect(
      screen.getByLabelText(/Night.*Carb ratio.*This phone: 25. Backup: Not set/),
    ).toBeOnTheScreen();
  });

  test('replaces them only after a confirmation', async () => {
    const device = await openPreview(LAYLA_SEED, text);

    await pressButton('Restore');
    expect(device.getRows('profiles')).toMatchObject([{ carb_ratio: 20 }]);

    await pressButton('Replace and restore');
    expect(device.getRows('profiles')).toMatchObject([{ carb_ratio: 15 }]);
  });

  test("keeps the phone's values on request", async () => {
    const device = await openPreview(LAYLA_SEED, text);

    await pressControl('checkbox', "Keep this phone's values");
    await pressButton('Restore');

    expect(screen.getByText('Your data is restored')).toBeOnTheScreen();
    expect(device.getRows('profiles')).toMatchObject([{ carb_ratio: 20 }]);
  });

  test("says that the phone's newer values stay", async () => {
    await openPreview(
      LAYLA_SEED,
      createChangedProfileText({ carbRatio: 15, updatedAt: NOW_MS - 1 }),
    );

    expect(screen.getByText("This phone's values stay")).toBeOnTheScreen();
  });
});

describe('a second person', () => {
  test('requires a name for the unnamed person on the phone', async () => {
    const device = await openPreview(UNNAMED_SEED);

    await pressButton('Restore');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(device.getRows('profiles')).toHaveLength(1);
  });

  test("refuses the other person's name", async () => {
    await openPreview(UNNAMED_SEED);

    await typeText('Name for the person on this phone', 'layla');
    await pressButton('Restore');

    expect(screen.getByText('Each person needs a different name')).toBeOnTheScreen();
  });

  test('stores the typed name after a failed restore is retried', async () => {
    const device = await openPreview(UNNAMED_SEED);
    await typeText('Name for the person on this phone', ' Omar ');
    device.setReadOnly(true);
    await pressButton('Restore');
    expect(screen.getByText(/Couldn't restore, so nothing was changed/)).toBeOnTheScreen();

    device.setReadOnly(false);
    await pressButton('Restore');

    expect(device.getRows('profiles')).toMatchObject([{ name: 'Omar' }, { name: 'Layla' }]);
  });
});

describe('restoring', () => {
  test('shows its progress', async () => {
    await openPreview({}, createBackupText({ entries: createEntries(4001, { takenAt: 0 }) }));
    await advanceTime(10);

    await pressButton('Restore');

    expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeOnTheScreen();
    await advanceTime(10);
  });

  test('ends by asking for doses given after the backup', async () => {
    await openPreview({}, createBackupText({ createdAt: NOW_MS - DAY_MS }));

    await pressButton('Restore');

    expect(screen.getByText(/The backup has no dose after 9 Jan/)).toBeOnTheScreen();
  });

  test('continues to Home, which shows the restored reading', async () => {
    await openPreview({});
    await pressButton('Restore');

    await pressButton('Continue');

    expect(screen.getByText('192')).toBeOnTheScreen();
  });
});

describe('first-run setup', () => {
  const mmolText = createBackupText({
    settings: { unitPref: 'mmol', exchangeGrams: 15, activeProfileId: LAYLA.id },
  });

  async function openDisclaimer(): Promise<FakeDevice> {
    const device = await launchApp({ seed: null });
    await pressButton('Continue in English');
    await pressButton('Continue');
    return device;
  }

  async function openSetupPreview(text: string): Promise<void> {
    const device = await openDisclaimer();
    await pressControl('checkbox', /I understand/);
    await pickBackup(device, text);
  }

  test('opens no file until the disclaimer is accepted', async () => {
    const device = await openDisclaimer();

    await pickBackup(device, createBackupText());

    expect(device.files.pickedFiles).toEqual([]);
  });

  test('returns to the disclaimer after a refused file', async () => {
    await openSetupPreview('Date,Glucose');

    await pressButton('Back');

    expect(screen.getByText('Before you start')).toBeOnTheScreen();
  });

  test("opens Home in the backup's unit once that is confirmed", async () => {
    await openSetupPreview(mmolText);

    await pressButton('Restore');
    await pressButton('Replace and restore');
    await pressButton('Continue');

    expect(screen.getByText('10.7')).toBeOnTheScreen();
  });

  test('opens Home in the unit chosen in setup when that is kept', async () => {
    await openSetupPreview(mmolText);

    await pressControl('checkbox', "Keep this phone's values");
    await pressButton('Restore');
    await pressButton('Continue');

    expect(screen.getByText('192')).toBeOnTheScreen();
  });
});
