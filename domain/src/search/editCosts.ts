/** A letter that sounds like the right one, a doubled letter, a soft sign or a case ending. */
export const SOUND_COST = 1;
/** A letter left out, or two letters swapped. */
export const SLIP_COST = 3;
/** An unrelated letter, added or in place of the right one. */
export const WRONG_LETTER_COST = 4;
/** Added when a misspelt word matches only the beginning of a word. */
export const UNFINISHED_WORD_COST = 2;
/** Added when a misspelt word matches a word other than the first. */
export const INNER_WORD_COST = 2;

/** The highest total cost for a word, indexed by its length. Short words resemble too many names. */
const COST_LIMITS_BY_LENGTH = [0, 0, 0, 1, 3, 4, 5, 5, 6, 7, 8];
const LETTERS_PER_EDIT = 2;
const MAX_EDIT_COUNT = 4;

const SIMILAR_SOUNDS = 'ао ая еиэ ея ий иы ую бп вф гк гх дт жш зс сц сш шщ чщ ьъ'.split(' ');

export const SILENT_LETTER_CODES = listLetterCodes('ьъй');

/** Covers every letter code that a folded word can contain. */
const SIMILAR_CODES_BY_CODE = Array.from({ length: 'я'.charCodeAt(0) + 1 }, (_, letterCode) => {
  const letter = String.fromCharCode(letterCode);
  const groups = SIMILAR_SOUNDS.filter((group) => group.includes(letter));
  return listLetterCodes(groups.join('').replaceAll(letter, ''));
});

function listLetterCodes(letters: string): number[] {
  return Array.from(letters, (letter) => letter.charCodeAt(0));
}

export function getSimilarLetterCodes(letterCode: number): number[] {
  return SIMILAR_CODES_BY_CODE[letterCode];
}

export function getCostLimit(wordLength: number): number {
  return COST_LIMITS_BY_LENGTH[Math.min(wordLength, COST_LIMITS_BY_LENGTH.length - 1)];
}

export function getEditCountLimit(wordLength: number): number {
  return Math.min(MAX_EDIT_COUNT, Math.floor(wordLength / LETTERS_PER_EDIT));
}
