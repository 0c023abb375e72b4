import { findTermPrefixes, matchEntry, type TermMatch, type TermPrefix } from './matchTerm';
import type { Term } from './parseQuery';
import type { PrefixTree } from './prefixTree';
import { hasMatchingPack } from './qualifiers';
import { addProduct, canEnterRanking, type Ranking } from './ranking';
import type { IndexedProduct, IndexEntry } from './searchIndex';

interface TermLookup {
  term: Term;
  prefixes: TermPrefix[];
  entryCount: number;
}

export function lookUpTerm(tree: PrefixTree, term: Term, maxCost: number): TermLookup {
  const prefixes = findTermPrefixes(tree, term, maxCost);
  const entryCount = prefixes.reduce((sum, { node }) => sum + node.end - node.start, 0);
  return { term, prefixes, entryCount };
}

/** Correcting every word of a long query multiplies the work, so only unknown words are corrected. */
function lookUpWord(tree: PrefixTree, term: Term, maxCost: number): TermLookup {
  const exactLookup = lookUpTerm(tree, term, 0);
  return exactLookup.entryCount > 0 || maxCost === 0
    ? exactLookup
    : lookUpTerm(tree, term, maxCost);
}

function compareMatches(left: TermMatch, right: TermMatch): number {
  return (
    left.cost - right.cost ||
    Number(right.entry.isName) - Number(left.entry.isName) ||
    Number(right.isWholeWord) - Number(left.isWholeWord)
  );
}

function isOverlapping(left: TermMatch, right: TermMatch): boolean {
  return left.entry.text === right.entry.text && left.start < right.end && right.start < left.end;
}

/** Finds the best match among the product's words that `earlierMatches` have not taken. */
function findBestMatch(
  entries: IndexEntry[],
  product: IndexedProduct,
  prefixes: TermPrefix[],
  earlierMatches: TermMatch[],
): TermMatch | undefined {
  let bestMatch: TermMatch | undefined;
  for (const prefix of prefixes) {
    for (const entryIndex of product.wordEntryIndexes) {
      if (entryIndex < prefix.node.start || entryIndex >= prefix.node.end) continue;
      const match = matchEntry(prefix, entries[entryIndex]);
      if (!match || earlierMatches.some((other) => isOverlapping(match, other))) continue;
      if (!bestMatch || compareMatches(match, bestMatch) < 0) bestMatch = match;
    }
  }
  return bestMatch;
}

/** Returns undefined when `product` lacks one of the terms. */
function matchOtherTerms(
  entries: IndexEntry[],
  product: IndexedProduct,
  firstMatch: TermMatch,
  lookups: TermLookup[],
): TermMatch[] | undefined {
  const termMatches = [firstMatch];
  for (const { term, prefixes } of lookups) {
    const match = findBestMatch(entries, product, prefixes, termMatches);
    if (match) termMatches.push(match);
    else if (!term.formQualifier || !hasMatchingPack(product, term.formQualifier)) return undefined;
  }
  return termMatches;
}

function addEntryProducts(
  ranking: Ranking,
  entries: IndexEntry[],
  match: TermMatch,
  otherLookups: TermLookup[],
): void {
  for (const product of match.entry.products) {
    const termMatches = matchOtherTerms(entries, product, match, otherLookups);
    if (termMatches) addProduct(ranking, product, termMatches);
  }
}

/** Adds to `ranking` the products that have all the `terms`. Several terms need the word tree. */
export function addMatchingProducts(
  ranking: Ranking,
  tree: PrefixTree<IndexEntry>,
  terms: Term[],
  maxCost: number,
): void {
  const lookups: TermLookup[] = [];
  let rarest: TermLookup | undefined;
  for (const term of terms) {
    const lookup =
      terms.length > 1 ? lookUpWord(tree, term, maxCost) : lookUpTerm(tree, term, maxCost);
    lookups.push(lookup);
    if (term.formQualifier) continue;
    if (lookup.entryCount === 0) return;
    if (!rarest || lookup.entryCount < rarest.entryCount) rarest = lookup;
  }
  const otherLookups = lookups.filter((lookup) => lookup !== rarest);
  // Names go first: once they fill the ranking, whole ingredients are rejected in one test.
  for (const isName of [true, false]) {
    for (const prefix of rarest?.prefixes ?? []) {
      for (let entryIndex = prefix.node.start; entryIndex < prefix.node.end; entryIndex += 1) {
        const entry = tree.entries[entryIndex];
        const match = entry.isName === isName ? matchEntry(prefix, entry) : undefined;
        if (match && canEnterRanking(ranking, match))
          addEntryProducts(ranking, tree.entries, match, otherLookups);
      }
    }
  }
}
