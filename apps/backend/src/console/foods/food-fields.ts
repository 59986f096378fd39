import { FOOD_CATEGORIES } from '@miqdar/food-catalog';
import { normalizeDigits, normalizeSearchText, parseDecimal } from '@miqdar/text';
import { z } from 'zod';
import type { FoodInput } from '../../feed/foods';
import { createRequiredTextSchema } from '../http/forms';
import type { Strings } from '../i18n';

/** In the order of the CSV columns. */
export const FOOD_FIELD_NAMES = [
  'nameAr',
  'nameEn',
  'category',
  'servingLabelAr',
  'servingLabel',
  'servingG',
  'carbsG',
] as const;
export type FoodFieldName = (typeof FOOD_FIELD_NAMES)[number];
export type FoodFields = Pick<FoodInput, FoodFieldName>;

const MAX_TEXT_LENGTH = 120;
const MAX_SERVING_G = 2000;
const ARABIC_LETTER_PATTERN = /[\u0621-\u064a]/;
const GRAM_UNIT = ' ?(?:g|gm|grams?|غ|غم|جم|غرام|جرام)';
const GRAM_SUFFIX_PATTERN = new RegExp(`${GRAM_UNIT}$`, 'i');
/** A label that is a weight, as in "100 g", or ends with one in parentheses. */
const LABEL_WEIGHT_PATTERN = new RegExp(`(?:^|\\()([\\d.,٫]+)${GRAM_UNIT}\\)?$`, 'i');

const CATEGORY_IDS_BY_NAME = new Map<string, string>(
  FOOD_CATEGORIES.flatMap(({ id, nameAr, nameEn }) =>
    [id, nameAr, nameEn].map((name) => [normalizeSearchText(name), id] as const),
  ),
);

/** Removes the direction marks, control characters and irregular spaces of pasted text. */
export function cleanText(text: string): string {
  return text
    .replace(/[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function hasArabicLetter(text: string): boolean {
  return ARABIC_LETTER_PATTERN.test(text);
}

export function getChangedFieldNames(before: FoodFields, after: FoodFields): FoodFieldName[] {
  return FOOD_FIELD_NAMES.filter((name) => before[name] !== after[name]);
}

export function parseLabelWeight(servingLabel: string): number | null {
  return parseDecimal(LABEL_WEIGHT_PATTERN.exec(normalizeDigits(servingLabel))?.[1] ?? '');
}

function parseGrams(text: string): number | null {
  return parseDecimal(text.replace(GRAM_SUFFIX_PATTERN, ''));
}

function hasValidFigures({ issues }: z.core.ParsePayload): boolean {
  return !issues.some(({ path }) => path?.[0] === 'servingG' || path?.[0] === 'carbsG');
}

/** Validates the text of the food form and of a CSV row alike. */
export function createFoodSchema(strings: Strings): z.ZodType<FoodFields> {
  const messages = strings.foods.errors;
  const requiredSchema = z
    .string()
    .overwrite(cleanText)
    .pipe(createRequiredTextSchema(strings, MAX_TEXT_LENGTH));
  const arabicTextSchema = requiredSchema.refine(hasArabicLetter, messages.notArabic);
  const gramsSchema = requiredSchema.transform(parseGrams).pipe(z.number(messages.notNumber));

  function checkAgainstServingWeight(food: FoodFields, context: z.RefinementCtx): void {
    const addError = (name: FoodFieldName, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });

    if (food.carbsG > food.servingG) addError('carbsG', messages.carbsExceedServing(food.servingG));
    for (const name of ['servingLabelAr', 'servingLabel'] as const) {
      const labelWeight = parseLabelWeight(food[name] ?? '');
      if (labelWeight !== null && labelWeight !== food.servingG) {
        addError(name, messages.labelWeightMismatch(labelWeight, food.servingG));
      }
    }
  }

  return z
    .object({
      nameAr: arabicTextSchema,
      nameEn: requiredSchema,
      category: requiredSchema
        .transform((name) => CATEGORY_IDS_BY_NAME.get(normalizeSearchText(name)))
        .pipe(z.string(messages.unknownCategory)),
      servingLabelAr: arabicTextSchema,
      servingLabel: requiredSchema,
      servingG: gramsSchema.refine(
        (grams) => grams > 0 && grams <= MAX_SERVING_G,
        messages.servingOutOfRange(MAX_SERVING_G),
      ),
      carbsG: gramsSchema,
    })
    .superRefine(checkAgainstServingWeight, { when: hasValidFigures });
}
