import { calculateMean, calculateSum } from './aggregates';
import type { GlucoseReading } from './glucose';
import { getEntryReading, type ClinicalEntry } from './log-entries';
import { roundToDecimals } from './rounding';

export type ContextAverage<Context> = {
  context: Context;
  /** Includes LO and HI. */
  readingCount: number;
  /** Excludes LO and HI. */
  meanMgdl: number | null;
};

/** A total is null when no entry has that quantity. Rapid and basal insulin are never added. */
export type EntryTotals = {
  carbsG: number | null;
  rapidUnits: number | null;
  basalUnits: number | null;
};

export function getEntryReadings(entries: readonly ClinicalEntry[]): GlucoseReading[] {
  return entries.map(getEntryReading).filter((reading) => reading !== null);
}

/** Returns one average for each of `contexts`, in that order. */
export function calculateContextAverages<Context>(
  entries: readonly (ClinicalEntry & { context: Context })[],
  contexts: readonly Context[],
): ContextAverage<Context>[] {
  return contexts.map((context) => {
    const readings = getEntryReadings(entries.filter((entry) => entry.context === context));
    const valuesMgdl = readings.filter((reading) => typeof reading === 'number');
    return {
      context,
      readingCount: readings.length,
      meanMgdl: calculateMean(valuesMgdl),
    };
  });
}

export function calculateEntryTotals(entries: readonly ClinicalEntry[]): EntryTotals {
  const getUnits = (insulinKind: ClinicalEntry['insulinKind']): (number | null)[] =>
    entries.filter((entry) => entry.insulinKind === insulinKind).map((entry) => entry.insulinUnits);
  return {
    carbsG: calculateTotal(entries.map((entry) => entry.carbsG)),
    rapidUnits: calculateTotal(getUnits('rapid')),
    basalUnits: calculateTotal(getUnits('basal')),
  };
}

/** Typed values have up to two decimals, so rounding removes only floating-point error. */
function calculateTotal(values: readonly (number | null)[]): number | null {
  const loggedValues = values.filter((value) => value !== null);
  return loggedValues.length > 0 ? roundToDecimals(calculateSum(loggedValues), 2) : null;
}
