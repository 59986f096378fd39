import { isLowReading, roundMgdl } from './glucose';
import { DOSE_INCREMENTS, type DoseIncrement } from './limits';
import { isAbove, roundDoseDown } from './rounding';
import { isValidStoredValue, isValidTarget } from './validation';

export type BolusInput = {
  glucoseMgdl: number;
  targetMgdl: number;
  targetLowMgdl: number;
  carbsG: number;
  activeInsulinUnits: number;
  carbRatio: number | null;
  isf: number | null;
  doseIncrementUnits: DoseIncrement;
};

export type BolusDose = {
  kind: 'dose';
  mealUnits: number;
  correctionUnits: number;
  unroundedTotalUnits: number;
  /** Rounded down to doseIncrementUnits. Every other figure is unrounded. */
  totalUnits: number;
  isRoundedDown: boolean;
  isBelowTarget: boolean;
};

export type BolusResult =
  | BolusDose
  | { kind: 'lowGlucose' }
  | { kind: 'missingFactors' }
  | { kind: 'invalidInput'; fieldName: keyof BolusInput };

export function calculateBolus(input: BolusInput): BolusResult {
  const { glucoseMgdl, targetMgdl, targetLowMgdl, carbsG, activeInsulinUnits } = input;
  const { carbRatio, isf, doseIncrementUnits } = input;

  if (!isValidStoredValue('glucose', glucoseMgdl)) return rejectField('glucoseMgdl');
  if (!isValidStoredValue('targetLow', targetLowMgdl)) return rejectField('targetLowMgdl');
  // A low takes precedence over missing factors and every other invalid field.
  if (isLowReading(glucoseMgdl, targetLowMgdl)) return { kind: 'lowGlucose' };
  if (carbRatio === null || isf === null) return { kind: 'missingFactors' };
  if (!isValidStoredValue('carbRatio', carbRatio)) return rejectField('carbRatio');
  if (!isValidStoredValue('isf', isf)) return rejectField('isf');
  if (!isValidTarget(targetMgdl, targetLowMgdl)) return rejectField('targetMgdl');
  if (!isValidStoredValue('carbs', carbsG)) return rejectField('carbsG');
  if (!isValidStoredValue('activeInsulin', activeInsulinUnits)) {
    return rejectField('activeInsulinUnits');
  }
  if (!DOSE_INCREMENTS.includes(doseIncrementUnits)) return rejectField('doseIncrementUnits');

  const mealUnits = calculateMealUnits(carbsG, carbRatio);
  const correctionUnits = calculateCorrectionUnits({ glucoseMgdl, targetMgdl, isf });
  const unroundedTotalUnits = Math.max(0, mealUnits + correctionUnits - activeInsulinUnits);
  const totalUnits = roundDoseDown(unroundedTotalUnits, doseIncrementUnits);

  return {
    kind: 'dose',
    mealUnits,
    correctionUnits,
    unroundedTotalUnits,
    totalUnits,
    isRoundedDown: isAbove(unroundedTotalUnits, totalUnits),
    isBelowTarget: roundMgdl(glucoseMgdl) < roundMgdl(targetMgdl),
  };
}

export function calculateMealUnits(carbsG: number, carbRatio: number): number {
  return carbsG / carbRatio;
}

export function calculateCorrectionUnits(input: {
  glucoseMgdl: number;
  targetMgdl: number;
  isf: number;
}): number {
  return Math.max(0, input.glucoseMgdl - input.targetMgdl) / input.isf;
}

function rejectField(fieldName: keyof BolusInput): BolusResult {
  return { kind: 'invalidInput', fieldName };
}
