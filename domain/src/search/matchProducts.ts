import { groupItems } from '../catalogue/collections';
import { matchTerm, type TermMatch } from './matchTerm';
import type { Term } from './parseQuery';
import { hasMatchingPack } from './qualifiers';
import type { IndexedProduct, SearchIndex } from './searchIndex';
import type { SearchText } from './searchText';

export type ProductVisitor = (product: IndexedProduct, termMatches: TermMatch[]) => void;

interface TermLookup {
  term: Term;
  matchesByText: Map<SearchText, TermMatch[]>;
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

/** Returns undefined when `product` lacks one of the terms. No two terms match the same letters. */
function matchOtherTerms(
  product: IndexedProduct,
  firstMatch: TermMatch,
  lookups: TermLookup[],
): TermMatch[] | undefined {
  const termMatches = [firstMatch];
  for (const { term, matchesByText } of lookups) {
    let bestMatch: TermMatch | undefined;
    for (const text of [product.name, ...product.packs.map((pack) => pack.ingredients)]) {
      for (const match of matchesByText.get(text) ?? []) {
        if (termMatches.some((other) => isOverlapping(match, other))) continue;
        if (!bestMatch || compareMatches(match, bestMatch) < 0) bestMatch = match;
      }
    }
    if (bestMatch) termMatches.push(bestMatch);
    else if (!term.formQualifier || !hasMatchingPack(product, term.formQualifier)) return undefined;
  }
  return termMatches;
}

/** Calls `visitProduct`, possibly more than once, for each product that has all the `terms`. */
export function matchProducts(
  index: SearchIndex,
  terms: Term[],
  maxCost: number,
  visitProduct: ProductVisitor,
): void {
  const results: { term: Term; matches: TermMatch[] }[] = [];
  let rarest: (typeof results)[number] | undefined;
  for (const term of terms) {
    const result = { term, matches: matchTerm(index, term, maxCost) };
    results.push(result);
    if (term.formQualifier) continue;
    if (result.matches.length === 0) return;
    if (!rarest || result.matches.length < rarest.matches.length) rarest = result;
  }
  const lookups = results
    .filter((result) => result !== rarest)
    .map(({ term, matches }) => ({
      term,
      matchesByText: groupItems(matches, ({ entry }) => entry.text),
    }));
  for (const match of rarest?.matches ?? []) {
    for (const product of match.entry.products) {
      const termMatches = matchOtherTerms(product, match, lookups);
      if (termMatches) visitProduct(product, termMatches);
    }
  }
}
