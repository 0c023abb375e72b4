import type { TextRange } from '../contract/suggestions';
import { getCostLimit, INNER_WORD_COST, SOUND_COST, UNFINISHED_WORD_COST } from './editCosts';
import { findPrefixes, type PrefixMatch } from './findPrefixes';
import type { Term } from './parseQuery';
import type { PrefixTree } from './prefixTree';
import type { IndexEntry } from './searchIndex';
import { isCaseEnding } from './wordEndings';

/** A tree node that one reading of `term` leads to. `matchEntry` decides for each entry under it. */
export interface TermPrefix extends PrefixMatch {
  term: Term;
  readingCost: number;
  costLimit: number;
}

/** A term found at one entry. The range is of `entry.text.letters`. */
export interface TermMatch extends TextRange {
  term: Term;
  entry: IndexEntry;
  cost: number;
  isWholeWord: boolean;
}

/** Another case ending matches even when `maxCost` is 0. */
export function findTermPrefixes(tree: PrefixTree, term: Term, maxCost: number): TermPrefix[] {
  const prefixes: TermPrefix[] = [];
  for (const { text, cost: readingCost } of term.readings) {
    // Only Cyrillic readings are corrected, and never digits: another number is another medicine.
    const maxEditCost = /[\da-z]/.test(text) ? 0 : Math.min(maxCost, getCostLimit(text.length));
    const costLimit = Math.max(maxEditCost, SOUND_COST);
    for (const { node, editCost, isStem } of findPrefixes(tree, text, maxEditCost)) {
      // Edits can shorten a word to a prefix that is too short to be corrected.
      if (editCost > 0 && getCostLimit(node.depth) === 0) continue;
      prefixes.push({ node, editCost, isStem, term, readingCost, costLimit });
    }
  }
  return prefixes;
}

/** Counts the letters between the first `length` letters of `entry.key` and the end of a word. */
function countLettersToWordEnd(entry: IndexEntry, length: number): number {
  if (length <= entry.wordLength) return entry.wordLength - length;
  const end = entry.offset + length;
  const nextWord = entry.text.words.find((word) => word.offset >= end);
  return (nextWord?.offset ?? entry.text.letters.length) - end;
}

export function matchEntry(prefix: TermPrefix, entry: IndexEntry): TermMatch | undefined {
  const { term, node, editCost, isStem } = prefix;
  const remainingLength = countLettersToWordEnd(entry, node.depth);
  const isWholeWord = isStem || remainingLength === 0;
  let cost = editCost;
  if (isStem) cost += SOUND_COST;
  if (editCost > 0 && !isWholeWord) cost += UNFINISHED_WORD_COST;
  if (editCost > 0 && entry.offset > 0) cost += INNER_WORD_COST;
  if (cost > prefix.costLimit) return undefined;
  if (isStem && !isCaseEnding(entry.key, node.depth, node.depth + remainingLength))
    return undefined;
  const start = entry.offset;
  return {
    term,
    entry,
    start,
    end: start + node.depth,
    cost: cost + prefix.readingCost,
    isWholeWord,
  };
}
