import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { launchBackupApp } from '../../../../../test/support/backup/backup-app';
import {
  createBackupText,
  createEntries,
  LAYLA,
  LAYLA_ENTRY,
  VERSION_1_BACKUP,
  VERSION_1_TEXT,
} from '../../../../../test/support/backup/sample-backup';
import { seedArbitrary } from '../../../../../test/support/backup/seed-arbitrary';
import { deleteAllData } from '../../store/delete-all-data';
import { MAX_BACKUP_BYTES } from './backup-format';
import { hasChanges } from './restore-plan';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 100 };

describe('for any data that the app can store', () => {
  test('backup, delete all and restore give back equal data', async () => {
    const property = fc.asyncProperty(seedArbitrary, async (seed) => {
      const app = await launchBackupApp(seed);
      const expectedRows = app.getStoredRows();

      const text = await app.createBackup();
      await app.store.dispatch(deleteAllData());
      await app.restoreText(text);

      expect(app.getStoredRows()).toEqual(expectedRows);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a second restore changes nothing', async () => {
    const property = fc.asyncProperty(seedArbitrary, async (seed) => {
      const text = await (await launchBackupApp(seed)).createBackup();
      const app = await launchBackupApp();
      await app.restoreText(text);
      const expectedRows = app.getStoredRows();

      const { plan } = await app.previewText(text);
      await app.restoreText(text);

      expect(hasChanges(plan)).toBe(false);
      expect(app.getStoredRows()).toEqual(expectedRows);
    });

    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 25 });
  });
});

test('restores every value of the version 1 fixture', async () => {
  const app = await launchBackupApp();
  const { createdAt, version, ...expectedContent } = VERSION_1_BACKUP;

  await app.restoreText(VERSION_1_TEXT);

  expect(JSON.parse(await app.createBackup())).toMatchObject(expectedContent);
});

describe('a log longer than one progress step', () => {
  const entries = createEntries(5000);

  test('is restored whole, although every entry has the same time', async () => {
    const oldApp = await launchBackupApp({
      profiles: [LAYLA],
      settings: { activeProfileId: LAYLA.id },
      entries,
    });
    const newApp = await launchBackupApp();

    await newApp.restoreText(await oldApp.createBackup());

    expect(newApp.getStoredRows()).toEqual(oldApp.getStoredRows());
  });

  test('reports the progress of a backup', async () => {
    const app = await launchBackupApp();
    await app.restoreText(createBackupText({ entries }));
    const percents: number[] = [];

    await app.createBackup((fraction) => percents.push(Math.round(100 * fraction)));

    expect(percents).toEqual([20, 40, 50, 70, 90, 100]);
  });

  test('reports the progress of a restore', async () => {
    const app = await launchBackupApp();
    const percents: number[] = [];

    await app.restoreText(createBackupText({ entries }), {}, (fraction) =>
      percents.push(Math.round(100 * fraction)),
    );

    expect(percents).toEqual([46, 82, 100]);
  });
});

describe('shareBackup writes no file', () => {
  test('when a stored value would be refused', async () => {
    const app = await launchBackupApp({ entries: [{ takenAt: LAYLA_ENTRY.takenAt, carbsG: 501 }] });

    await expect(app.createBackup()).rejects.toMatchObject({
      problem: { fieldName: 'carbsG', takenAt: LAYLA_ENTRY.takenAt },
    });
    expect(app.device.files.textFiles).toEqual([]);
  });

  test('when its UTF-8 size would exceed MAX_BACKUP_BYTES', async () => {
    const app = await launchBackupApp({
      rows: { bookmarks: [{ articleId: 'م'.repeat(MAX_BACKUP_BYTES / 2) }] },
    });

    await expect(app.createBackup()).rejects.toMatchObject({ problem: { kind: 'tooLarge' } });
    expect(app.device.files.textFiles).toHaveLength(0);
  });

  test('when all data is deleted while it runs', async () => {
    const app = await launchBackupApp();
    await app.restoreText(createBackupText({ entries: createEntries(2500) }));

    await Promise.all([app.createBackup(), app.store.dispatch(deleteAllData())]);

    expect(app.device.files.textFiles).toEqual([]);
  });
});
