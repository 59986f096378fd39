import { describe, expect, jest, test } from '@jest/globals';
import { FIRST_PROFILE_ID, type Seed } from '../../../../../dev/demo-data/seed';
import { launchBackupApp, type BackupApp } from '../../../../../test/support/backup/backup-app';
import {
  createBackupText,
  LAYLA,
  LAYLA_ENTRY,
  VERSION_1_BACKUP,
  VERSION_1_TEXT,
} from '../../../../../test/support/backup/sample-backup';
import { NOW_MS } from '../../../../../test/support/fixtures';
import { selectRecentEntries } from '../log/slice';
import { createProfile } from '../profile/create-profile';
import { selectActiveProfile, selectProfiles } from '../profile/selectors';
import { selectStartupStatus } from '../session/slice';
import type { PersonChoices } from './apply-restore-plan';
import { MAX_BACKUP_BYTES, type SectionName } from './backup-format';
import { previewRestore } from './thunks';

const MMOL_SETTINGS = { unitPref: 'mmol', exchangeGrams: 10, activeProfileId: LAYLA.id };
const NEWER_LAYLA = { ...LAYLA, carbRatio: 15, updatedAt: NOW_MS + 1 };
const OMAR_SEED: Seed = {
  profiles: [{ name: 'Omar' }],
  entries: [{ takenAt: NOW_MS, glucoseMgdl: 110 }],
};

jest.useFakeTimers({ now: NOW_MS + 1000 });

async function launchWithBackup(text = createBackupText()): Promise<BackupApp> {
  const app = await launchBackupApp();
  await app.restoreText(text);
  return app;
}

function chooseName(profileId: string, name: string): PersonChoices {
  return { profileId, name, keepsStoredValues: false };
}

describe('on a new phone', () => {
  test('replaces the blank profile', async () => {
    const { store } = await launchWithBackup();

    expect(selectProfiles(store.getState())).toEqual([LAYLA]);
  });

  test('activates the person who was active in the backup, with their doses', async () => {
    const profiles = [{ ...LAYLA, id: 'omar', name: 'Omar', createdAt: 0 }, LAYLA];

    const { store } = await launchWithBackup(createBackupText({ profiles }));

    expect(selectActiveProfile(store.getState())).toEqual(LAYLA);
    expect(selectRecentEntries(store.getState())).toEqual([LAYLA_ENTRY]);
  });

  test("takes the backup's units", async () => {
    const { store } = await launchWithBackup(createBackupText({ settings: MMOL_SETTINGS }));

    expect(store.getState().settings).toMatchObject(MMOL_SETTINGS);
  });

  test('keeps the stored units with keepsStoredUnits', async () => {
    const app = await launchBackupApp();

    await app.restoreText(createBackupText({ settings: MMOL_SETTINGS }), {
      keepsStoredUnits: true,
    });

    expect(app.store.getState().settings).toMatchObject({ unitPref: 'mgdl', exchangeGrams: 15 });
  });
});

describe('on a phone with another person', () => {
  test('keeps each entry with its own person', async () => {
    const app = await launchBackupApp(OMAR_SEED);

    await app.restoreText(createBackupText());

    expect(app.getStoredRows().log_entries).toMatchObject([
      { profile_id: FIRST_PROFILE_ID, glucose_mgdl: 110 },
      { profile_id: LAYLA.id, glucose_mgdl: 192 },
    ]);
  });

  test('changes neither the active person nor the units', async () => {
    const app = await launchBackupApp(OMAR_SEED);
    const expectedSettings = app.store.getState().settings;

    await app.restoreText(createBackupText({ settings: MMOL_SETTINGS }));

    expect(app.store.getState().settings).toEqual(expectedSettings);
  });

  test.each<[string, Seed]>([
    ['an entry', { entries: OMAR_SEED.entries }],
    ['factors', { profiles: [{ carbRatio: 10, isf: 40 }] }],
    ['a changed target', { profiles: [{ targetDefault: 140 }] }],
  ])('keeps an unnamed person who has only %s', async (_description, seed) => {
    const app = await launchBackupApp(seed);

    await app.restoreText(createBackupText(), { people: [chooseName(FIRST_PROFILE_ID, 'Omar')] });

    expect(selectProfiles(app.store.getState())).toMatchObject([
      { name: 'Layla' },
      { name: 'Omar' },
    ]);
  });

  test.each([
    ['', 'Layla'],
    ['Omar', ''],
    ['layla', 'Layla'],
    ['احمد', 'أحمد'],
  ])('refuses to leave the names %j and %j', async (storedName, backupName) => {
    const app = await launchBackupApp({ ...OMAR_SEED, profiles: [{ name: storedName }] });
    const text = createBackupText({ profiles: [{ ...LAYLA, name: backupName }] });

    await expect(app.restoreText(text)).rejects.toThrow('distinct name');
  });

  test("skips a newer entry whose id is in the other person's log", async () => {
    const app = await launchBackupApp(OMAR_SEED);
    const expectedEntries = app.getStoredRows().log_entries;
    const text = createBackupText({
      entries: [{ ...LAYLA_ENTRY, id: 'entry-1', updatedAt: NOW_MS + 1 }],
    });

    const { plan } = await app.previewText(text);
    await app.restoreText(text);

    expect(plan.skippedEntryCount).toBe(1);
    expect(app.getStoredRows().log_entries).toEqual(expectedEntries);
  });

  test('adds no person for the blank profile of a backup', async () => {
    const app = await launchBackupApp(OMAR_SEED);

    await app.restoreText(
      createBackupText({ profiles: [createProfile(LAYLA.id, NOW_MS)], entries: [] }),
    );

    expect(selectProfiles(app.store.getState())).toMatchObject([{ name: 'Omar' }]);
  });

  test('takes newer factors for a person who was named in an earlier restore', async () => {
    const app = await launchBackupApp(OMAR_SEED);
    await app.restoreText(createBackupText({ profiles: [{ ...LAYLA, name: '' }] }), {
      people: [chooseName(LAYLA.id, 'Layla')],
    });

    await app.restoreText(createBackupText({ profiles: [{ ...NEWER_LAYLA, name: '' }] }));

    expect(selectProfiles(app.store.getState())).toContainEqual(NEWER_LAYLA);
  });
});

