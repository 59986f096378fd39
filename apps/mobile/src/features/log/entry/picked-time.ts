import { HOUR_MS, MINUTE_MS } from '@miqdar/clinical';

const CLOCK_CHANGE_MS = HOUR_MS;

/** Returns the same number for instants at which the local clock shows the same date and minute. */
function getLocalMinute(timeMs: number): number {
  return Math.floor(timeMs / MINUTE_MS) - new Date(timeMs).getTimezoneOffset();
}

/**
 * Returns the instant that a picked date and minute stand for. An unchanged minute keeps
 * `currentMs`; a minute that a clock change repeats resolves to the occurrence nearer to it.
 */
export function resolvePickedTime(pickedMs: number, currentMs: number): number {
  if (getLocalMinute(pickedMs) === getLocalMinute(currentMs)) return currentMs;

  const minuteStartMs = Math.floor(pickedMs / MINUTE_MS) * MINUTE_MS;
  const otherMs = minuteStartMs + Math.sign(currentMs - minuteStartMs) * CLOCK_CHANGE_MS;
  const isRepeated = getLocalMinute(otherMs) === getLocalMinute(minuteStartMs);
  const isNearer = Math.abs(otherMs - currentMs) < Math.abs(minuteStartMs - currentMs);
  return isRepeated && isNearer ? otherMs : minuteStartMs;
}
