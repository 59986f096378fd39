import type { Food } from '../food';
import { createPhraseKey, type FoodIndex } from './food-index';
import { matchWord } from './match-word';
import { extractQueryWords, isFunctionWordPrefix } from './words';

type SearchOptions = { limit?: number };

/** By food index. */
type Scores = Map<number, number>;

const DEFAULT_LIMIT = 100;
const MAX_QUERY_LENGTH = 200;

const EXACT_PHRASE_SCORE = 2;

/** Scores the foods that match every word. A partial match would be a different dish. */
function scoreWords(index: FoodIndex, words: string[]): Scores {
  let scores: Scores = new Map();
  for (const [wordIndex, word] of words.entries()) {
    const previousScores = scores;
    const nextScores: Scores = new Map();
    const matches = matchWord(index.vocabulary, word, wordIndex === words.length - 1);
    matches.forEach((quality, postings) => {
      postings.forEach((weight, foodIndex) => {
        const previousScore = wordIndex === 0 ? 0 : previousScores.get(foodIndex);
        if (previousScore !== undefined) {
          const score = previousScore + quality * (1 + weight);
          nextScores.set(foodIndex, Math.max(nextScores.get(foodIndex) ?? 0, score));
        }
      });
    });
    scores = nextScores;
    if (scores.size === 0) {
      break;
    }
  }
  return scores;
}

/** Returns the words as typed, followed by the readings to try when those match nothing. */
function listReadings(words: string[]): string[][] {
  const lastWord = words.at(-1);
  if (lastWord === undefined || words.length === 1) {
    return [words];
  }
  // "rice wit" is an unfinished "rice with", and "pop corn" is "popcorn".
  return [words, isFunctionWordPrefix(lastWord) ? words.slice(0, -1) : [words.join('')]];
}

function scoreQuery(index: FoodIndex, query: string): Scores {
  for (const words of listReadings(extractQueryWords(query))) {
    const scores = scoreWords(index, words);
    if (scores.size > 0) {
      new Set(index.phrases.get(createPhraseKey(words))).forEach((foodIndex) =>
        scores.set(foodIndex, (scores.get(foodIndex) ?? 0) + EXACT_PHRASE_SCORE),
      );
      return scores;
    }
  }
  return new Map();
}

/** Returns the best match first, and equal matches in list order. A blank query matches nothing. */
export function searchFoods(
  index: FoodIndex,
  query: string,
  { limit = DEFAULT_LIMIT }: SearchOptions = {},
): Food[] {
  const results: { food: Food; foodIndex: number; score: number }[] = [];
  scoreQuery(index, query.slice(0, MAX_QUERY_LENGTH)).forEach((score, foodIndex) => {
    const food = index.foods[foodIndex];
    if (food) {
      results.push({ food, foodIndex, score });
    }
  });

  return results
    .sort((first, second) => second.score - first.score || first.foodIndex - second.foodIndex)
    .slice(0, limit)
    .map(({ food }) => food);
}
