import { THRESHOLDS } from './limits';
import { roundToDecimals } from './rounding';
import { formatQuantity, type GlucoseUnit } from './units';

export const METER_LIMITS = ['LO', 'HI'] as const;
export type MeterLimit = (typeof METER_LIMITS)[number];

/** A number is in mg/dL. */
export type GlucoseReading = number | MeterLimit;

export const GLUCOSE_CLASSES = ['veryLow', 'low', 'inRange', 'high', 'veryHigh'] as const;
export type GlucoseClass = (typeof GLUCOSE_CLASSES)[number];

export type TargetRange = { targetLowMgdl: number; targetHighMgdl: number };

export type GlucoseWarning = 'meterLow' | 'severeLow' | 'checkKetones' | 'meterHigh';

/** Thresholds compare whole mg/dL values, so that 13.9 mmol/L (250.2) is not above 250. */
export function roundMgdl(glucoseMgdl: number): number {
  return roundToDecimals(glucoseMgdl, 0);
}

export function isLowReading(reading: GlucoseReading, targetLowMgdl: number): boolean {
  if (typeof reading !== 'number') return reading === 'LO';
  return roundMgdl(reading) < roundMgdl(targetLowMgdl);
}

export function classifyGlucose(reading: GlucoseReading, targetRange: TargetRange): GlucoseClass {
  if (reading === 'LO') return 'veryLow';
  if (reading === 'HI') return 'veryHigh';
  const glucoseMgdl = roundMgdl(reading);
  if (glucoseMgdl < THRESHOLDS.severeLowMgdl) return 'veryLow';
  if (isLowReading(reading, targetRange.targetLowMgdl)) return 'low';
  if (glucoseMgdl > THRESHOLDS.ketoneCheckMgdl) return 'veryHigh';
  return glucoseMgdl > roundMgdl(targetRange.targetHighMgdl) ? 'high' : 'inRange';
}

export function getGlucoseWarning(reading: GlucoseReading): GlucoseWarning | null {
  if (reading === 'LO') return 'meterLow';
  if (reading === 'HI') return 'meterHigh';
  const glucoseMgdl = roundMgdl(reading);
  if (glucoseMgdl < THRESHOLDS.severeLowMgdl) return 'severeLow';
  return glucoseMgdl > THRESHOLDS.ketoneCheckMgdl ? 'checkKetones' : null;
}

/** Returns "180", "10.0", "LO" or "HI". */
export function formatGlucose(reading: GlucoseReading, unit: GlucoseUnit): string {
  return typeof reading === 'number' ? formatQuantity('glucose', reading, unit) : reading;
}
