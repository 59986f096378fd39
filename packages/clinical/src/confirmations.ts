import { CARB_RATIO_CONSTANT } from './factors';
import { THRESHOLDS } from './limits';
import {
  findLastRapidDose,
  findLastTakenAt,
  getRapidDoses,
  hasLowReading,
  type ClinicalEntry,
  type InsulinDose,
} from './log-entries';
import { isAbove } from './rounding';
import { DAY_MS, MINUTE_MS } from './time';
import { convertToMgdl, type GlucoseUnit } from './units';

export type DoseSizeReason = { kind: 'largeDose' } | { kind: 'largeShareOfTdd'; tdd: number };

export type ConfirmationReason =
  | DoseSizeReason
  | { kind: 'largeMeal'; carbsG: number }
  | { kind: 'highMmolGlucose'; glucoseMgdl: number }
  | { kind: 'recentRapidDose'; dose: InsulinDose }
  | { kind: 'correctionAfterLow'; lowTakenAtMs: number };

export type DoseSizeInput = {
  totalUnits: number;
  tdd: number | null;
  carbRatio: number | null;
  /** One person's entries of at least the last 14 days, without the entry being edited. */
  entries: readonly ClinicalEntry[];
  nowMs: number;
};

export type ConfirmationInput = DoseSizeInput & {
  correctionUnits: number;
  carbsG: number;
  glucoseMgdl: number;
  glucoseUnit: GlucoseUnit;
  targetLowMgdl: number;
};

/** Returns every reason to withhold a calculated total until the user confirms it. */
export function getConfirmationReasons(input: ConfirmationInput): ConfirmationReason[] {
  const { correctionUnits, carbsG, glucoseMgdl, glucoseUnit, targetLowMgdl, entries, nowMs } =
    input;
  const reasons: ConfirmationReason[] = getDoseSizeReasons(input);

  if (carbsG > THRESHOLDS.largeMealG) reasons.push({ kind: 'largeMeal', carbsG });

  if (glucoseUnit === 'mmol' && glucoseMgdl >= convertToMgdl(THRESHOLDS.highGlucoseMmol, 'mmol')) {
    reasons.push({ kind: 'highMmolGlucose', glucoseMgdl });
  }

  const dose = findLastRapidDose(entries);
  const recentDoseStartMs = nowMs - THRESHOLDS.recentDoseMinutes * MINUTE_MS;
  if (carbsG > 0 && dose !== null && dose.takenAtMs >= recentDoseStartMs) {
    reasons.push({ kind: 'recentRapidDose', dose });
  }

  const lowTakenAtMs = findLastTakenAt(entries, (entry) => hasLowReading(entry, targetLowMgdl));
  const recentLowStartMs = nowMs - THRESHOLDS.recentLowMinutes * MINUTE_MS;
  if (correctionUnits > 0 && lowTakenAtMs !== null && lowTakenAtMs >= recentLowStartMs) {
    reasons.push({ kind: 'correctionAfterLow', lowTakenAtMs });
  }

  return reasons;
}

/** Returns the reasons that depend only on the size of a rapid dose, as the entry form needs. */
export function getDoseSizeReasons(input: DoseSizeInput): DoseSizeReason[] {
  const { totalUnits, carbRatio } = input;
  const reasons: DoseSizeReason[] = [];

  if (totalUnits > THRESHOLDS.largeDoseUnits) reasons.push({ kind: 'largeDose' });

  const tdd = input.tdd ?? (carbRatio === null ? null : CARB_RATIO_CONSTANT / carbRatio);
  if (
    tdd !== null &&
    isAbove((100 * totalUnits) / tdd, THRESHOLDS.dailyDosePercent) &&
    !isUsualDose(input)
  ) {
    reasons.push({ kind: 'largeShareOfTdd', tdd });
  }

  return reasons;
}

function isUsualDose({ totalUnits, entries, nowMs }: DoseSizeInput): boolean {
  const historyStartMs = nowMs - THRESHOLDS.doseHistoryDays * DAY_MS;
  const comparableDoses = getRapidDoses(entries).filter(
    (dose) => dose.takenAtMs >= historyStartMs && dose.insulinUnits >= totalUnits,
  );
  return comparableDoses.length >= THRESHOLDS.usualDoseCount;
}
