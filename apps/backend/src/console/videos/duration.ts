import { normalizeDigits } from '@miqdar/text';

const DURATION_PATTERN = /^(?:(\d{1,2}):)?(\d{1,3}):([0-5]\d)$/;

/** Parses "m:ss" or "h:mm:ss" as seconds. A bare number gives null, since its unit is unknown. */
export function parseDuration(text: string): number | null {
  const match = DURATION_PATTERN.exec(normalizeDigits(text));
  if (!match) return null;
  const [, hours = 0, minutes, seconds] = match;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

export function formatDuration(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}
