/** Letters that dialects pronounce alike, or that transliterations exchange. */
const SOUND_ALIKE_LETTERS = ['ثتط', 'سص', 'ذزظ', 'دض', 'قكغج', 'ckq', 'gj', 'sz'];

const SOUNDS = new Map(
  SOUND_ALIKE_LETTERS.flatMap((letters) =>
    Array.from(letters, (letter) => [letter, letters.charAt(0)] as const),
  ),
);

const VOWELS = /[aeiouyاوي]|[hه]$/g;

function getSound(letter: string): string {
  return SOUNDS.get(letter) ?? letter;
}

export function getInitialSound(word: string): string {
  return getSound(word.charAt(0));
}

export function getConsonantSounds(word: string): string {
  return word.replace(VOWELS, '').replace(/./g, getSound).replace(/(.)\1/g, '$1');
}
