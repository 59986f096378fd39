import { describe, expect, test } from 'vitest';

import {
  createClinicalEntry,
  createRapidDoseEntry,
  NOW_MS,
} from '../../../test/support/clinical-entries';
import { getConfirmationReasons, type ConfirmationInput } from './confirmations';
import { MINUTES_PER_DAY } from './time';
import { convertToMgdl } from './units';

function getReasonKinds(overrides: Partial<ConfirmationInput>): string[] {
  const reasons = getConfirmationReasons({
    totalUnits: 4,
    correctionUnits: 1,
    carbsG: 60,
    glucoseMgdl: 192,
    glucoseUnit: 'mgdl',
    targetLowMgdl: 70,
    tdd: 25,
    carbRatio: 20,
    entries: [],
    nowMs: NOW_MS,
    ...overrides,
  });
  return reasons.map((reason) => reason.kind);
}

test('an ordinary dose needs no confirmation', () => {
  expect(getReasonKinds({})).toEqual([]);
});

test('every reason that applies is listed', () => {
  const entries = [createRapidDoseEntry(20, 3), createClinicalEntry(90, { glucoseMgdl: 60 })];

  expect(
    getReasonKinds({ totalUnits: 31, carbsG: 450, glucoseMgdl: 504, glucoseUnit: 'mmol', entries }),
  ).toEqual([
    'largeDose',
    'largeShareOfTdd',
    'largeMeal',
    'highMmolGlucose',
    'recentRapidDose',
    'correctionAfterLow',
  ]);
});

describe('total above 30 units', () => {
  test.each([
    [29.5, []],
    [30, []],
    [30.5, ['largeDose']],
  ])('%s units gives %j', (totalUnits, expected) => {
    expect(getReasonKinds({ totalUnits, tdd: 100 })).toEqual(expected);
  });
});

describe('total above 40% of the daily dose', () => {
  test.each([
    [9.5, []],
    [10, []],
    [10.5, ['largeShareOfTdd']],
  ])('%s units of a tdd of 25 gives %j', (totalUnits, expected) => {
    expect(getReasonKinds({ totalUnits })).toEqual(expected);
  });

  test.each([
    [4, []],
    [4.5, ['largeShareOfTdd']],
  ])('%s units with no tdd and a carbRatio of 50 gives %j', (totalUnits, expected) => {
    expect(getReasonKinds({ totalUnits, tdd: null, carbRatio: 50 })).toEqual(expected);
  });

  test('does not apply without tdd and carbRatio', () => {
    expect(getReasonKinds({ totalUnits: 20, tdd: null, carbRatio: null })).toEqual([]);
  });

  test.each([
    ['as large and 14 days old', createRapidDoseEntry(14 * MINUTES_PER_DAY, 11), []],
    ['older', createRapidDoseEntry(14 * MINUTES_PER_DAY + 1, 11), ['largeShareOfTdd']],
    ['smaller', createRapidDoseEntry(900, 10.5), ['largeShareOfTdd']],
    [
      'basal',
      createClinicalEntry(900, { insulinUnits: 12, insulinKind: 'basal' }),
      ['largeShareOfTdd'],
    ],
  ])('when the third earlier dose is %s', (_description, thirdEntry, expected) => {
    const entries = [createRapidDoseEntry(400, 11), createRapidDoseEntry(800, 12), thirdEntry];

    expect(getReasonKinds({ totalUnits: 11, entries })).toEqual(expected);
  });
});

describe('carbs above 150 g', () => {
  test.each([
    [149, []],
    [150, []],
    [150.01, ['largeMeal']],
  ])('%s g gives %j', (carbsG, expected) => {
    expect(getReasonKinds({ carbsG })).toEqual(expected);
  });
});

describe('glucose typed as 20 mmol/L or more', () => {
  test.each([
    [19.9, []],
    [20, ['highMmolGlucose']],
    [28, ['highMmolGlucose']],
  ])('%s mmol/L gives %j', (glucoseMmol, expected) => {
    const glucoseMgdl = convertToMgdl(glucoseMmol, 'mmol');

    expect(getReasonKinds({ glucoseMgdl, glucoseUnit: 'mmol' })).toEqual(expected);
  });

  test('does not apply to glucose typed in mg/dL', () => {
    expect(getReasonKinds({ glucoseMgdl: 504 })).toEqual([]);
  });
});

describe('carbs within 60 minutes after a rapid dose', () => {
  test.each([
    [-3, ['recentRapidDose']],
    [59, ['recentRapidDose']],
    [60, ['recentRapidDose']],
    [61, []],
  ])('a dose %s minutes ago gives %j', (minutesAgo, expected) => {
    const entries = [createRapidDoseEntry(500, 2), createRapidDoseEntry(minutesAgo, 2)];

    expect(getReasonKinds({ entries })).toEqual(expected);
  });

  test('does not apply without carbs', () => {
    expect(getReasonKinds({ carbsG: 0, entries: [createRapidDoseEntry(10, 2)] })).toEqual([]);
  });

  test('does not apply after a basal dose', () => {
    const entries = [createClinicalEntry(10, { insulinUnits: 12, insulinKind: 'basal' })];

    expect(getReasonKinds({ entries })).toEqual([]);
  });
});

describe('correction within 2 hours after a low', () => {
  test.each([
    [119, ['correctionAfterLow']],
    [120, ['correctionAfterLow']],
    [121, []],
  ])('a low %s minutes ago gives %j', (minutesAgo, expected) => {
    const entries = [createClinicalEntry(minutesAgo, { glucoseMgdl: 69 })];

    expect(getReasonKinds({ entries })).toEqual(expected);
  });

  test('counts LO as a low', () => {
    const entries = [createClinicalEntry(30, { meterLimit: 'LO' })];

    expect(getReasonKinds({ entries })).toEqual(['correctionAfterLow']);
  });

  test('does not apply after a reading on targetLow', () => {
    expect(getReasonKinds({ entries: [createClinicalEntry(30, { glucoseMgdl: 70 })] })).toEqual([]);
  });

  test('does not apply without a correction', () => {
    const entries = [createClinicalEntry(30, { glucoseMgdl: 60 })];

    expect(getReasonKinds({ correctionUnits: 0, entries })).toEqual([]);
  });
});
