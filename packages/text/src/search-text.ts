import { normalizeDigits } from './digits';

/** Latin accents and Arabic diacritics, including the hamza and madda that NFKD splits off. */
const COMBINING_MARKS = /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]/g;

/** Apostrophes, the standalone hamza, tatweel, zero-width characters and direction marks. */
const IGNORED_CHARACTERS =
  /['\u2018\u2019\u0621\u0640\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Interchangeable Arabic letters, and those that Persian keyboards and dialects add. */
const BASE_LETTERS: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  گ: 'ك',
  چ: 'ج',
  پ: 'ب',
  ڤ: 'ف',
};
const LETTER_VARIANTS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

const TOKEN_SEPARATORS = /[^a-z0-9\u00df-\u00f6\u00f8-\u024f\u0621-\u064a\u0671-\u06d3]+/;
/** Two letters must remain, so that a word as short as "الى" keeps its start. */
const DEFINITE_ARTICLE = /^ال(?=..)/;

/** Splits text into words that compare equal across case, accents and Arabic spelling variants. */
export function tokenizeSearchText(text: string): string[] {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(IGNORED_CHARACTERS, '')
    .replace(LETTER_VARIANTS, (letter) => BASE_LETTERS[letter] ?? letter)
    .split(TOKEN_SEPARATORS)
    .filter((token) => token !== '')
    .map((token) => token.replace(DEFINITE_ARTICLE, ''));
}

/** Returns the tokens of text, joined by single spaces. */
export function normalizeSearchText(text: string): string {
  return tokenizeSearchText(text).join(' ');
}
