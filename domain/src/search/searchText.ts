import type { TextRange } from '../contract/suggestions';

const WORD_PATTERN = /[a-zа-я]+|\d+/g;

export interface Word {
  text: string;
  /** The index of the word in `SearchText.letters`. */
  offset: number;
  /** The index of the word in `SearchText.source`. */
  sourceOffset: number;
}

/** A trade name or a list of ingredients, prepared for matching. */
export interface SearchText {
  source: string;
  /** The folded words, joined without separators. */
  letters: string;
  words: Word[];
}

export function foldCase(text: string): string {
  return text.toLowerCase().replaceAll('ё', 'е');
}

export function splitWords(foldedText: string): string[] {
  return foldedText.match(WORD_PATTERN) ?? [];
}

export function createSearchText(source: string): SearchText {
  const words: Word[] = [];
  let offset = 0;
  for (const match of foldCase(source).matchAll(WORD_PATTERN)) {
    words.push({ text: match[0], offset, sourceOffset: match.index });
    offset += match[0].length;
  }
  return { source, letters: words.map((word) => word.text).join(''), words };
}

/** Maps ranges of `text.letters` that begin at a word to sorted, disjoint ranges of `text.source`. */
export function mapToSourceRanges(text: SearchText, letterRanges: TextRange[]): TextRange[] {
  if (letterRanges.length === 0) return [];
  const sourceRanges: TextRange[] = [];
  for (const word of text.words) {
    let matchedLength = 0;
    for (const { start, end } of letterRanges) {
      if (start <= word.offset) matchedLength = Math.max(matchedLength, end - word.offset);
    }
    if (matchedLength > 0) {
      const start = word.sourceOffset;
      sourceRanges.push({ start, end: start + Math.min(matchedLength, word.text.length) });
    }
  }
  return sourceRanges;
}
