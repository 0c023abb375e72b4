const MIN_STEM_LENGTH = 3;

const NOUN_ENDINGS = 'а я у ю е и ы о ь й ом ем ам ям ах ях ов ев ами ями ия ии ию ием ией';
const ADJECTIVE_ENDINGS = 'ый ий ой ей ая яя ую ое ее ые ие ых их ым им ого его ому ему ыми ими';

const ENDINGS = new Set([
  ...NOUN_ENDINGS.split(' '),
  // With the suffix «ск» removed, «детский» and «детей» have one stem.
  ...ADJECTIVE_ENDINGS.split(' ').flatMap((ending) => [ending, `ск${ending}`]),
]);
const MAX_ENDING_LENGTH = Math.max(...Array.from(ENDINGS, (ending) => ending.length));

/** Tests `text.slice(start, end)`. An empty slice counts: it is the ending of «нурофен». */
export function isCaseEnding(text: string, start: number, end: number): boolean {
  if (end - start > MAX_ENDING_LENGTH) return false;
  return start === end || ENDINGS.has(text.slice(start, end));
}

export function removeCaseEnding(word: string): string {
  const minLength = Math.max(MIN_STEM_LENGTH, word.length - MAX_ENDING_LENGTH);
  for (let length = minLength; length < word.length; length += 1) {
    if (ENDINGS.has(word.slice(length))) return word.slice(0, length);
  }
  return word;
}
