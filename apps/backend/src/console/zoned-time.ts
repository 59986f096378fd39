import type { ContentLanguage } from '@miqdar/api-contract';
import { Temporal } from 'temporal-polyfill';

export type LocalTimeResult =
  | { kind: 'instant'; instant: Date }
  | { kind: 'malformed' }
  /** A daylight saving change skips or repeats this time. */
  | { kind: 'ambiguous' };

export type DateFormatters = Record<
  'formatDate' | 'formatDateTime' | 'formatZonedDateTime',
  (instant: Date) => string
>;

const LOCAL_TIME_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$/;
export const DATE_LOCALES: Record<ContentLanguage, string> = {
  ar: 'ar-u-ca-gregory-nu-latn',
  en: 'en-GB',
};

function parsePlainDateTime(text: string): Temporal.PlainDateTime | null {
  if (!LOCAL_TIME_PATTERN.test(text)) return null;
  try {
    return Temporal.PlainDateTime.from(text);
  } catch {
    return null;
  }
}

/** Parses the value of a datetime-local input as a time in timeZone. */
export function parseLocalTime(text: string, timeZone: string): LocalTimeResult {
  const dateTime = parsePlainDateTime(text);
  if (!dateTime) return { kind: 'malformed' };

  const earlier = dateTime.toZonedDateTime(timeZone, { disambiguation: 'earlier' });
  const later = dateTime.toZonedDateTime(timeZone, { disambiguation: 'later' });
  return earlier.equals(later)
    ? { kind: 'instant', instant: new Date(earlier.epochMilliseconds) }
    : { kind: 'ambiguous' };
}

export function convertToLocalTime(instant: Date, timeZone: string): Temporal.PlainDateTime {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDateTime();
}

export function createDateFormatters(language: ContentLanguage, timeZone: string): DateFormatters {
  const createFormatter = (options: Intl.DateTimeFormatOptions): ((instant: Date) => string) =>
    new Intl.DateTimeFormat(DATE_LOCALES[language], { ...options, timeZone }).format;
  const date = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const dateTime = { ...date, hour: 'numeric', minute: '2-digit', hourCycle: 'h12' } as const;
  return {
    formatDate: createFormatter(date),
    formatDateTime: createFormatter(dateTime),
    formatZonedDateTime: createFormatter({ ...dateTime, timeZoneName: 'shortOffset' }),
  };
}
