import { normalizeSearchText, tokenizeSearchText } from '@miqdar/text';
import { SECOND_MEANINGS } from './synonyms';
import { correctTypo } from './typos';
import { getWordTree, type Postings, type Vocabulary } from './vocabulary';

/** The vocabulary words that one query word matches, each with a quality from 0 to 1. */
export type WordMatches = Map<Postings, number>;

const EXACT_QUALITY = 1;
const SECOND_MEANING_QUALITY = 0.8;
const INEXACT_QUALITY = 0.6;

const MEANINGS = new Map(
  SECOND_MEANINGS.map(({ word, meanings }) => [
    normalizeSearchText(word),
    tokenizeSearchText(meanings),
  ]),
);

function findWords(vocabulary: Vocabulary, words: string[]): Postings[] {
  return words.flatMap((word) => getWordTree(vocabulary, word).get(word) ?? []);
}

function findCompletions(vocabulary: Vocabulary, prefix: string): Postings[] {
  return [...getWordTree(vocabulary, prefix).atPrefix(prefix).values()];
}

function findCorrections(vocabulary: Vocabulary, word: string): Postings[] {
  // An Arabic word may carry the singular ending, or "the", "with" or "and" as a prefix.
  const stems = findWords(vocabulary, [word.replace(/ه$/, ''), word.replace(/^[بو]/, '')]);
  if (stems.length > 0) {
    return stems;
  }
  if (word.startsWith('ال')) {
    return findCompletions(vocabulary, word.slice(2));
  }

  const corrections = findWords(vocabulary, correctTypo(vocabulary, word));
  const mayBeUnlistedFood = corrections.some((postings) => postings.size === 0);
  return mayBeUnlistedFood ? [] : corrections;
}

export function matchWord(vocabulary: Vocabulary, word: string, isLastWord: boolean): WordMatches {
  const exactMatches = findWords(vocabulary, [word]);
  const isFinished = exactMatches.length > 0 && !isLastWord;
  const completions = isFinished ? exactMatches : findCompletions(vocabulary, word);
  // Only an unknown word is a typo: a known one must not bring the dishes spelled like it.
  const inexactMatches = completions.length > 0 ? completions : findCorrections(vocabulary, word);

  const matches: WordMatches = new Map();
  inexactMatches.forEach((postings) => matches.set(postings, INEXACT_QUALITY));
  findWords(vocabulary, MEANINGS.get(word) ?? []).forEach((postings) =>
    matches.set(postings, SECOND_MEANING_QUALITY),
  );
  exactMatches.forEach((postings) => matches.set(postings, EXACT_QUALITY));
  return matches;
}
