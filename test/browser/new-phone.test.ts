import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { createDemoSeed } from '../../dev/demo-data/demo-seed';
import { NOW_MS } from '../support/fixtures';
import { openApp } from './support/open-app';
import { pickBackupText } from './support/pick-backup';

/** Late enough that the last dose of the old phone's log is no longer active. */
const RESTORE_TIME_MS = Date.parse('2027-01-10T20:00:00+02:00');

async function downloadBackup(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Backup and restore' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Create backup' }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('a family that moves to a new phone has the same data and gets the same dose', async () => {
  const oldPhone = await openApp({ seed: createDemoSeed(NOW_MS, 'ar') });
  const backupText = await downloadBackup(oldPhone);

  const newPhone = await openApp({ seed: null, nowMs: RESTORE_TIME_MS });
  await newPhone.getByRole('button', { name: 'Continue in English' }).click();
  await newPhone.getByRole('button', { name: 'Continue', exact: true }).click();
  await newPhone.getByRole('checkbox').click();
  await pickBackupText(newPhone, 'Restore from a backup', backupText);
  await newPhone.getByText('138 new entries').waitFor();
  await newPhone.getByRole('button', { name: 'Restore', exact: true }).click();
  await newPhone.getByRole('button', { name: 'Continue', exact: true }).click();

  await newPhone.getByRole('button', { name: 'Dose Calculator' }).click();
  await newPhone.getByLabel('Current glucose').fill('192');
  await newPhone.getByLabel('Meal carbs').fill('60');
  await newPhone.getByLabel('Total · rapid-acting insulin: 4 units').waitFor();

  await newPhone.goto('/');
  expect(JSON.parse(await downloadBackup(newPhone))).toEqual({
    ...JSON.parse(backupText),
    createdAt: expect.any(Number),
  });
});
