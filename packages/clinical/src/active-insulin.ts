import { THRESHOLDS } from './limits';
import {
  findLowTreatments,
  getRapidDoses,
  hasCarbs,
  type ClinicalEntry,
  type InsulinDose,
} from './log-entries';
import { roundToDecimals } from './rounding';
import { MINUTE_MS } from './time';
import { isValidStoredValue } from './validation';

export type DefaultActiveInsulin = {
  /** The value for the active insulin field. */
  defaultUnits: number;
  /** All rapid insulin that is still active. */
  fullUnits: number;
};

/** Sums the remaining part of each rapid dose. A dose dated after nowMs counts in full. */
export function calculateActiveInsulin(input: {
  doses: readonly InsulinDose[];
  nowMs: number;
  durationMinutes: number;
}): number {
  const { doses, nowMs, durationMinutes } = input;
  if (!isValidStoredValue('insulinDurationHours', durationMinutes / 60)) {
    throw new RangeError(
      `durationMinutes must be between 180 and 360, received ${durationMinutes}`,
    );
  }

  let activeUnits = 0;
  for (const { takenAtMs, insulinUnits } of doses) {
    const elapsedMinutes = (nowMs - takenAtMs) / MINUTE_MS;
    activeUnits += insulinUnits * calculateRemainingFraction(elapsedMinutes, durationMinutes);
  }
  return activeUnits;
}

/**
 * Doses that covered food count only up to correctionUnits, so that they leave no new food
 * uncovered. Every other rapid dose counts in full.
 */
export function calculateDefaultActiveInsulin(input: {
  entries: readonly ClinicalEntry[];
  nowMs: number;
  durationMinutes: number;
  correctionUnits: number;
  targetLowMgdl: number;
}): DefaultActiveInsulin {
  const { nowMs, durationMinutes, correctionUnits, targetLowMgdl } = input;
  const mealWindowMs = THRESHOLDS.mealDoseWindowMinutes * MINUTE_MS;
  const startMs = nowMs - durationMinutes * MINUTE_MS - mealWindowMs;
  const entries = input.entries.filter((entry) => entry.takenAt >= startMs);
  // Carbs taken for a low get no insulin, so they do not turn a nearby dose into a meal dose.
  const treatments = findLowTreatments(input.entries, targetLowMgdl).map(
    ({ carbsEntry }) => carbsEntry,
  );
  const meals = entries.filter(
    (entry) => hasCarbs(entry) && (entry.insulinKind === 'rapid' || !treatments.includes(entry)),
  );

  let mealDoseUnits = 0;
  let otherDoseUnits = 0;
  for (const dose of getRapidDoses(entries)) {
    const activeUnits = calculateActiveInsulin({ doses: [dose], nowMs, durationMinutes });
    // A remainder displayed as 0 would lower the total by a whole increment for no visible reason.
    if (roundToDecimals(activeUnits, 2) === 0) continue;
    if (meals.some((meal) => Math.abs(meal.takenAt - dose.takenAtMs) <= mealWindowMs)) {
      mealDoseUnits += activeUnits;
    } else {
      otherDoseUnits += activeUnits;
    }
  }

  return {
    defaultUnits: otherDoseUnits + Math.min(mealDoseUnits, correctionUnits),
    fullUnits: otherDoseUnits + mealDoseUnits,
  };
}

/** The exponential insulin model; t, tau, a and s are the symbols of docs/dose-rules.md. */
function calculateRemainingFraction(t: number, duration: number): number {
  if (t <= 0) return 1;
  if (t >= duration) return 0;

  const peak = THRESHOLDS.insulinPeakMinutes;
  const tau = (peak * (1 - peak / duration)) / (1 - (2 * peak) / duration);
  const a = (2 * tau) / duration;
  const s = 1 / (1 - a + (1 + a) * Math.exp(-duration / tau));
  const decay = Math.exp(-t / tau);
  // The published form divides by 1 - a, which is 0 at a duration of about 256 minutes.
  const absorbed =
    s * ((t ** 2 / (tau * duration)) * decay + (1 - a) * (1 - (t / tau + 1) * decay));
  return Math.min(1, Math.max(0, 1 - absorbed));
}
