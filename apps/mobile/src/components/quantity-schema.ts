import { parseQuantity, type GlucoseUnit, type QuantityName } from '@miqdar/clinical';
import { isBlank } from '@miqdar/text';
import { NEVER, nullable, pipe, string, transform, type ZodMiniType } from 'zod/mini';
import type { Translate } from '../i18n';
import { getQuantityError } from './quantity-text';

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
