import { normalizeDigits } from './digits';

/** White space and the Unicode direction marks, embeddings and isolates. */
const PADDING = '[\\s\\u061c\\u200e\\u200f\\u202a-\\u202e\\u2066-\\u2069]*';
/** Full stop, comma, Arabic comma and Arabic decimal separator. */
const SEPARATOR = '[.,\\u060c\\u066b]';

const BLANK_PATTERN = new RegExp(`^${PADDING}$`);
const SEPARATOR_PATTERN = new RegExp(SEPARATOR);
const DECIMAL_PATTERN = new RegExp(`^${PADDING}(\\d+|\\d*${SEPARATOR}\\d{1,2})${PADDING}$`);

/** A double holds 15 decimal digits exactly; a longer number would lose digits silently. */
const MAX_NUMBER_LENGTH = 15;

/**
 * Parses an unsigned number with at most two decimals. Returns null for any other text, so that
 * "1,200" is read as neither 1.2 nor 1200 and an empty field is never zero.
 */
export function parseDecimal(text: string): number | null {
  const numberText = DECIMAL_PATTERN.exec(normalizeDigits(text))?.[1];
  if (numberText === undefined || numberText.length > MAX_NUMBER_LENGTH) return null;
  return Number(numberText.replace(SEPARATOR_PATTERN, '.'));
}

/** True when text holds only white space and direction marks. */
export function isBlank(text: string): boolean {
  return BLANK_PATTERN.test(text);
}

export function hasDecimalSeparator(text: string): boolean {
  return SEPARATOR_PATTERN.test(text);
}
