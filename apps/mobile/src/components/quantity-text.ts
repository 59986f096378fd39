import {
  MINUTES_PER_HOUR,
  roundToDecimals,
  type ParsedQuantity,
  type QuantityName,
} from '@miqdar/clinical';
import type { Translate } from '../i18n';

/** Displayed in place of a figure that is not known. */
export const MISSING_VALUE = '–';

/** Formats a dose with the word in full, such as "0.5 units". */
export function formatUnits(insulinUnits: number, t: Translate): string {
  const count = roundToDecimals(insulinUnits, 2);
  return `${count} ${t('quantity.unitsWord', { count })}`;
}

export function formatGrams(grams: number, t: Translate): string {
  const count = roundToDecimals(grams, 2);
  return `${count} ${t('quantity.gramsWord', { count })}`;
}

/** Formats a duration, such as "4.5 hours". */
export function formatHours(durationMinutes: number, t: Translate): string {
  return t('profile.duration.hours', {
    count: roundToDecimals(durationMinutes / MINUTES_PER_HOUR, 2),
  });
}

/** Returns the user's message for a value that is not valid, where an empty one is missing. */
export function getQuantityError(
  name: QuantityName,
  parsed: ParsedQuantity,
  t: Translate,
): string | undefined {
  switch (parsed.kind) {
    case 'valid':
      return undefined;
    case 'empty':
      return t('quantity.errors.empty');
    case 'notANumber':
      return t('quantity.errors.notANumber');
    case 'outOfRange':
      return t(name === 'tdd' ? 'quantity.errors.tddOutOfRange' : 'quantity.errors.outOfRange', {
        min: parsed.min,
        max: parsed.max,
      });
  }
}
