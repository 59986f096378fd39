import { calculateMean } from './aggregates';
import type { GlucoseReading } from './glucose';
import {
  findLowTreatments,
  getEntryReading,
  hasLowReading,
  type ClinicalEntry,
} from './log-entries';
import { calculateEntryTotals, type EntryTotals } from './log-statistics';
import { MINUTE_MS } from './time';

const MIN_MEDIAN_READING_COUNT = 5;
const RECHECK_WINDOW_MS = 60 * MINUTE_MS;

export type DailyAverage = { mean: number | null; dayCount: number };

export type LowEvent<Entry> = {
  entry: Entry;
  /** The carbs that treated the low; null when none were logged. */
  carbsG: number | null;
  /** The next entry with a reading, when it follows within an hour. */
  recheckEntry: Entry | null;
};

/** A day on which the quantity was not logged is unknown, so it does not count as 0. */
export function calculateDailyAverage(
  dailyTotals: readonly EntryTotals[],
  quantityName: keyof EntryTotals,
): DailyAverage {
  const values = dailyTotals
    .map((totals) => totals[quantityName])
    .filter((value) => value !== null);
  return { mean: calculateMean(values), dayCount: values.length };
}

/**
 * LO and HI rank below and above every number. Returns null for fewer than
 * MIN_MEDIAN_READING_COUNT readings, and when the median is itself LO or HI.
 */
export function calculateMedianMgdl(readings: readonly GlucoseReading[]): number | null {
  if (readings.length < MIN_MEDIAN_READING_COUNT) return null;

  const values = readings
    .filter((reading) => typeof reading === 'number')
    .sort((first, second) => first - second);
  const meterLowCount = readings.filter((reading) => reading === 'LO').length;
  const middleIndex = (readings.length - 1) / 2 - meterLowCount;
  const lower = values[Math.floor(middleIndex)];
  const upper = values[Math.ceil(middleIndex)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/** `entries` must be ordered oldest first. */
export function findLowEvents<Entry extends ClinicalEntry>(
  entries: readonly Entry[],
  targetLowMgdl: number,
): LowEvent<Entry>[] {
  const readingEntries = entries.filter((entry) => getEntryReading(entry) !== null);
  const treatments = findLowTreatments(entries, targetLowMgdl);
  return readingEntries.flatMap((entry, index) => {
    if (!hasLowReading(entry, targetLowMgdl)) return [];
    const nextEntry = readingEntries[index + 1];
    const isRecheck =
      nextEntry !== undefined && nextEntry.takenAt - entry.takenAt <= RECHECK_WINDOW_MS;
    const { carbsG } = calculateEntryTotals(
      treatments.filter(({ lowEntry }) => lowEntry === entry).map(({ carbsEntry }) => carbsEntry),
    );
    return [{ entry, carbsG, recheckEntry: isRecheck ? nextEntry : null }];
  });
}
