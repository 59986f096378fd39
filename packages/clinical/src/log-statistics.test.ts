import { describe, expect, test } from 'vitest';

import { createClinicalEntry, createRapidDoseEntry } from '../../../test/support/clinical-entries';
import { calculateContextAverages, calculateEntryTotals } from './log-statistics';

describe('calculateContextAverages', () => {
  const entries = [
    { ...createClinicalEntry(0, { glucoseMgdl: 100 }), context: 'fasting' },
    { ...createClinicalEntry(0, { glucoseMgdl: 141 }), context: 'fasting' },
    { ...createClinicalEntry(0, { carbsG: 30 }), context: 'fasting' },
    { ...createClinicalEntry(0, { meterLimit: 'HI' }), context: 'bedtime' },
  ];

  test('averages the readings of a context', () => {
    expect(calculateContextAverages(entries, ['fasting'])).toEqual([
      { context: 'fasting', readingCount: 2, meanMgdl: 120.5 },
    ]);
  });

  test('counts HI and leaves it out of meanMgdl', () => {
    expect(calculateContextAverages(entries, ['bedtime'])).toEqual([
      { context: 'bedtime', readingCount: 1, meanMgdl: null },
    ]);
  });
});

describe('calculateEntryTotals', () => {
  test('keeps rapid and basal insulin apart', () => {
    const basalEntry = createClinicalEntry(0, { insulinUnits: 11, insulinKind: 'basal' });

    const totals = calculateEntryTotals([createRapidDoseEntry(0, 2), basalEntry]);

    expect(totals).toMatchObject({ rapidUnits: 2, basalUnits: 11 });
  });

  test('removes floating-point error', () => {
    const entries = [createRapidDoseEntry(0, 0.1), createRapidDoseEntry(0, 0.2)];

    expect(calculateEntryTotals(entries).rapidUnits).toBe(0.3);
  });

  test('distinguishes a logged 0 from a missing quantity', () => {
    const totals = calculateEntryTotals([createClinicalEntry(0, { carbsG: 0 })]);

    expect(totals).toEqual({ carbsG: 0, rapidUnits: null, basalUnits: null });
  });
});
