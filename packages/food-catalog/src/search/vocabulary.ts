import SearchableMap from 'minisearch/SearchableMap';
import { getInitialSound } from './sounds';

/**
 * The weight of one word by food index: the word's share of the shortest name or alias that
 * contains it (1 for "rice", 0.5 for "rice pudding"), multiplied by the food's boost. Synonyms
 * share one object.
 */
export type Postings = Map<number, number>;

/**
 * One radix tree for each initial sound. A word with another initial sound is another word, not a
 * typo (mandy, candy), so typo matching never has to visit the other trees.
 */
export type Vocabulary = Map<string, SearchableMap<Postings>>;

export function getWordTree(vocabulary: Vocabulary, word: string): SearchableMap<Postings> {
  return vocabulary.get(getInitialSound(word)) ?? new SearchableMap();
}

export function createVocabulary(postingsByWord: Map<string, Postings>): Vocabulary {
  const vocabulary: Vocabulary = new Map();
  postingsByWord.forEach((postings, word) => {
    vocabulary.set(getInitialSound(word), getWordTree(vocabulary, word).set(word, postings));
  });
  return vocabulary;
}
