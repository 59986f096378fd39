import { describe, expect, test } from '@jest/globals';
import {
  createBackupText,
  createEntries,
  LAYLA,
  LAYLA_ENTRY,
  VERSION_1_BACKUP,
  VERSION_1_TEXT,
} from '../../../../../test/support/backup/sample-backup';
import type { Backup } from './backup-format';
import { parseBackup } from './backup-text';

const PERIOD = {
  id: 'night',
  name: 'Night',
  startMinute: 1320,
  endMinute: 360,
  carbRatio: 25,
  isf: 90,
};

function parseText(text: string): Promise<Backup> {
  return parseBackup(text, () => {});
}

describe('parseBackup accepts', () => {
  test.each([
    ['a byte-order mark', `\uFEFF${VERSION_1_TEXT}`],
    ['CRLF line endings', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
    ['an unknown key', JSON.stringify({ comment: 'Old phone', ...VERSION_1_BACKUP })],
  ])('%s', async (_description, text) => {
    expect(await parseText(text)).toEqual(VERSION_1_BACKUP);
  });

  test('targetLow typed as 3.9 mmol/L', async () => {
    const profiles = [{ ...LAYLA, targetLow: 70.2 }];

    expect(await parseText(createBackupText({ profiles }))).toMatchObject({ profiles });
  });

  test('glucoseMgdl typed as 1.1 mmol/L', async () => {
    const entries = [{ ...LAYLA_ENTRY, glucoseMgdl: 19.8 }];

    expect(await parseText(createBackupText({ entries }))).toMatchObject({ entries });
  });
});

describe('parseBackup refuses', () => {
  test('a file cut at any length as truncated', async () => {
    const text = createBackupText();

    for (let length = 0; length < text.length; length += 1) {
      await expect(parseText(text.slice(0, length))).rejects.toMatchObject({
        problem: { kind: 'truncated' },
      });
    }
  });

  test.each([
    '%PDF-1.7',
    'Date,Glucose\n2027-01-10,110',
    'null',
    '[]',
    '{"version":2,"entries":[]}',
  ])('%j as foreign', async (text) => {
    await expect(parseText(text)).rejects.toMatchObject({ problem: { kind: 'foreign' } });
  });

  test('a newer version, whatever its structure', async () => {
    await expect(parseText('{"format":"miqdar-backup","version":2}')).rejects.toMatchObject({
      problem: { kind: 'newerVersion' },
    });
  });

  test.each([
    { version: 0 },
    { createdAt: 1e20 },
    { createdAt: VERSION_1_BACKUP.createdAt / 1000 },
    { entries: null },
    { profiles: [] },
    { settings: { unitPref: 'mgdl', exchangeGrams: 21, activeProfileId: LAYLA.id } },
    { settings: { unitPref: 'mgdl', exchangeGrams: 15, activeProfileId: 'unknown' } },
  ])('the structure %j', async (overrides) => {
    await expect(parseText(createBackupText(overrides))).rejects.toMatchObject({
      problem: { kind: 'invalidStructure' },
    });
  });

  test.each<[string, unknown]>([
    ['name', 'x'.repeat(31)],
    ['tdd', 301],
    ['carbRatio', 0],
    ['carbRatio', '20'],
    ['carbRatio', undefined],
    ['isf', 4],
    ['raiseFactor', 51],
    ['targetLow', 69],
    ['targetDefault', 6.7],
    ['targetDefault', 190],
    ['targetHigh', 251],
    ['doseIncrementUnits', 2],
    ['insulinDurationMinutes', 5],
    ['doctorLowCarbsG', 1],
    ['ratioPeriods', [{ ...PERIOD, carbRatio: 0.5 }]],
    ['ratioPeriods', [PERIOD, { ...PERIOD, id: 'dawn', startMinute: 300, endMinute: 420 }]],
    ['ratioPeriods', [PERIOD, PERIOD]],
    ['emergencyContacts', [{ name: 'Mona', phone: 'unknown' }]],
  ])('a profile whose %s is %j', async (fieldName, value) => {
    const text = createBackupText({ profiles: [{ ...LAYLA, [fieldName]: value }] });

    await expect(parseText(text)).rejects.toMatchObject({
      problem: { sectionName: 'profiles', fieldName },
    });
  });

  test.each<[object, string]>([
    [{ glucoseMgdl: 601 }, 'glucoseMgdl'],
    [{ glucoseMgdl: 5.5 }, 'glucoseMgdl'],
    [{ meterLimit: 'HI' }, 'glucoseMgdl'],
    [{ carbsG: -1 }, 'carbsG'],
    [{ insulinUnits: 0 }, 'insulinUnits'],
    [{ insulinUnits: 101 }, 'insulinUnits'],
    [{ insulinUnits: 201, insulinKind: 'basal' }, 'insulinUnits'],
    [{ insulinUnits: null }, 'insulinUnits'],
    [{ insulinKind: null }, 'insulinUnits'],
    [{ insulinKind: 'mixed' }, 'insulinKind'],
    [{ context: 'lunch' }, 'context'],
    [{ note: 'x'.repeat(201) }, 'note'],
    [{ takenAt: '2027-01-10' }, 'takenAt'],
    [{ profileId: 'unknown' }, 'profileId'],
    [{ glucoseMgdl: null, carbsG: null, insulinUnits: null, insulinKind: null }, ''],
  ])('an entry with %j', async (fields, fieldName) => {
    const text = createBackupText({ entries: [{ ...LAYLA_ENTRY, ...fields }] });

    await expect(parseText(text)).rejects.toMatchObject({
      problem: { sectionName: 'entries', fieldName },
    });
  });

  test('a repeated id', async () => {
    const text = createBackupText({ entries: [LAYLA_ENTRY, LAYLA_ENTRY] });

    await expect(parseText(text)).rejects.toMatchObject({
      problem: { recordIndex: 1, fieldName: 'id' },
    });
  });

  test('a user food with more carbs than weight', async () => {
    const definition = { kind: 'label', label: { basis: 'perServing', carbsG: 200, servingG: 40 } };
    const text = createBackupText({
      userFoods: [{ ...VERSION_1_BACKUP.userFoods[0], definition }],
    });

    await expect(parseText(text)).rejects.toMatchObject({ problem: { sectionName: 'userFoods' } });
  });

  test('an invalid entry in a later progress step by its index in the file', async () => {
    const text = createBackupText({ entries: [...createEntries(2500), null] });

    await expect(parseText(text)).rejects.toMatchObject({ problem: { recordIndex: 2500 } });
  });
});
