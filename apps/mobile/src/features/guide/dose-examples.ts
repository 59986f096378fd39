import {
  calculateBolus,
  calculateFactors,
  calculateLowTreatment,
  DEFAULT_DOSE_INCREMENT,
  LIMITS,
  type BolusDose,
} from '@miqdar/clinical';

export type DoseExample = BolusDose & { glucoseMgdl: number; carbsG: number };

export const EXAMPLE_TDD = 25;
export const EXAMPLE_FACTORS = calculateFactors(EXAMPLE_TDD);
export const EXAMPLE_TARGET_MGDL = LIMITS.targetDefault.defaultValue;

const COMMON_INPUT = {
  ...EXAMPLE_FACTORS,
  targetMgdl: EXAMPLE_TARGET_MGDL,
  targetLowMgdl: LIMITS.targetLow.defaultValue,
  activeInsulinUnits: 0,
  doseIncrementUnits: DEFAULT_DOSE_INCREMENT,
};

// With these readings the displayed arithmetic is exact in mmol/L as well.
export const MEAL_EXAMPLE = calculateDoseExample({ glucoseMgdl: 192, carbsG: 60 });
export const CORRECTION_EXAMPLE = calculateDoseExample({ glucoseMgdl: 228, carbsG: 0 });
export const LOW_EXAMPLE = calculateLowExample(60);

function calculateDoseExample(input: { glucoseMgdl: number; carbsG: number }): DoseExample {
  const result = calculateBolus({ ...COMMON_INPUT, ...input });
  if (result.kind !== 'dose') throw new Error(`kind must be "dose", received "${result.kind}"`);
  return { ...input, ...result };
}

function calculateLowExample(glucoseMgdl: number): { glucoseMgdl: number; carbsG: number } {
  const result = calculateLowTreatment({ ...COMMON_INPUT, glucoseMgdl });
  if (result.kind !== 'treatment') {
    throw new Error(`kind must be "treatment", received "${result.kind}"`);
  }
  return { glucoseMgdl, carbsG: result.carbsG };
}
