import { getSpellingKey } from '../catalogue/spelling';
import type { TermMatch } from './matchTerm';
import type { ParsedQuery } from './parseQuery';
import { matchQualifiers, type QualifierMatch } from './qualifiers';
import type { IndexedProduct } from './searchIndex';
import { isProductInStock, type StockLookup } from './stockLookup';

export const MAX_SUGGESTION_COUNT = 10;

/** Where the terms were found. Lower is better. */
const TIERS = {
  exactName: 0,
  wholeWordPrefix: 1,
  prefix: 2,
  wholeWordsWithFirst: 3,
  wordsWithFirst: 4,
  innerWords: 5,
  wholeIngredientWords: 6,
  ingredientWords: 7,
};

export interface Candidate {
  product: IndexedProduct;
  termMatches: TermMatch[];
  qualifierMatch: QualifierMatch;
  cost: number;
  tier: number;
  /** True when the query covers the whole name or all the ingredients. */
  isComplete: boolean;
  isInStock: boolean;
}

export interface Ranking {
  query: ParsedQuery;
  stock: StockLookup;
  /** The best candidates so far, in order, one per product. */
  candidates: Candidate[];
}

function getTier(termMatches: TermMatch[], isComplete: boolean, query: ParsedQuery): number {
  const isWholeWords = termMatches.every((match) => match.isWholeWord);
  if (!termMatches.every((match) => match.entry.isName)) {
    return isWholeWords ? TIERS.wholeIngredientWords : TIERS.ingredientWords;
  }
  if (!termMatches.some((match) => match.start === 0)) return TIERS.innerWords;
  const { term, entry, cost } = termMatches[0];
  if (term !== query.joinedTerm)
    return isWholeWords ? TIERS.wholeWordsWithFirst : TIERS.wordsWithFirst;
  const isExactName =
    isComplete &&
    cost === 0 &&
    getSpellingKey(entry.text.source) === getSpellingKey(query.foldedText);
  if (isExactName) return TIERS.exactName;
  return isWholeWords ? TIERS.wholeWordPrefix : TIERS.prefix;
}

function createCandidate(
  product: IndexedProduct,
  termMatches: TermMatch[],
  { query, stock }: Ranking,
): Candidate {
  let cost = 0;
  let matchedLength = 0;
  for (const match of termMatches) {
    cost += match.cost;
    matchedLength += match.end - match.start;
  }
  const { entry, isWholeWord } = termMatches[0];
  const isComplete = isWholeWord && matchedLength >= entry.text.letters.length;
  const tier = getTier(termMatches, isComplete, query);
  const qualifierMatch = matchQualifiers(product, query.qualifiers);
  return {
    product,
    termMatches,
    qualifierMatch,
    cost,
    tier,
    isComplete,
    isInStock: isProductInStock(stock, product),
  };
}

function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    left.cost - right.cost ||
    left.tier - right.tier ||
    left.qualifierMatch.unmatchedCount - right.qualifierMatch.unmatchedCount ||
    right.qualifierMatch.nameRanges.length - left.qualifierMatch.nameRanges.length ||
    Number(right.isComplete) - Number(left.isComplete) ||
    Number(right.isInStock) - Number(left.isInStock) ||
    left.product.sortOrder - right.product.sortOrder
  );
}

/** Returns undefined while the ranking has room. */
function getLastCandidate({ candidates }: Ranking): Candidate | undefined {
  return candidates.length < MAX_SUGGESTION_COUNT
    ? undefined
    : candidates[MAX_SUGGESTION_COUNT - 1];
}

export function isFullWithoutGuesses(ranking: Ranking): boolean {
  return getLastCandidate(ranking)?.cost === 0;
}

/** A cheap test that is false only when no candidate with `match` can outrank the last one. */
export function canEnterRanking(ranking: Ranking, match: TermMatch): boolean {
  const lastCandidate = getLastCandidate(ranking);
  if (!lastCandidate) return true;
  if (match.cost !== lastCandidate.cost) return match.cost < lastCandidate.cost;
  return match.entry.isName || lastCandidate.tier >= TIERS.wholeIngredientWords;
}

export function addProduct(
  ranking: Ranking,
  product: IndexedProduct,
  termMatches: TermMatch[],
): void {
  const { candidates } = ranking;
  const candidate = createCandidate(product, termMatches, ranking);
  const lastCandidate = getLastCandidate(ranking);
  if (lastCandidate && compareCandidates(candidate, lastCandidate) >= 0) return;

  // The candidate replaces its product's earlier one, or else the last, and then moves up.
  let index = candidates.findIndex((other) => other.product === product);
  if (index < 0) index = Math.min(candidates.length, MAX_SUGGESTION_COUNT - 1);
  else if (compareCandidates(candidate, candidates[index]) >= 0) return;
  for (; index > 0 && compareCandidates(candidate, candidates[index - 1]) < 0; index -= 1) {
    candidates[index] = candidates[index - 1];
  }
  candidates[index] = candidate;
}
