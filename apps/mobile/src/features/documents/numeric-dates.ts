// These run for every exported entry, where date-fns would parse its format string on each call.

/** Formats the local date, such as "2027-01-10". */
export function formatIsoDate(date: Date): string {
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** Formats the local time on the 24-hour clock, such as "07:05". */
export function formatClockTime(date: Date): string {
  return formatHoursAndMinutes(date.getHours(), date.getMinutes());
}

/** Formats the local offset at `date`, such as "UTC+02:00". */
export function formatUtcOffset(date: Date): string {
  const sign = date.getTimezoneOffset() > 0 ? '-' : '+';
  const offsetMinutes = Math.abs(date.getTimezoneOffset());
  return `UTC${sign}${formatHoursAndMinutes(Math.floor(offsetMinutes / 60), offsetMinutes % 60)}`;
}

export function formatHoursAndMinutes(hours: number, minutes: number): string {
  return `${padNumber(hours)}:${padNumber(minutes)}`;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}
