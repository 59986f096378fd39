import { describe, expect, test } from '@jest/globals';
import { GLUCOSE_UNITS, MINUTE_MS, type GlucoseUnit } from '@miqdar/clinical';
import { NOW_MS } from '../../../../../../test/support/fixtures';
import type { EntryFields } from '../../../data/log/thunks';
import { translators } from '../../../i18n';
import { createEntrySchema, EMPTY_VALUES, getEntryValues, type EntryValues } from './entry-schema';

type ParseResult = ReturnType<ReturnType<typeof createEntrySchema>['safeParse']>;

const STORED_ENTRY: EntryFields = {
  takenAt: NOW_MS - 12_345,
  glucoseMgdl: 100.4,
  meterLimit: null,
  carbsG: 44.237,
  insulinUnits: 2.125,
  insulinKind: 'rapid',
  context: 'preMeal',
  note: 'Lunch',
};

function parseChanges(
  changes: Partial<EntryValues>,
  unit: GlucoseUnit = 'mgdl',
  entry: EntryFields | null = null,
): ParseResult {
  const schema = createEntrySchema({ entry, unit, t: translators.en.t, getNowMs: () => NOW_MS });
  return schema.safeParse({ ...(entry ? getEntryValues(entry, unit) : EMPTY_VALUES), ...changes });
}

describe('a new entry', () => {
  test.each<[Partial<EntryValues>, Partial<EntryFields>]>([
    [{ glucose: '١١٠' }, { glucoseMgdl: 110, carbsG: null, insulinUnits: null }],
    [{ meterLimit: 'LO' }, { meterLimit: 'LO', glucoseMgdl: null }],
    [{ carbs: '٧٫٥' }, { carbsG: 7.5 }],
    [{ carbs: '30', insulinKind: 'rapid' }, { insulinKind: null }],
    [{ insulin: '100', insulinKind: 'rapid' }, { insulinUnits: 100 }],
    [{ insulin: '200', insulinKind: 'basal' }, { insulinUnits: 200 }],
    [{ carbs: '30', takenAt: NOW_MS + 5 * MINUTE_MS }, { takenAt: NOW_MS + 5 * MINUTE_MS }],
  ])('accepts %j', (changes, expectedFields) => {
    expect(parseChanges(changes).data).toMatchObject(expectedFields);
  });

  test.each<[Partial<EntryValues>, keyof EntryValues]>([
    [{ glucose: ' ' }, 'glucose'],
    [{ glucose: '19' }, 'glucose'],
    [{ glucose: '601', carbs: '30' }, 'glucose'],
    [{ carbs: '1,200' }, 'carbs'],
    [{ carbs: '501' }, 'carbs'],
    [{ insulin: '2' }, 'insulinKind'],
    [{ insulin: '0', insulinKind: 'rapid' }, 'insulin'],
    [{ insulin: '101', insulinKind: 'rapid' }, 'insulin'],
    [{ insulin: '201', insulinKind: 'basal' }, 'insulin'],
    [{ carbs: '30', takenAt: NOW_MS + 5 * MINUTE_MS + 1 }, 'takenAt'],
  ])('refuses %j at %s', (changes, expectedName) => {
    expect(parseChanges(changes).error?.issues).toMatchObject([{ path: [expectedName] }]);
  });

  test('limits a note to 200 characters', () => {
    expect(parseChanges({ carbs: '30', note: 'a'.repeat(200) }).success).toBe(true);
    expect(parseChanges({ carbs: '30', note: 'a'.repeat(201) }).success).toBe(false);
  });
});

describe('an edited entry', () => {
  test.each([...GLUCOSE_UNITS])('keeps every unedited field in %s', (unit) => {
    const result = parseChanges({ note: 'Dinner' }, unit, STORED_ENTRY);

    expect(result.data).toEqual({ ...STORED_ENTRY, note: 'Dinner' });
  });

  test('stores an edited mmol/L reading unrounded in mg/dL', () => {
    const result = parseChanges({ glucose: '6.25' }, 'mmol', STORED_ENTRY);

    expect(result.data).toEqual({ ...STORED_ENTRY, glucoseMgdl: 112.5 });
  });
});
