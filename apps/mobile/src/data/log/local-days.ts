import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

/** Includes `startMs` and excludes `endMs`. */
export type TimeRange = { startMs: number; endMs: number };

/**
 * Returns the first instant of the local day that is `dayOffset` days from `timeMs`. A clock change
 * gives a day 23 or 25 hours, and can make it start at 01:00.
 */
export function getDayStartMs(timeMs: number, dayOffset = 0): number {
  return startOfDay(addDays(startOfDay(timeMs), dayOffset)).getTime();
}

/** Returns the range of `dayCount` local days, of which the last contains `lastDayMs`. */
export function getDayRange(lastDayMs: number, dayCount = 1): TimeRange {
  return { startMs: getDayStartMs(lastDayMs, 1 - dayCount), endMs: getDayStartMs(lastDayMs, 1) };
}
