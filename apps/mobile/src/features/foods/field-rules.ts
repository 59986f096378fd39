import { isBlank, parseDecimal } from '@miqdar/text';
import { NEVER, pipe, refine, string, transform, trim, type ZodMiniType } from 'zod/mini';
import { AMOUNT_LIMITS, type AmountName } from '../../data/foods/limits';
import type { Translate } from '../../i18n';

/** Returns null unless `text` is a number within the limits of `name`. */
export function parseAmount(name: AmountName, text: string): number | null {
  const amount = parseDecimal(text);
  const { min, max } = AMOUNT_LIMITS[name];
  return amount !== null && amount >= min && amount <= max ? amount : null;
}

/** Returns the user's message for a `text` that `parseAmount` refused. */
export function getAmountError(name: AmountName, text: string, t: Translate): string {
  if (isBlank(text)) return t('quantity.errors.empty');
  if (parseDecimal(text) === null) return t('quantity.errors.notANumber');
  return t('quantity.errors.outOfRange', AMOUNT_LIMITS[name]);
}

export function createAmountSchema(name: AmountName, t: Translate): ZodMiniType<number, string> {
  return pipe(
    string(),
    transform((text, context) => {
      const amount = parseAmount(name, text);
      if (amount !== null) return amount;
      context.issues.push({ code: 'custom', input: text, message: getAmountError(name, text, t) });
      return NEVER;
    }),
  );
}

export function createFoodNameSchema(t: Translate): ZodMiniType<string, string> {
  return string().check(
    trim(),
    refine((name) => !isBlank(name), t('foods.errors.emptyName')),
  );
}
