import { calculateMean, calculateSampleStandardDeviation } from './aggregates';
import {
  classifyGlucose,
  GLUCOSE_CLASSES,
  type GlucoseClass,
  type GlucoseReading,
  type TargetRange,
} from './glucose';

export type GlucoseStatistics = {
  readingCount: number;
  inRangeCount: number;
  /** Readings classed as low or veryLow. */
  lowCount: number;
  classCounts: Record<GlucoseClass, number>;
  /** Whole percentages that add up to 100; all 0 without readings. */
  classPercents: Record<GlucoseClass, number>;
  /** Excludes LO and HI. */
  meanMgdl: number | null;
  /** Sample standard deviation (n - 1). Excludes LO and HI. */
  standardDeviationMgdl: number | null;
};

export function calculateGlucoseStatistics(
  readings: readonly GlucoseReading[],
  targetRange: TargetRange,
): GlucoseStatistics {
  const classCounts = createClassRecord();
  for (const reading of readings) classCounts[classifyGlucose(reading, targetRange)] += 1;

  const values = readings.filter((reading) => typeof reading === 'number');

  return {
    readingCount: readings.length,
    inRangeCount: classCounts.inRange,
    lowCount: classCounts.veryLow + classCounts.low,
    classCounts,
    classPercents: calculateClassPercents(classCounts, readings.length),
    meanMgdl: calculateMean(values),
    standardDeviationMgdl: calculateSampleStandardDeviation(values),
  };
}

/** Uses the largest remainder method, since rounding each share alone can total 99 or 101. */
function calculateClassPercents(
  classCounts: Record<GlucoseClass, number>,
  readingCount: number,
): Record<GlucoseClass, number> {
  const percents = createClassRecord();
  if (readingCount === 0) return percents;

  const remainders = createClassRecord();
  let unassignedPercent = 100;
  for (const glucoseClass of GLUCOSE_CLASSES) {
    percents[glucoseClass] = Math.floor((100 * classCounts[glucoseClass]) / readingCount);
    remainders[glucoseClass] = (100 * classCounts[glucoseClass]) % readingCount;
    unassignedPercent -= percents[glucoseClass];
  }

  const classesByRemainder = [...GLUCOSE_CLASSES].sort(
    (first, second) => remainders[second] - remainders[first],
  );
  for (const glucoseClass of classesByRemainder.slice(0, unassignedPercent)) {
    percents[glucoseClass] += 1;
  }
  return percents;
}

function createClassRecord(): Record<GlucoseClass, number> {
  return { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };
}
