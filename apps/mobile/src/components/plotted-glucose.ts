import { LIMITS, type GlucoseReading } from '@miqdar/clinical';

const METER_LIMIT_MGDL = { LO: LIMITS.glucose.min, HI: LIMITS.glucose.max };

/** Charts draw LO and HI at the ends of the meter's range. */
export function getPlottedMgdl(reading: GlucoseReading): number {
  return typeof reading === 'number' ? reading : METER_LIMIT_MGDL[reading];
}
