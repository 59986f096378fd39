import { tokenizeSearchText } from '@miqdar/text';
import { COMPOUND_WORDS, SYNONYM_GROUPS } from './synonyms';

/** Marks a word that follows "no", so that "no sugar" and "sugar" never match each other. */
const NEGATION_MARK = '!';

const createWordSet = (words: string): Set<string> => new Set(tokenizeSearchText(words));

const NEGATIONS = createWordSet('no not without بدون دون بلا غير');
const ALTERNATIVES = createWordSet('or أو');
const CONNECTORS = createWordSet('a al and added el from in its n of on the with و في مع من مضاف');
const MEASURES = createWordSet(
  'bowl cup glass half piece plate slice spoon ' +
    'حبة ربع شريحة صحن طبق علبة قطعة كأس كاسة كوب كوباية كيس معلقة ملعقة نص نصف',
);
const FUNCTION_WORDS = [...NEGATIONS, ...ALTERNATIVES, ...CONNECTORS, 'ال', 'بال', 'وال'];

/** "With the", "and the" and "for the", which Arabic attaches to the next word. */
const ATTACHED_ARTICLE = /^(?:[بو]ال|لل)/;
/** Three letters must remain: بني (brown) is not ب with ني (raw). */
const ATTACHED_PARTICLE = /^[بو].../;
const ENGLISH_WORD = /^[a-z]{4,}$/;

/** The stem need not be a word: "berry" and "berries" both give "berrie". */
function stemEnglishPlural(word: string): string {
  return ENGLISH_WORD.test(word)
    ? word.replace(/(...[^aeiou])y$/, '$1ie').replace(/(o|ch|sh)es$|([^su])s$/, '$1$2')
    : word;
}

const SYNONYMS = new Map(
  SYNONYM_GROUPS.flatMap((group) => {
    const words = tokenizeSearchText(group).map(stemEnglishPlural);
    const negatedWords = words.map((word) => NEGATION_MARK + word);
    return [words, negatedWords].flatMap((synonyms) =>
      synonyms.map((word) => [word, synonyms] as const),
    );
  }),
);

const PHRASES = new Map(
  COMPOUND_WORDS.flatMap(({ words, phrase }) =>
    tokenizeSearchText(words).map((word) => [word, tokenizeSearchText(phrase)] as const),
  ),
);

/** The result includes `word`. */
export function getSynonyms(word: string): readonly string[] {
  return SYNONYMS.get(word) ?? [word];
}

function stemToken(token: string): string[] {
  const word = stemEnglishPlural(token.replace(ATTACHED_ARTICLE, ''));
  // Many words begin with these letters, so only a known word is separated from them.
  if (ATTACHED_PARTICLE.test(word) && SYNONYMS.has(word.slice(1))) {
    return [word.slice(1)];
  }
  return PHRASES.get(word) ?? (word === '' ? [] : [word]);
}

/** `stemCache` saves normalizing a word again for every food that contains it. */
export function extractWords(text: string, stemCache = new Map<string, string[]>()): string[] {
  const words: string[] = [];
  let isNegated = false;
  for (const segment of text.split(' ')) {
    let stems = stemCache.get(segment);
    if (!stems) {
      stems = tokenizeSearchText(segment).flatMap(stemToken);
      stemCache.set(segment, stems);
    }
    for (const stem of stems) {
      if (NEGATIONS.has(stem)) {
        isNegated = true;
      } else if (ALTERNATIVES.has(stem)) {
        isNegated = words.at(-1)?.startsWith(NEGATION_MARK) ?? false;
      } else if (!CONNECTORS.has(stem)) {
        words.push(isNegated ? NEGATION_MARK + stem : stem);
        isNegated = false;
      }
    }
  }
  return words;
}

/** Drops the amount from a query such as "2 cups of milk". */
export function extractQueryWords(query: string): string[] {
  const words = extractWords(query).filter((word) => !MEASURES.has(word) && !/^\d+$/.test(word));
  // "or" alone is the start of "orange".
  return words.length > 0 ? words : tokenizeSearchText(query);
}

/** True for "wit", which a user types on the way to "with". */
export function isFunctionWordPrefix(word: string): boolean {
  return FUNCTION_WORDS.some((functionWord) => functionWord.startsWith(word));
}
