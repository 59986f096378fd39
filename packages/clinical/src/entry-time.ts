import { THRESHOLDS } from './limits';
import { MINUTE_MS } from './time';

const MAX_FUTURE_MINUTES = 5;

export function isAllowedEntryTime(takenAtMs: number, nowMs: number): boolean {
  return takenAtMs - nowMs <= MAX_FUTURE_MINUTES * MINUTE_MS;
}

/** True while a reading is recent enough to calculate from. */
export function isCurrentReading(takenAtMs: number, nowMs: number): boolean {
  return nowMs - takenAtMs < THRESHOLDS.glucoseExpiryMinutes * MINUTE_MS;
}
