import { convertToMgdl, getDisplayLimits, type GlucoseUnit } from './units';

/** Both ends are inclusive. */
export type ValueRange = { min: number; max: number };

const METER_STEPS_PER_UNIT: Record<GlucoseUnit, number> = { mgdl: 1, mmol: 10 };

export function listIntegers({ min, max }: ValueRange): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

/** Returns every number that a meter set to `unit` can show, ascending and in mg/dL. */
export function listMeterValues(unit: GlucoseUnit): number[] {
  const stepsPerUnit = METER_STEPS_PER_UNIT[unit];
  const { min, max } = getDisplayLimits('glucose', unit);
  return listIntegers({
    min: Math.round(min * stepsPerUnit),
    max: Math.round(max * stepsPerUnit),
  }).map((stepCount) => convertToMgdl(stepCount / stepsPerUnit, unit));
}

/** Maps each key to the range of the ascending `values` that have it. */
export function groupIntoRanges<Key>(
  values: readonly number[],
  getKey: (value: number) => Key,
): Map<Key, ValueRange> {
  const ranges = new Map<Key, ValueRange>();
  for (const value of values) {
    const key = getKey(value);
    ranges.set(key, { min: ranges.get(key)?.min ?? value, max: value });
  }
  return ranges;
}
