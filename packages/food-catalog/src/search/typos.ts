import { getConsonantSounds } from './sounds';
import { getWordTree, type Vocabulary } from './vocabulary';

const MIN_LENGTH_FOR_RESPELLING = 4;
/** In a shorter word, another consonant usually names another food: زردة and زبدة, taco and taro. */
const MIN_LENGTH_FOR_ANY_TYPO = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

function isLikelyTypo(word: string, candidate: string, editDistance: number): boolean {
  return (
    (editDistance === 1 && candidate.length >= MIN_LENGTH_FOR_ANY_TYPO) ||
    getConsonantSounds(word) === getConsonantSounds(candidate)
  );
}

/** The edit distance counts two swapped letters as two edits. */
function listTranspositions(word: string): string[] {
  const transpositions: string[] = [];
  for (let index = 1; index < word.length - 1; index += 1) {
    transpositions.push(
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
    );
  }
  return transpositions;
}

/** Returns the vocabulary words that `word` may be a misspelling of. */
export function correctTypo(vocabulary: Vocabulary, word: string): string[] {
  if (word.length < MIN_LENGTH_FOR_RESPELLING) {
    return [];
  }
  const wordTree = getWordTree(vocabulary, word);
  const findCandidates = (maxDistance: number): string[] =>
    [...wordTree.fuzzyGet(word, maxDistance)]
      .filter(([candidate, [, editDistance]]) => isLikelyTypo(word, candidate, editDistance))
      .map(([candidate]) => candidate);

  const candidates = [
    ...listTranspositions(word).filter((candidate) => wordTree.has(candidate)),
    ...findCandidates(1),
  ];
  return candidates.length === 0 && word.length >= MIN_LENGTH_FOR_TWO_EDITS
    ? findCandidates(2)
    : candidates;
}
