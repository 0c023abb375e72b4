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
const LETTERS_PER_EDIT = 3;
const MAX_EDIT_COUNT = 4;

const SIMILAR_SOUNDS = 'ао ая еиэ ея ий иы ую бп вф гк гх дт жш зс сц сш шщ чщ ьъ'.split(' ');
const SILENT_LETTER_CODES = Array.from('ьъй', (letter) => letter.charCodeAt(0));

/** Indexed by letter code; bit N is set when the letter is in `SIMILAR_SOUNDS[N]`. */
const SOUND_GROUP_MASKS = new Int32Array('я'.charCodeAt(0) + 1);
SIMILAR_SOUNDS.forEach((letters, groupIndex) => {
  for (const letter of letters) SOUND_GROUP_MASKS[letter.charCodeAt(0)] |= 1 << groupIndex;
});

export function getCostLimit(wordLength: number): number {
  return COST_LIMITS_BY_LENGTH[Math.min(wordLength, COST_LIMITS_BY_LENGTH.length - 1)];
}

export function getEditCountLimit(wordLength: number): number {
  return Math.min(MAX_EDIT_COUNT, Math.ceil(wordLength / LETTERS_PER_EDIT));
}

export function getSubstitutionCost(typedCode: number, expectedCode: number): number {
  const isSimilar = (SOUND_GROUP_MASKS[typedCode] & SOUND_GROUP_MASKS[expectedCode]) !== 0;
  return isSimilar ? SOUND_COST : WRONG_LETTER_COST;
}

function isInaudible(letterCode: number, previousCode: number): boolean {
  return letterCode === previousCode || SILENT_LETTER_CODES.includes(letterCode);
}

export function getOmissionCost(expectedCode: number, previousCode: number): number {
  return isInaudible(expectedCode, previousCode) ? SOUND_COST : SLIP_COST;
}

export function getInsertionCost(typedCode: number, previousCode: number): number {
  return isInaudible(typedCode, previousCode) ? SOUND_COST : WRONG_LETTER_COST;
}
