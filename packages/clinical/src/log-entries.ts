import { isLowReading, type GlucoseReading, type MeterLimit } from './glucose';
import { THRESHOLDS } from './limits';
import { MINUTE_MS } from './time';

/** The fields of a log entry that clinical decisions read. Lists of entries may be in any order. */
export type ClinicalEntry = {
  /** Epoch milliseconds. */
  takenAt: number;
  glucoseMgdl: number | null;
  meterLimit: MeterLimit | null;
  carbsG: number | null;
  insulinUnits: number | null;
  insulinKind: 'rapid' | 'basal' | null;
};

export type InsulinDose = { takenAtMs: number; insulinUnits: number };

/** Both are the same entry when the low and its carbs were saved together. */
export type LowTreatment = { lowEntry: ClinicalEntry; carbsEntry: ClinicalEntry };

export function getEntryReading(
  entry: Pick<ClinicalEntry, 'glucoseMgdl' | 'meterLimit'>,
): GlucoseReading | null {
  return entry.meterLimit ?? entry.glucoseMgdl;
}

export function getRapidDoses(entries: readonly ClinicalEntry[]): InsulinDose[] {
  const doses: InsulinDose[] = [];
  for (const { takenAt, insulinKind, insulinUnits } of entries) {
    if (insulinKind === 'rapid' && insulinUnits !== null) {
      doses.push({ takenAtMs: takenAt, insulinUnits });
    }
  }
  return doses;
}

export function findLastRapidDose(entries: readonly ClinicalEntry[]): InsulinDose | null {
  const doses = getRapidDoses(entries).sort((first, second) => second.takenAtMs - first.takenAtMs);
  return doses[0] ?? null;
}

/** Returns the greatest takenAt among the entries that satisfy predicate. */
export function findLastTakenAt(
  entries: readonly ClinicalEntry[],
  predicate: (entry: ClinicalEntry) => boolean,
): number | null {
  let lastTakenAt: number | null = null;
  for (const entry of entries) {
    if (predicate(entry)) lastTakenAt = Math.max(entry.takenAt, lastTakenAt ?? -Infinity);
  }
  return lastTakenAt;
}

export function hasCarbs(entry: ClinicalEntry): boolean {
  return entry.carbsG !== null && entry.carbsG > 0;
}

export function hasLowReading(entry: ClinicalEntry, targetLowMgdl: number): boolean {
  const reading = getEntryReading(entry);
  return reading !== null && isLowReading(reading, targetLowMgdl);
}

/**
 * Returns the carbs that treated a low: those in the low's own entry, and those logged without a
 * rapid dose while that low was still the current reading.
 */
export function findLowTreatments(
  entries: readonly ClinicalEntry[],
  targetLowMgdl: number,
): LowTreatment[] {
  const treatments: LowTreatment[] = [];
  let lowEntry: ClinicalEntry | null = null;
  for (const entry of [...entries].sort((first, second) => first.takenAt - second.takenAt)) {
    if (getEntryReading(entry) !== null) {
      lowEntry = hasLowReading(entry, targetLowMgdl) ? entry : null;
    }
    if (lowEntry === null || !hasCarbs(entry)) continue;

    const isCurrent =
      entry.takenAt - lowEntry.takenAt <= THRESHOLDS.glucoseExpiryMinutes * MINUTE_MS;
    if (entry === lowEntry || (isCurrent && entry.insulinKind !== 'rapid')) {
      treatments.push({ lowEntry, carbsEntry: entry });
    }
  }
  return treatments;
}
