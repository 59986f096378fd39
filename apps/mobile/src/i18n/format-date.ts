import { DAY_MS, HOUR_MS, MINUTE_MS } from '@miqdar/clinical';
import { normalizeDigits } from '@miqdar/text';
import type { Language } from './language';
import type { Translate } from './translator';

// Some Arabic locales default to the Hijri calendar and Arabic-Indic digits.
const LOCALES: Record<Language, string> = {
  ar: 'ar-u-ca-gregory-nu-latn',
  en: 'en-GB-u-ca-gregory-nu-latn',
};

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  weekday: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const formatterCache = new Map<string, Intl.DateTimeFormat>();

export function formatDate(timeMs: number, style: DateStyle, language: Language): string {
  // A formatter keeps the time zone of its creation, so the key changes when the phone's zone does.
  const cacheKey = `${language} ${style} ${new Date(timeMs).getTimezoneOffset()}`;
  const formatter =
    formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(LOCALES[language], DATE_STYLES[style]);
  formatterCache.set(cacheKey, formatter);
  // On iOS, Hermes drops the `nu` extension from the locale.
  return normalizeDigits(formatter.format(timeMs));
}

/** Formats the time of day, preceded by the date unless `timeMs` is on the same day as `nowMs`. */
export function formatRecentTime(timeMs: number, nowMs: number, language: Language): string {
  const time = formatDate(timeMs, 'time', language);
  const isToday = new Date(timeMs).toDateString() === new Date(nowMs).toDateString();
  return isToday ? time : `${formatDate(timeMs, 'dayMonth', language)} ${time}`;
}

/** Formats elapsed time, such as "25 min ago". */
export function formatAge(ageMs: number, t: Translate): string {
  const minuteCount = Math.floor(ageMs / MINUTE_MS);
  const hourCount = Math.floor(ageMs / HOUR_MS);
  const dayCount = Math.floor(ageMs / DAY_MS);
  if (dayCount >= 1) return t('common.age.days', { count: dayCount });
  if (hourCount >= 1) return t('common.age.hours', { count: hourCount });
  if (minuteCount >= 1) return t('common.age.minutes', { count: minuteCount });
  return t('common.age.now');
}
