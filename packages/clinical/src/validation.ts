import { hasDecimalSeparator, isBlank, parseDecimal } from '@miqdar/text';

import { roundMgdl, type MeterLimit } from './glucose';
import { LIMITS, type QuantityName } from './limits';
import { isAbove } from './rounding';
import { convertToMgdl, convertToStoredValue, getDisplayLimits, type GlucoseUnit } from './units';

export type ParsedQuantity =
  /** value is unrounded, and in mg/dL for quantities that depend on the unit. */
  | { kind: 'valid'; value: number }
  | { kind: 'empty' }
  | { kind: 'notANumber' }
  /** min and max are in the unit of the typed text. */
  | { kind: 'outOfRange'; min: number; max: number };

export type GlucoseUnitHint = 'mayBeMmol' | 'mayBeMgdl' | 'mayBeLowInMgdl';

export type ParsedGlucose =
  | { kind: 'valid'; glucoseMgdl: number }
  | { kind: 'empty' }
  | { kind: 'notANumber' }
  /** meterLimit names the button to point to; it is null for a fraction within the mg/dL range. */
  | { kind: 'rejected'; unitHint: GlucoseUnitHint | null; meterLimit: MeterLimit | null };

export type TargetOrderError = 'defaultNotAboveLow' | 'highBelowDefault';

/** Parses typed text and checks it against the limits as they are displayed in unit. */
export function parseQuantity(name: QuantityName, text: string, unit: GlucoseUnit): ParsedQuantity {
  if (isBlank(text)) return { kind: 'empty' };
  const typedValue = parseDecimal(text);
  if (typedValue === null) return { kind: 'notANumber' };

  const { min, max } = getDisplayLimits(name, unit);
  if (typedValue < min || typedValue > max) return { kind: 'outOfRange', min, max };
  return { kind: 'valid', value: convertToStoredValue(name, typedValue, unit) };
}

/** Parses a typed glucose reading and detects a value that suggests the other unit. */
export function parseGlucose(text: string, unit: GlucoseUnit): ParsedGlucose {
  if (isBlank(text)) return { kind: 'empty' };
  const typedValue = parseDecimal(text);
  if (typedValue === null) return { kind: 'notANumber' };

  const meterLimit = getExceededMeterLimit(typedValue, unit);
  // Meters show no decimals in mg/dL, so even "25.0" suggests mmol/L.
  if (unit === 'mgdl' && (meterLimit === 'LO' || hasDecimalSeparator(text))) {
    return { kind: 'rejected', unitHint: 'mayBeMmol', meterLimit };
  }
  if (unit === 'mmol' && meterLimit === 'HI') {
    const unitHint = typedValue < LIMITS.targetLow.min ? 'mayBeLowInMgdl' : 'mayBeMgdl';
    return { kind: 'rejected', unitHint, meterLimit };
  }
  if (meterLimit !== null) return { kind: 'rejected', unitHint: null, meterLimit };
  return { kind: 'valid', glucoseMgdl: convertToMgdl(typedValue, unit) };
}

function getExceededMeterLimit(typedValue: number, unit: GlucoseUnit): MeterLimit | null {
  const { min, max } = getDisplayLimits('glucose', unit);
  if (typedValue < min) return 'LO';
  return typedValue > max ? 'HI' : null;
}

/**
 * True for every value that parseQuantity can produce in either unit. A limit displayed in mmol/L
 * may lie just outside the mg/dL range: the lowest target, 4.4, is stored as 79.2.
 */
export function isValidStoredValue(name: QuantityName, value: number): boolean {
  if (!Number.isFinite(value)) return false;
  const { min, max, scale } = LIMITS[name];
  const comparedValue = scale === 'glucose' ? roundMgdl(value) : value;
  if (comparedValue >= min && comparedValue <= max) return true;
  if (scale === 'plain') return false;

  const mmolLimits = getDisplayLimits(name, 'mmol');
  return (
    !isAbove(convertToMgdl(mmolLimits.min, 'mmol'), value) &&
    !isAbove(value, convertToMgdl(mmolLimits.max, 'mmol'))
  );
}

/** Checks targetLow < targetDefault <= targetHigh. All three are in mg/dL. */
export function getTargetOrderErrors(targets: {
  targetLow: number;
  targetDefault: number;
  targetHigh: number;
}): TargetOrderError[] {
  const errors: TargetOrderError[] = [];
  if (!isTargetAboveLow(targets.targetDefault, targets.targetLow))
    errors.push('defaultNotAboveLow');
  if (roundMgdl(targets.targetHigh) < roundMgdl(targets.targetDefault)) {
    errors.push('highBelowDefault');
  }
  return errors;
}

/** True when a calculation may aim at targetMgdl. */
export function isValidTarget(targetMgdl: number, targetLowMgdl: number): boolean {
  return (
    isValidStoredValue('targetDefault', targetMgdl) && isTargetAboveLow(targetMgdl, targetLowMgdl)
  );
}

function isTargetAboveLow(targetMgdl: number, targetLowMgdl: number): boolean {
  return roundMgdl(targetMgdl) > roundMgdl(targetLowMgdl);
}
