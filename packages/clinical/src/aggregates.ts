export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns null when `values` is empty. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length > 0 ? calculateSum(values) / values.length : null;
}

/** Divides by n - 1, and returns null for fewer than two values. */
export function calculateSampleStandardDeviation(values: readonly number[]): number | null {
  const mean = calculateMean(values);
  if (mean === null || values.length < 2) return null;
  return Math.sqrt(calculateSum(values.map((value) => (value - mean) ** 2)) / (values.length - 1));
}
