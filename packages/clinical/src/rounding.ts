/** Absorbs the floating-point error of one or two operations on typed values. */
const TOLERANCE = 1e-9;

/**
 * Within LIMITS, the floating-point error of a total is under 4e-13, and an exact total that is not
 * a multiple of 0.5 is more than 1e-12 away from one. A tolerance between the two makes
 * 1.4999999999999998 round down to 1.5 and never raises a total that is really smaller.
 */
const DOSE_TOLERANCE = 5e-13;

/** Rounds half up and never returns -0. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const rounded = Math.round(value * scale + TOLERANCE) / scale;
  return rounded === 0 ? 0 : rounded;
}

export function roundDoseDown(units: number, incrementUnits: number): number {
  return Math.floor((units + DOSE_TOLERANCE) / incrementUnits) * incrementUnits;
}

export function roundUpToMultiple(value: number, multiple: number): number {
  return Math.ceil(value / multiple - TOLERANCE) * multiple;
}

export function isAbove(value: number, threshold: number): boolean {
  return value > threshold + TOLERANCE;
}

export function isApproximatelyEqual(first: number, second: number): boolean {
  return Math.abs(first - second) <= TOLERANCE;
}
