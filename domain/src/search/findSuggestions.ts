import { MIN_QUERY_LENGTH } from '../contract/limits';
import type { Suggestion } from '../contract/suggestions';
import { buildSuggestion } from './buildSuggestion';
import { SLIP_COST, SOUND_COST, WRONG_LETTER_COST } from './editCosts';
import { switchKeyboardLayout } from './keyboardLayout';
import { matchProducts } from './matchProducts';
import { parseQuery, type ParsedQuery, type Term } from './parseQuery';
import { createCandidate, insertCandidate, type Candidate, type StockPredicate } from './ranking';
import type { SearchIndex } from './searchIndex';
import { foldCase } from './searchText';

const BY_EAR_MAX_COST = 2 * SOUND_COST;
const MIN_STANDALONE_WORD_LENGTH = 4;

/** The first pass that finds anything gives the result, so distant guesses never dilute near ones. */
const PASSES = [
  { isLayoutSwitched: false, maxCost: 0 },
  { isLayoutSwitched: true, maxCost: 0 },
  { isLayoutSwitched: false, maxCost: BY_EAR_MAX_COST },
  { isLayoutSwitched: false, maxCost: WRONG_LETTER_COST },
  { isLayoutSwitched: true, maxCost: SLIP_COST },
  { isLayoutSwitched: false, maxCost: 2 * WRONG_LETTER_COST },
];

function rankProducts(
  index: SearchIndex,
  query: ParsedQuery,
  maxCost: number,
  isPackInStock: StockPredicate,
): Candidate[] {
  const ranking: Candidate[] = [];
  if (query.joinedTerm.text.length < MIN_QUERY_LENGTH) return ranking;
  const addProducts = (terms: Term[]): void =>
    matchProducts(index, terms, maxCost, (product, termMatches) => {
      insertCandidate(ranking, createCandidate(product, termMatches, query), isPackInStock);
    });
  addProducts([query.joinedTerm]);
  addProducts(query.terms);
  return ranking;
}

/** For «нурофен от головы»: the products of the first term that begins a name or its ingredients. */
function rankByOneTerm(
  index: SearchIndex,
  query: ParsedQuery,
  isPackInStock: StockPredicate,
): Candidate[] {
  if (query.terms.length < 2) return [];
  for (const { text, readings } of query.terms) {
    if (text.length < MIN_STANDALONE_WORD_LENGTH) continue;
    const termQuery = { ...query, joinedTerm: { text, readings }, terms: [] };
    const ranking = rankProducts(index, termQuery, BY_EAR_MAX_COST, isPackInStock).filter(
      ({ termMatches: [match] }) => match.start === 0 && match.isWholeWord,
    );
    if (ranking.length > 0) return ranking;
  }
  return [];
}

/** Returns up to 10 products, best first. The rules are described in docs/search.md. */
export function findSuggestions(
  index: SearchIndex,
  queryText: string,
  isPackInStock: StockPredicate,
): Suggestion[] {
  const buildSuggestions = (ranking: Candidate[], isGuess: boolean): Suggestion[] =>
    ranking.map((candidate) =>
      buildSuggestion(candidate, isGuess || candidate.cost > 0, isPackInStock),
    );

  const foldedText = foldCase(queryText.trim().normalize());
  const typedQuery = parseQuery(foldedText, index.formPrefixes);
  for (const { isLayoutSwitched, maxCost } of PASSES) {
    const query = isLayoutSwitched
      ? parseQuery(switchKeyboardLayout(foldedText), index.formPrefixes)
      : typedQuery;
    const ranking = rankProducts(index, query, maxCost, isPackInStock);
    if (ranking.length > 0) return buildSuggestions(ranking, isLayoutSwitched);
  }
  return buildSuggestions(rankByOneTerm(index, typedQuery, isPackInStock), true);
}
