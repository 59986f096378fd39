import { isLowReading, type GlucoseReading, type MeterLimit } from './glucose';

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

export function isLowTreatment(entry: ClinicalEntry, targetLowMgdl: number): boolean {
  return hasCarbs(entry) && hasLowReading(entry, targetLowMgdl);
}
