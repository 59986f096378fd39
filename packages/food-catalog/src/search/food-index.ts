import type { Food } from '../food';
import { UNLISTED_FOOD_WORDS } from './unlisted-foods';
import { createVocabulary, type Postings, type Vocabulary } from './vocabulary';
import { extractWords, getSynonyms } from './words';

export type FoodIndex = {
  foods: readonly Food[];
  vocabulary: Vocabulary;
  /** Food indexes by the createPhraseKey of each whole name and alias. */
  phrases: Map<string, number[]>;
};

const QUALIFIER_START = /[,،(]/;

const BOOST_PER_PRIORITY = 0.3;
const USER_FOOD_PRIORITY = 3;

function getBoost(food: Food): number {
  const priority = food.source === 'user' ? USER_FOOD_PRIORITY : (food.searchPriority ?? 0);
  return 1 + priority * BOOST_PER_PRIORITY;
}

export function createPhraseKey(words: string[]): string {
  return words.map((word) => getSynonyms(word)[0]).join(' ');
}

/** A name also counts without its qualifier: "Koshari, homemade" is an exact match for "koshari". */
function listPhrases(food: Food): string[] {
  const phrases = [food.nameAr, food.nameEn, ...(food.aliases ?? [])];
  for (const name of [food.nameAr, food.nameEn]) {
    const qualifierIndex = name.search(QUALIFIER_START);
    if (qualifierIndex > 0) {
      phrases.push(name.slice(0, qualifierIndex));
    }
  }
  return phrases;
}

export function createFoodIndex(foods: readonly Food[]): FoodIndex {
  const stemCache = new Map<string, string[]>();
  const postingsByWord = new Map<string, Postings>();
  const phrases = new Map<string, number[]>();

  function addWord(word: string): Postings {
    const postings: Postings = new Map();
    getSynonyms(word).forEach((synonym) => postingsByWord.set(synonym, postings));
    return postings;
  }

  extractWords(UNLISTED_FOOD_WORDS.join(' ')).forEach(addWord);

  foods.forEach((food, foodIndex) => {
    const boost = getBoost(food);
    for (const phrase of listPhrases(food)) {
      const words = extractWords(phrase, stemCache);
      for (const word of words) {
        const postings = postingsByWord.get(word) ?? addWord(word);
        postings.set(foodIndex, Math.max(postings.get(foodIndex) ?? 0, boost / words.length));
      }
      const phraseKey = createPhraseKey(words);
      const foodIndexes = phrases.get(phraseKey) ?? [];
      foodIndexes.push(foodIndex);
      phrases.set(phraseKey, foodIndexes);
    }
  });

  return { foods, vocabulary: createVocabulary(postingsByWord), phrases };
}
