import { MINUTES_PER_HOUR, type MinuteRange } from '@miqdar/clinical';
import { formatDate } from './format-date';
import type { Translator } from './translator';

export function getMinuteOfDay(timeMs: number): number {
  const date = new Date(timeMs);
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

/** Returns `minuteOfDay` as a time on a fixed date that has no clock change. */
export function convertMinuteOfDayToMs(minuteOfDay: number): number {
  return new Date(2026, 0, 15, 0, minuteOfDay).getTime();
}

export function formatMinuteRange(
  { startMinute, endMinute }: MinuteRange,
  { t, language }: Translator,
): string {
  return t('profile.periods.range', {
    start: formatDate(convertMinuteOfDayToMs(startMinute), 'time', language),
    end: formatDate(convertMinuteOfDayToMs(endMinute), 'time', language),
  });
}
