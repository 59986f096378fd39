import {
  parseQuantity,
  roundToDecimals,
  type GlucoseUnit,
  type ParsedQuantity,
  type QuantityName,
} from '@miqdar/clinical';
import { isBlank } from '@miqdar/text';
import { NEVER, nullable, pipe, string, transform, type ZodMiniType } from 'zod/mini';
import type { Translate } from '../i18n';

/** Formats a dose with the word in full, such as "0.5 units". */
export function formatUnits(insulinUnits: number, t: Translate): string {
  const count = roundToDecimals(insulinUnits, 2);
  return `${count} ${t('quantity.unitsWord', { count })}`;
}

export function formatGrams(grams: number, t: Translate): string {
  const count = roundToDecimals(grams, 2);
  return `${count} ${t('quantity.gramsWord', { count })}`;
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

/** The form schema of a required quantity: typed text in, stored value out. */
export function createQuantitySchema(
  name: QuantityName,
  unit: GlucoseUnit,
  t: Translate,
): ZodMiniType<number, string> {
  return pipe(
    string(),
    transform((text, context) => {
      const parsed = parseQuantity(name, text, unit);
      if (parsed.kind === 'valid') return parsed.value;
      context.issues.push({
        code: 'custom',
        input: text,
        message: getQuantityError(name, parsed, t),
      });
      return NEVER;
    }),
  );
}

/** The form schema of an optional quantity, whose empty text gives null. */
export function createOptionalQuantitySchema(
  name: QuantityName,
  unit: GlucoseUnit,
  t: Translate,
): ZodMiniType<number | null, string> {
  const nullableTextSchema = pipe(
    string(),
    transform((text) => (isBlank(text) ? null : text)),
  );
  return pipe(nullableTextSchema, nullable(createQuantitySchema(name, unit, t)));
}
