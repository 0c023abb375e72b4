import type { TextRange } from '../contract/suggestions';
import { getCostLimit, INNER_WORD_COST, SOUND_COST, UNFINISHED_WORD_COST } from './editCosts';
import { findPrefixes, type PrefixMatch } from './findPrefixes';
import type { Term } from './parseQuery';
import type { IndexEntry, SearchIndex } from './searchIndex';
import { isCaseEnding } from './wordEndings';

/** A term found at one entry. The range is of `entry.text.letters`. */
export interface TermMatch extends TextRange {
  term: Term;
  entry: IndexEntry;
  cost: number;
  isWholeWord: boolean;
}

/** Counts the letters between the first `length` letters of `entry.key` and the end of a word. */
function countLettersToWordEnd(entry: IndexEntry, length: number): number {
  if (length <= entry.wordLength) return entry.wordLength - length;
  const end = entry.offset + length;
  const nextWord = entry.text.words.find((word) => word.offset >= end);
  return (nextWord?.offset ?? entry.text.letters.length) - end;
}

function matchEntry(
  term: Term,
  entry: IndexEntry,
  prefix: PrefixMatch,
  readingCost: number,
  costLimit: number,
): TermMatch | undefined {
  const length = prefix.node.depth;
  const remainingLength = countLettersToWordEnd(entry, length);
  const isWholeWord = prefix.isStem || remainingLength === 0;
  let cost = prefix.editCost;
  if (prefix.isStem) {
    if (!isCaseEnding(entry.key.slice(length, length + remainingLength))) return undefined;
    cost += SOUND_COST;
  } else if (cost > 0 && !isWholeWord) {
    cost += UNFINISHED_WORD_COST;
  }
  if (prefix.editCost > 0 && entry.offset > 0) cost += INNER_WORD_COST;
  if (cost > costLimit) return undefined;
  return {
    term,
    entry,
    start: entry.offset,
    end: entry.offset + length,
    cost: cost + readingCost,
    isWholeWord,
  };
}

/** An entry can appear more than once in the result. Case endings match even when `maxCost` is 0. */
export function matchTerm(index: SearchIndex, term: Term, maxCost: number): TermMatch[] {
  const matches: TermMatch[] = [];
  for (const reading of term.readings) {
    // Digits earn no corrections: another number is another medicine.
    const maxEditCost = Math.min(maxCost, getCostLimit(reading.text.replace(/\d/g, '').length));
    const costLimit = Math.max(maxEditCost, SOUND_COST);
    for (const prefix of findPrefixes(index.tree, reading.text, maxEditCost)) {
      for (let entryIndex = prefix.node.start; entryIndex < prefix.node.end; entryIndex += 1) {
        const match = matchEntry(term, index.entries[entryIndex], prefix, reading.cost, costLimit);
        if (match) matches.push(match);
      }
    }
  }
  return matches;
}
