import { getSpellingKey } from '../catalogue/spelling';
import type { Pack } from '../contract/catalogue';
import type { TermMatch } from './matchTerm';
import type { ParsedQuery } from './parseQuery';
import { matchQualifiers, type QualifierMatch } from './qualifiers';
import type { IndexedProduct } from './searchIndex';

const MAX_SUGGESTION_COUNT = 10;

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

export type StockPredicate = (pack: Pack) => boolean;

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

function getTier(termMatches: TermMatch[], isComplete: boolean, query: ParsedQuery): number {
  const isWholeWords = termMatches.every((match) => match.isWholeWord);
  if (!termMatches.every((match) => match.entry.isName)) {
    return isWholeWords ? TIERS.wholeIngredientWords : TIERS.ingredientWords;
  }
  if (!termMatches.some((match) => match.start === 0)) return TIERS.innerWords;
  const { term, entry } = termMatches[0];
  if (term !== query.joinedTerm)
    return isWholeWords ? TIERS.wholeWordsWithFirst : TIERS.wordsWithFirst;
  if (isComplete && getSpellingKey(entry.text.source) === getSpellingKey(query.foldedText))
    return TIERS.exactName;
  return isWholeWords ? TIERS.wholeWordPrefix : TIERS.prefix;
}

export function createCandidate(
  product: IndexedProduct,
  termMatches: TermMatch[],
  query: ParsedQuery,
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
  return { product, termMatches, qualifierMatch, cost, tier, isComplete, isInStock: true };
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

/** Inserts `candidate` into `ranking`, which keeps the best candidates in order, one per product. */
export function insertCandidate(
  ranking: Candidate[],
  candidate: Candidate,
  isPackInStock: StockPredicate,
): void {
  // Stock is looked up only for a candidate that would enter the ranking if it were stocked.
  const lastCandidate = ranking.at(MAX_SUGGESTION_COUNT - 1);
  if (lastCandidate && compareCandidates(candidate, lastCandidate) >= 0) return;
  candidate.isInStock = candidate.product.packs.some(({ pack }) => isPackInStock(pack));

  const duplicateIndex = ranking.findIndex(({ product }) => product === candidate.product);
  if (duplicateIndex >= 0) {
    if (compareCandidates(candidate, ranking[duplicateIndex]) >= 0) return;
    ranking.splice(duplicateIndex, 1);
  }
  const nextIndex = ranking.findIndex((other) => compareCandidates(candidate, other) < 0);
  ranking.splice(nextIndex >= 0 ? nextIndex : ranking.length, 0, candidate);
  if (ranking.length > MAX_SUGGESTION_COUNT) ranking.pop();
}
