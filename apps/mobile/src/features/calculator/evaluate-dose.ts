import {
  calculateBolus,
  calculateCorrectionUnits,
  calculateDefaultActiveInsulin,
  getConfirmationReasons,
  getDisplayLimits,
  getLowTreatmentPlan,
  isValidStoredValue,
  parseGlucose,
  parseQuantity,
  type BolusDose,
  type BolusInput,
  type ConfirmationReason,
  type DefaultActiveInsulin,
  type GlucoseReading,
  type GlucoseUnit,
  type LowTreatmentPlan,
  type ParsedGlucose,
  type ParsedQuantity,
  type QuantityName,
} from '@miqdar/clinical';
import type { DoseTab } from '../../data/dose-draft/slice';
import type { DoseSnapshot } from './use-dose-snapshot';

export type DoseInputs = {
  glucose: ParsedGlucose;
  reading: GlucoseReading | null;
  carbs: ParsedQuantity;
  target: ParsedQuantity;
  activeInsulin: ParsedQuantity;
  prefill: DefaultActiveInsulin;
};

export type PendingCause = 'glucose' | 'glucoseAndCarbs' | 'carbs' | 'invalidField' | 'meterHigh';

export type LowOutcome = { kind: 'low'; reading: GlucoseReading; plan: LowTreatmentPlan };

export type DoseOutcome = {
  kind: 'dose';
  input: BolusInput & { carbRatio: number; isf: number };
  dose: BolusDose;
  reasons: ConfirmationReason[];
};

export type InsulinOutcome =
  DoseOutcome | { kind: 'missingFactors' } | { kind: 'pending'; cause: PendingCause };

/** Parses the draft. A field that was not edited takes its unrounded default. */
export function parseDoseInputs(snapshot: DoseSnapshot, tab: DoseTab): DoseInputs {
  const { draft, profile, entries, unit, nowMs } = snapshot;
  const { isf } = snapshot.factors;
  const glucose = parseGlucose(draft.glucoseText, unit);
  const target = parseOverride('targetDefault', draft.targetText, profile.targetDefault, unit);

  const hasCorrectionInputs = glucose.kind === 'valid' && target.kind === 'valid' && isf !== null;
  const prefill = calculateDefaultActiveInsulin({
    entries,
    nowMs,
    durationMinutes: profile.insulinDurationMinutes,
    targetLowMgdl: profile.targetLow,
    correctionUnits: hasCorrectionInputs
      ? calculateCorrectionUnits({
          glucoseMgdl: glucose.glucoseMgdl,
          targetMgdl: target.value,
          isf,
        })
      : 0,
  });

  return {
    glucose,
    reading: glucose.kind === 'valid' ? glucose.glucoseMgdl : draft.meterLimit,
    carbs:
      tab === 'meal' ? parseQuantity('carbs', draft.carbsText, unit) : { kind: 'valid', value: 0 },
    target,
    activeInsulin: parseOverride(
      'activeInsulin',
      draft.activeInsulinText,
      prefill.defaultUnits,
      unit,
    ),
    prefill,
  };
}

export function evaluateDose(
  snapshot: DoseSnapshot,
  inputs: DoseInputs,
): LowOutcome | InsulinOutcome {
  return evaluateLow(snapshot, inputs) ?? evaluateInsulin(snapshot, inputs);
}

function evaluateLow(
  { profile, factors }: DoseSnapshot,
  { reading, target }: DoseInputs,
): LowOutcome | null {
  if (reading === null) return null;
  const plan = getLowTreatmentPlan({
    reading,
    targetMgdl: target.kind === 'valid' ? target.value : null,
    targetDefaultMgdl: profile.targetDefault,
    targetLowMgdl: profile.targetLow,
    raiseFactor: factors.raiseFactor,
    doctorCarbsG: profile.doctorLowCarbsG,
  });
  return plan && { kind: 'low', reading, plan };
}

function evaluateInsulin(
  { profile, factors, entries, unit, nowMs }: DoseSnapshot,
  { reading, carbs, target, activeInsulin }: DoseInputs,
): InsulinOutcome {
  const { carbRatio, isf } = factors;
  if (reading === 'HI') return { kind: 'pending', cause: 'meterHigh' };
  if (carbRatio === null || isf === null) return { kind: 'missingFactors' };
  if (typeof reading !== 'number') {
    return { kind: 'pending', cause: carbs.kind === 'empty' ? 'glucoseAndCarbs' : 'glucose' };
  }
  if (carbs.kind === 'empty') return { kind: 'pending', cause: 'carbs' };
  if (carbs.kind !== 'valid' || target.kind !== 'valid' || activeInsulin.kind !== 'valid') {
    return { kind: 'pending', cause: 'invalidField' };
  }

  const input = {
    glucoseMgdl: reading,
    targetMgdl: target.value,
    targetLowMgdl: profile.targetLow,
    carbsG: carbs.value,
    activeInsulinUnits: activeInsulin.value,
    carbRatio,
    isf,
    doseIncrementUnits: profile.doseIncrementUnits,
  };
  const dose = calculateBolus(input);
  if (dose.kind !== 'dose') return { kind: 'pending', cause: 'invalidField' };

  const reasons = getConfirmationReasons({
    totalUnits: dose.totalUnits,
    correctionUnits: dose.correctionUnits,
    carbsG: carbs.value,
    glucoseMgdl: reading,
    glucoseUnit: unit,
    targetLowMgdl: profile.targetLow,
    tdd: profile.tdd,
    // The all-day ratio estimates the daily dose better than one period's ratio.
    carbRatio: profile.carbRatio ?? carbRatio,
    entries,
    nowMs,
  });
  return { kind: 'dose', input, dose, reasons };
}

function parseOverride(
  name: QuantityName,
  text: string | null,
  defaultValue: number,
  unit: GlucoseUnit,
): ParsedQuantity {
  if (text !== null) return parseQuantity(name, text, unit);
  return isValidStoredValue(name, defaultValue)
    ? { kind: 'valid', value: defaultValue }
    : { kind: 'outOfRange', ...getDisplayLimits(name, unit) };
}