describe.each([
  { age: 'newer', offsetMs: 1, isReplaced: true },
  { age: 'equally old', offsetMs: 0, isReplaced: false },
  { age: 'older', offsetMs: -1, isReplaced: false },
])('a backup record that is $age (replaces: $isReplaced)', ({ offsetMs, isReplaced }) => {
  test.each<[Exclude<SectionName, 'bookmarks'>, object]>([
    ['profiles', { carbRatio: 15 }],
    ['entries', { insulinUnits: null, insulinKind: null }],
    ['userFoods', { name: 'Renamed' }],
    ['savedMeals', { name: 'Renamed' }],
  ])('in %s', async (sectionName, changes) => {
    const app = await launchWithBackup(VERSION_1_TEXT);
    const [storedRecord] = VERSION_1_BACKUP[sectionName];
    const backupRecord = {
      ...storedRecord,
      ...changes,
      updatedAt: Number(storedRecord?.updatedAt) + offsetMs,
    };

    await app.restoreText(
      JSON.stringify({ ...VERSION_1_BACKUP, entries: [], [sectionName]: [backupRecord] }),
    );

    const records = JSON.parse(await app.createBackup())[sectionName];
    expect(records).toEqual([
      isReplaced ? backupRecord : storedRecord,
      ...VERSION_1_BACKUP[sectionName].slice(1),
    ]);
  });
});

test('adds the entries but not the newer factors with keepsStoredValues', async () => {
  const app = await launchWithBackup(createBackupText({ entries: [] }));
  const people = [{ ...chooseName(LAYLA.id, LAYLA.name), keepsStoredValues: true }];

  await app.restoreText(createBackupText({ profiles: [NEWER_LAYLA] }), { people });

  expect(selectActiveProfile(app.store.getState())).toEqual(LAYLA);
  expect(selectRecentEntries(app.store.getState())).toEqual([LAYLA_ENTRY]);
});

describe('failures', () => {
  test('a failure in the last table rolls back the whole restore', async () => {
    const app = await launchBackupApp();
    const expectedRows = app.getStoredRows();
    app.device.sqlite.exec(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON bookmarks BEGIN SELECT RAISE(ABORT, 'full'); END",
    );

    await expect(app.restoreText(VERSION_1_TEXT)).rejects.toThrow('bookmarks');

    expect(app.getStoredRows()).toEqual(expectedRows);
  });

  test('a failed reload after the commit closes every screen', async () => {
    const app = await launchWithBackup();
    jest.spyOn(app.device.services.keyValueStorage, 'getItem').mockRejectedValue(new Error('I/O'));

    await app.restoreText(createBackupText({ profiles: [NEWER_LAYLA] }));

    expect(selectStartupStatus(app.store.getState())).toBe('failed');
  });

  test('a file over MAX_BACKUP_BYTES is refused unread', async () => {
    const { store } = await launchBackupApp();
    const file = {
      name: 'video.mp4',
      sizeBytes: MAX_BACKUP_BYTES + 1,
      readText: jest.fn(async () => ''),
    };

    await expect(store.dispatch(previewRestore(file, () => {}))).rejects.toMatchObject({
      problem: { kind: 'tooLarge' },
    });
    expect(file.readText).not.toHaveBeenCalled();
  });
});
