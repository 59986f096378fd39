import { afterAll, describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Seed } from '../../dev/demo-data/seed';
import { FACTORS, NOW_MS } from '../support/fixtures';
import { launchApp, pressButton, pressControl, restartApp } from '../support/launch-app';
import { OAT_BAR } from '../support/food-fixtures';
import { deleteAllData } from '../support/setup-screens';

const SEED: Seed = {
  profiles: [{ ...FACTORS, name: 'Layla' }],
  entries: [{ takenAt: NOW_MS, glucoseMgdl: 142, note: 'Birthday cake' }],
  rows: { userFoods: [OAT_BAR] },
};

const databaseDirectory = mkdtempSync(join(tmpdir(), 'miqdar-test-'));
afterAll(() => rmSync(databaseDirectory, { recursive: true }));

function readDatabaseFiles(): string {
  return readdirSync(databaseDirectory)
    .map((fileName) => readFileSync(join(databaseDirectory, fileName), 'latin1'))
    .join('');
}

describe('acceptance check 11: delete all data', () => {
  test('empties the log, the profile and the user foods', async () => {
    const device = await launchApp({ seed: SEED, url: '/settings' });

    await deleteAllData();

    expect(device.getRows('log_entries')).toEqual([]);
    expect(device.getRows('user_foods')).toEqual([]);
    expect(device.getRows('profiles')).toMatchObject([{ name: '', tdd: null, carb_ratio: null }]);
  });

  test('shows first-run setup again', async () => {
    await launchApp({ seed: SEED, url: '/settings' });

    await deleteAllData();

    expect(screen.getByText('Continue in English')).toBeOnTheScreen();
  });

  test('still shows first-run setup after a restart', async () => {
    const device = await launchApp({ seed: SEED, url: '/settings' });
    await deleteAllData();

    await restartApp(device);

    expect(screen.getByText('Continue in English')).toBeOnTheScreen();
  });

  test('clears key-value storage', async () => {
    const device = await launchApp({ seed: SEED, url: '/settings' });
    await pressControl('radio', 'Dark');

    await deleteAllData();

    expect(device.storedItems.size).toBe(0);
  });

  test('shows an empty Home after setup is repeated', async () => {
    await launchApp({ seed: SEED, url: '/settings' });
    await deleteAllData();

    await pressButton('Continue in English');
    await pressButton('Continue');
    await pressControl('checkbox', /I understand/);
    await pressButton('Start');

    expect(screen.getByText('How is glucose today?')).toBeOnTheScreen();
  });

  test('leaves no deleted value in the database files', async () => {
    await launchApp({
      seed: SEED,
      url: '/settings',
      databasePath: join(databaseDirectory, 'miqdar.db'),
    });
    expect(readDatabaseFiles()).toContain('Birthday cake');

    await deleteAllData();

    expect(readDatabaseFiles()).not.toMatch(/Birthday cake|Layla/);
  });

  test('deletes nothing when the question is cancelled', async () => {
    const device = await launchApp({ seed: SEED, url: '/settings' });

    await pressButton('Delete all my data');
    await pressButton('Cancel');

    expect(device.getRows('log_entries')).toHaveLength(1);
  });
});
