import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculateGlucoseStatistics } from './statistics';

const TARGET_RANGE = { targetLowMgdl: 70, targetHighMgdl: 180 };

test('has no mean and no shares without readings', () => {
  expect(calculateGlucoseStatistics([], TARGET_RANGE)).toMatchObject({
    readingCount: 0,
    classPercents: { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 },
    meanMgdl: null,
    standardDeviationMgdl: null,
  });
});

test('has no standard deviation for one reading', () => {
  expect(calculateGlucoseStatistics([110], TARGET_RANGE)).toMatchObject({
    meanMgdl: 110,
    standardDeviationMgdl: null,
  });
});

test('divides the squared deviations by n - 1', () => {
  expect(calculateGlucoseStatistics([100, 120, 140], TARGET_RANGE).standardDeviationMgdl).toBe(20);
});

test('counts LO and HI in their classes', () => {
  expect(calculateGlucoseStatistics(['LO', 60, 70, 180, 181, 'HI'], TARGET_RANGE)).toMatchObject({
    readingCount: 6,
    inRangeCount: 2,
    lowCount: 2,
    classCounts: { veryLow: 1, low: 1, inRange: 2, high: 1, veryHigh: 1 },
  });
});

test('excludes LO and HI from the mean', () => {
  expect(calculateGlucoseStatistics(['LO', 100, 140, 'HI'], TARGET_RANGE).meanMgdl).toBe(120);
});

test('gives the spare percent to the largest remainder', () => {
  const { classPercents } = calculateGlucoseStatistics([60, 100, 110], TARGET_RANGE);

  expect(classPercents).toEqual({ veryLow: 0, low: 33, inRange: 67, high: 0, veryHigh: 0 });
});

test('class percentages always add up to 100', () => {
  const readingsArbitrary = fc.array(fc.integer({ min: 20, max: 300 }), {
    minLength: 1,
    size: 'medium',
  });

  fc.assert(
    fc.property(readingsArbitrary, (readings) => {
      const { classPercents } = calculateGlucoseStatistics(readings, TARGET_RANGE);

      expect(Object.values(classPercents).reduce((sum, percent) => sum + percent)).toBe(100);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
