import { THRESHOLDS } from './limits';
import { findLowTreatments, getEntryReading, type ClinicalEntry } from './log-entries';
import { MINUTE_MS } from './time';

export type RecheckState =
  | { kind: 'none' }
  | { kind: 'waiting'; treatedAtMs: number; dueAtMs: number; remainingMs: number }
  | { kind: 'due'; treatedAtMs: number; dueAtMs: number };

/** A recheck is pending from the last logged low treatment until any later reading is logged. */
export function getRecheckState(input: {
  entries: readonly ClinicalEntry[];
  nowMs: number;
  targetLowMgdl: number;
}): RecheckState {
  const { entries, nowMs, targetLowMgdl } = input;
  const treatedAtMs = findLowTreatments(entries, targetLowMgdl).at(-1)?.carbsEntry.takenAt;
  if (treatedAtMs === undefined) return { kind: 'none' };
  if (entries.some((entry) => entry.takenAt > treatedAtMs && getEntryReading(entry) !== null)) {
    return { kind: 'none' };
  }

  const dueAtMs = treatedAtMs + THRESHOLDS.recheckMinutes * MINUTE_MS;
  if (nowMs >= dueAtMs) return { kind: 'due', treatedAtMs, dueAtMs };
  return { kind: 'waiting', treatedAtMs, dueAtMs, remainingMs: dueAtMs - nowMs };
}
