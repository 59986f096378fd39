import { isLowReading, type GlucoseReading } from './glucose';
import { LIMITS, THRESHOLDS } from './limits';
import { roundUpToMultiple } from './rounding';
import { isValidStoredValue, isValidTarget } from './validation';

const JUICE_ML_PER_CARB_G = 10;
const SUGAR_G_PER_TEASPOON = 4.2;

export type LowTreatmentInput = {
  glucoseMgdl: number;
  targetMgdl: number;
  targetLowMgdl: number;
  raiseFactor: number | null;
};

export type LowTreatmentResult =
  | { kind: 'treatment'; carbsG: number }
  | { kind: 'notLow' }
  | { kind: 'invalidInput'; fieldName: keyof LowTreatmentInput };

export type HouseholdEquivalents = { juiceMl: number; sugarTeaspoons: number };

export type LowTreatmentPlan = {
  /** The amount to give now: the doctor's amount, 15 g for a large result, or the result. */
  carbsG: number;
  calculatedCarbsG: number;
  isDoctorAmount: boolean;
  /** calculatedCarbsG is above 30 g, which suggests wrong factors. */
  isLargeResult: boolean;
  /** calculatedCarbsG is the 15 g minimum because the formula gave less or had no raise factor. */
  isMinimumApplied: boolean;
  glucoseMgdl: number;
  targetMgdl: number;
  raiseFactor: number | null;
};

export function calculateLowTreatment(input: LowTreatmentInput): LowTreatmentResult {
  const { glucoseMgdl, targetMgdl, targetLowMgdl, raiseFactor } = input;

  if (!isValidStoredValue('glucose', glucoseMgdl)) return rejectField('glucoseMgdl');
  if (!isValidStoredValue('targetLow', targetLowMgdl)) return rejectField('targetLowMgdl');
  if (!isLowReading(glucoseMgdl, targetLowMgdl)) return { kind: 'notLow' };
  if (raiseFactor === null) return { kind: 'treatment', carbsG: THRESHOLDS.minLowTreatmentG };
  if (!isValidTarget(targetMgdl, targetLowMgdl)) return rejectField('targetMgdl');
  // LIMITS.raiseFactor binds only a typed value; isf / carbRatio may lie outside it.
  if (!Number.isFinite(raiseFactor) || raiseFactor <= 0) return rejectField('raiseFactor');

  const formulaCarbsG = calculateFormulaCarbs(targetMgdl - glucoseMgdl, raiseFactor);
  return { kind: 'treatment', carbsG: Math.max(THRESHOLDS.minLowTreatmentG, formulaCarbsG) };
}

/**
 * Returns what to give for reading, or null when it is not low. No other input can block a low: an
 * unusable target falls back to targetDefaultMgdl, and an unusable raise factor to 15 g.
 */
export function getLowTreatmentPlan(input: {
  reading: GlucoseReading;
  targetMgdl: number | null;
  targetDefaultMgdl: number;
  targetLowMgdl: number;
  raiseFactor: number | null;
  doctorCarbsG: number | null;
}): LowTreatmentPlan | null {
  const { reading, targetLowMgdl, raiseFactor, doctorCarbsG } = input;
  if (!isLowReading(reading, targetLowMgdl)) return null;

  const { minLowTreatmentG, largeLowTreatmentG } = THRESHOLDS;
  const glucoseMgdl = typeof reading === 'number' ? reading : LIMITS.glucose.min;
  const targetMgdl =
    input.targetMgdl !== null && isValidTarget(input.targetMgdl, targetLowMgdl)
      ? input.targetMgdl
      : input.targetDefaultMgdl;
  const result = calculateLowTreatment({ glucoseMgdl, targetMgdl, targetLowMgdl, raiseFactor });
  const calculatedCarbsG = result.kind === 'treatment' ? result.carbsG : minLowTreatmentG;
  const isLargeResult = calculatedCarbsG > largeLowTreatmentG;

  return {
    carbsG: doctorCarbsG ?? (isLargeResult ? minLowTreatmentG : calculatedCarbsG),
    calculatedCarbsG,
    isDoctorAmount: doctorCarbsG !== null,
    isLargeResult,
    isMinimumApplied:
      raiseFactor === null ||
      calculateFormulaCarbs(targetMgdl - glucoseMgdl, raiseFactor) < minLowTreatmentG,
    glucoseMgdl,
    targetMgdl,
    raiseFactor,
  };
}

/** Returns orange juice in whole mL and sugar to the nearest half teaspoon. */
export function calculateHouseholdEquivalents(carbsG: number): HouseholdEquivalents {
  return {
    juiceMl: Math.round(carbsG * JUICE_ML_PER_CARB_G),
    sugarTeaspoons: Math.round((2 * carbsG) / SUGAR_G_PER_TEASPOON) / 2,
  };
}

function calculateFormulaCarbs(deficitMgdl: number, raiseFactor: number): number {
  return roundUpToMultiple(deficitMgdl / raiseFactor, 1);
}

function rejectField(fieldName: keyof LowTreatmentInput): LowTreatmentResult {
  return { kind: 'invalidInput', fieldName };
}
