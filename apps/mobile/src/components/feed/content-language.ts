import type { Language } from '../../i18n';

const LETTERS: Record<Language, RegExp> = { ar: /[\u0621-\u064a]/g, en: /[a-z]/gi };
const DIRECTION_MARKS: Record<Language, string> = { ar: '\u200f', en: '\u200e' };

function countLetters(text: string, language: Language): number {
  return text.match(LETTERS[language])?.length ?? 0;
}

/** Returns the language whose script has more letters in `text`. */
export function detectLanguage(text: string): Language {
  return countLetters(text, 'ar') >= countLetters(text, 'en') ? 'ar' : 'en';
}

export function resolveLanguage(item: { language: Language | null; title: string }): Language {
  return item.language ?? detectLanguage(item.title);
}

/**
 * Android ignores `writingDirection` and takes a line's direction from its first letter, which
 * reorders an Arabic sentence that opens with "HbA1c". Such text gets an invisible direction mark.
 */
export function markDirection(text: string, language: Language): string {
  const startsWithOwnLetter = text.trimStart().search(LETTERS[language]) === 0;
  return startsWithOwnLetter ? text : text.replace(/(?=\S)/, DIRECTION_MARKS[language]);
}
