import { MIN_QUERY_LENGTH } from '../contract/limits';
import type { Suggestion } from '../contract/suggestions';
import { buildSuggestion } from './buildSuggestion';
import { SLIP_COST, SOUND_COST, UNFINISHED_WORD_COST, WRONG_LETTER_COST } from './editCosts';
import { switchKeyboardLayout } from './keyboardLayout';
import { hasLatinLetters } from './latinSpelling';
import { addMatchingProducts, lookUpTerm } from './matchProducts';
import { parseQuery, type ParsedQuery } from './parseQuery';
import {
  isFullWithoutGuesses,
  MAX_SUGGESTION_COUNT,
  type Candidate,
  type Ranking,
} from './ranking';
import type { SearchIndex } from './searchIndex';
import { foldCase } from './searchText';
import type { StockLookup } from './stockLookup';

const BY_EAR_MAX_COST = 2 * SOUND_COST;
const LAST_PASS_MAX_COST = 2 * WRONG_LETTER_COST;
/** Shorter words alone, as in «ко-т», occur in thousands of names and match only in order. */
const MIN_SELECTIVE_WORD_LENGTH = 3;
const MIN_STANDALONE_WORD_LENGTH = 4;

// The first pass that finds anything gives the result, so distant guesses never dilute near ones.
const CYRILLIC_QUERY_PASSES = [
  { isLayoutSwitched: false, maxCost: 0 },
  { isLayoutSwitched: false, maxCost: BY_EAR_MAX_COST },
  { isLayoutSwitched: false, maxCost: SLIP_COST },
  { isLayoutSwitched: false, maxCost: WRONG_LETTER_COST },
  { isLayoutSwitched: true, maxCost: SOUND_COST },
  { isLayoutSwitched: false, maxCost: SLIP_COST + UNFINISHED_WORD_COST },
  { isLayoutSwitched: false, maxCost: LAST_PASS_MAX_COST },
];
const LATIN_QUERY_PASSES = [
  { isLayoutSwitched: false, maxCost: 0 },
  { isLayoutSwitched: true, maxCost: 0 },
  { isLayoutSwitched: false, maxCost: BY_EAR_MAX_COST },
  { isLayoutSwitched: false, maxCost: SLIP_COST },
  { isLayoutSwitched: false, maxCost: WRONG_LETTER_COST },
  { isLayoutSwitched: true, maxCost: SLIP_COST },
  { isLayoutSwitched: false, maxCost: LAST_PASS_MAX_COST },
];

function rankProducts(
  index: SearchIndex,
  query: ParsedQuery,
  maxCost: number,
  stock: StockLookup,
): Candidate[] {
  if (query.joinedTerm.text.length < MIN_QUERY_LENGTH) return [];
  const ranking: Ranking = { query, stock, candidates: [] };
  if (
    maxCost === 0 &&
    lookUpTerm(index.nameTree, query.joinedTerm, 0).entryCount >= MAX_SUGGESTION_COUNT
  ) {
    // Nothing outranks a name that begins with the query, so enough of them end the search.
    addMatchingProducts(ranking, index.nameTree, [query.joinedTerm], maxCost);
    if (isFullWithoutGuesses(ranking)) return ranking.candidates;
  }
  addMatchingProducts(ranking, index.wordTree, [query.joinedTerm], maxCost);
  if (query.terms.some(({ text }) => text.length >= MIN_SELECTIVE_WORD_LENGTH)) {
    addMatchingProducts(ranking, index.wordTree, query.terms, maxCost);
  }
  return ranking.candidates;
}

/** For «нурофен от головы»: the products of the first term that begins a name or its ingredients. */
function rankByOneTerm(index: SearchIndex, query: ParsedQuery, stock: StockLookup): Candidate[] {
  if (query.terms.length < 2) return [];
  for (const { text, readings } of query.terms) {
    if (text.length < MIN_STANDALONE_WORD_LENGTH) continue;
    const termQuery = { ...query, joinedTerm: { text, readings }, terms: [] };
    const candidates = rankProducts(index, termQuery, BY_EAR_MAX_COST, stock).filter(
      ({ termMatches: [match] }) => match.start === 0 && match.isWholeWord,
    );
    if (candidates.length > 0) return candidates;
  }
  return [];
}

/** Returns up to 10 products, best first. The rules are described in docs/search.md. */
export function searchProducts(
  index: SearchIndex,
  queryText: string,
  stock: StockLookup,
): Suggestion[] {
  const foldedText = foldCase(queryText.trim().normalize());
  const typedQuery = parseQuery(foldedText, index.formPrefixes);
  const passes = hasLatinLetters(foldedText) ? LATIN_QUERY_PASSES : CYRILLIC_QUERY_PASSES;
  for (const { isLayoutSwitched, maxCost } of passes) {
    const query = isLayoutSwitched
      ? parseQuery(switchKeyboardLayout(foldedText), index.formPrefixes)
      : typedQuery;
    const candidates = rankProducts(index, query, maxCost, stock);
    if (candidates.length === 0) continue;
    return candidates.map((candidate) =>
      buildSuggestion(candidate, {
        isCorrected: isLayoutSwitched || candidate.cost > 0,
        stock,
      }),
    );
  }
  return rankByOneTerm(index, typedQuery, stock).map((candidate) =>
    buildSuggestion(candidate, { isCorrected: true, stock }),
  );
}
