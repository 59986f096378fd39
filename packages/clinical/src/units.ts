import { LIMITS, type QuantityName, type Scale } from './limits';
import { roundToDecimals } from './rounding';

export const GLUCOSE_UNITS = ['mgdl', 'mmol'] as const;
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];

const MGDL_PER_MMOL = 18;

const DISPLAY_DECIMALS: Record<Scale, Record<GlucoseUnit, number>> = {
  glucose: { mgdl: 0, mmol: 1 },
  isf: { mgdl: 1, mmol: 1 },
  raiseFactor: { mgdl: 2, mmol: 2 },
  plain: { mgdl: 2, mmol: 2 },
};

export function convertToMgdl(glucoseValue: number, unit: GlucoseUnit): number {
  return unit === 'mmol' ? glucoseValue * MGDL_PER_MMOL : glucoseValue;
}

export function convertFromMgdl(glucoseMgdl: number, unit: GlucoseUnit): number {
  return unit === 'mmol' ? glucoseMgdl / MGDL_PER_MMOL : glucoseMgdl;
}

/** Converts a value typed in unit to its stored value, without rounding. */
export function convertToStoredValue(name: QuantityName, value: number, unit: GlucoseUnit): number {
  return LIMITS[name].scale === 'plain' ? value : convertToMgdl(value, unit);
}

/** Converts a stored value to unit and rounds it as it is displayed. */
export function convertToDisplayValue(
  name: QuantityName,
  storedValue: number,
  unit: GlucoseUnit,
): number {
  const { scale } = LIMITS[name];
  const value = scale === 'plain' ? storedValue : convertFromMgdl(storedValue, unit);
  return roundToDecimals(value, DISPLAY_DECIMALS[scale][unit]);
}

/**
 * Formats a stored value in Western digits without grouping, so that parseQuantity accepts the
 * result. Values in mmol/L keep trailing zeros, as meters show them.
 */
export function formatQuantity(name: QuantityName, storedValue: number, unit: GlucoseUnit): string {
  const { scale } = LIMITS[name];
  const value = convertToDisplayValue(name, storedValue, unit);
  const isMmolValue = unit === 'mmol' && scale !== 'plain';
  return isMmolValue ? value.toFixed(DISPLAY_DECIMALS[scale].mmol) : String(value);
}

export function getDisplayLimits(
  name: QuantityName,
  unit: GlucoseUnit,
): { min: number; max: number } {
  return {
    min: convertToDisplayValue(name, LIMITS[name].min, unit),
    max: convertToDisplayValue(name, LIMITS[name].max, unit),
  };
}
