import { describe, expect, test } from 'vitest';
import { createClinicalEntry } from '../../../test/support/clinical-entries';
import { calculateDailyAverage, calculateMedianMgdl, findLowEvents } from './report-statistics';

describe('calculateDailyAverage', () => {
  const dailyTotals = [12, null, 15].map((rapidUnits) => ({
    rapidUnits,
    basalUnits: null,
    carbsG: 100,
  }));

  test('leaves out a day on which the quantity was not logged', () => {
    expect(calculateDailyAverage(dailyTotals, 'rapidUnits')).toEqual({ mean: 13.5, dayCount: 2 });
  });

  test('gives no mean for a quantity that was never logged', () => {
    expect(calculateDailyAverage(dailyTotals, 'basalUnits')).toEqual({ mean: null, dayCount: 0 });
  });
});

describe('calculateMedianMgdl', () => {
  test('returns the middle of an odd number of readings', () => {
    expect(calculateMedianMgdl([300, 90, 120, 60, 100])).toBe(100);
  });

  test('averages the middle two of an even number of readings', () => {
    expect(calculateMedianMgdl([300, 90, 120, 60, 100, 140])).toBe(110);
  });

  test('ranks LO below and HI above every number', () => {
    expect(calculateMedianMgdl(['LO', 'HI', 'HI', 'HI', 100, 120, 140])).toBe(140);
  });

  test('returns null when the middle reading is HI', () => {
    expect(calculateMedianMgdl(['HI', 'HI', 'HI', 100, 120])).toBeNull();
  });

  test('returns null for four readings', () => {
    expect(calculateMedianMgdl([90, 100, 110, 120])).toBeNull();
  });
});

describe('findLowEvents', () => {
  const low = createClinicalEntry(100, { glucoseMgdl: 60 });

  test('pairs a low with the next reading, past an entry that has none', () => {
    const recheckEntry = createClinicalEntry(40, { glucoseMgdl: 95 });
    const entries = [low, createClinicalEntry(99, { carbsG: 15 }), recheckEntry];

    expect(findLowEvents(entries, 70)).toMatchObject([{ entry: low, recheckEntry }]);
  });

  test('ignores a reading more than an hour later', () => {
    const entries = [low, createClinicalEntry(39, { glucoseMgdl: 95 })];

    expect(findLowEvents(entries, 70)).toMatchObject([{ entry: low, recheckEntry: null }]);
  });

  test('gives each low the carbs that treated it, in its own entry or just after', () => {
    const entries = [
      createClinicalEntry(100, { glucoseMgdl: 52, carbsG: 10 }),
      createClinicalEntry(98, { carbsG: 5 }),
      createClinicalEntry(83, { glucoseMgdl: 64 }),
      createClinicalEntry(81, { carbsG: 16 }),
      createClinicalEntry(30, { carbsG: 60 }),
    ];

    expect(findLowEvents(entries, 70).map(({ carbsG }) => carbsG)).toEqual([15, 16]);
  });

  test('counts LO as a low', () => {
    expect(findLowEvents([createClinicalEntry(5, { meterLimit: 'LO' })], 70)).toHaveLength(1);
  });
});
