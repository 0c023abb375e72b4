const LATIN_HOMOGLYPHS = 'abcehkmoptxyABCEHKMOPTXY';
const CYRILLIC_HOMOGLYPHS = 'авсенкмортхуАВСЕНКМОРТХУ';

export function replaceHomoglyphs(text: string): string {
  return text.replace(
    /[a-z]/gi,
    (letter) => CYRILLIC_HOMOGLYPHS[LATIN_HOMOGLYPHS.indexOf(letter)] ?? letter,
  );
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Drops trademark signs, footnote marks and the «~» placeholder, and makes all brackets round. */
export function cleanText(text: string): string {
  return collapseWhitespace(
    text
      .normalize('NFC')
      .replace(/[®™©*~]/g, ' ')
      .replace(/[‐-―−]/g, '-')
      .replace(/[[(]\s*/g, '(')
      .replace(/\s*[\])]/g, ')'),
  );
}

export function foldLetters(text: string): string {
  return replaceHomoglyphs(text.toLowerCase()).replace(/ё/g, 'е');
}

/**
 * Equal for texts that differ only in case, homoglyphs, spacing or punctuation.
 * A separator between digits is significant («1,75» and «175»), as is a trailing «+».
 */
export function getSpellingKey(text: string): string {
  return foldLetters(text)
    .replace(/(\d)[^\p{L}\d]+(?=\d)/gu, '$1_')
    .replace(/[^\p{L}\d_+]|\+(?!$)/gu, '');
}

/** `rest` starts at the first match of `pattern`, and is empty when there is none. */
export function splitAtPattern(text: string, pattern: RegExp): [before: string, rest: string] {
  const index = pattern.exec(text)?.index ?? text.length;
  return [text.slice(0, index), text.slice(index)];
}
