import { replaceHomoglyphs } from '../catalogue/spelling';
import { SOUND_COST } from './editCosts';
import {
  convertInternationalName,
  convertTransliteration,
  hasLatinLetters,
  removeAcidSuffix,
} from './latinSpelling';
import { findFormPrefixes, type Qualifier } from './qualifiers';
import { getQueryQuantityKey, QUANTITY_PATTERN } from './quantityKeys';
import { splitWords } from './searchText';
import { removeCaseEnding } from './wordEndings';

// A quantity, a code such as «в12», or a word.
const TOKEN_PATTERN = new RegExp(`${QUANTITY_PATTERN.source}|[a-zа-я]\\d+|р-р|[a-zа-я]+`, 'g');
// A preposition before a word, or the denominator of a concentration.
const FILLER_PATTERN =
  / (?:в|с|для|от|по)(?= [а-я]{3})| по(?= \d)| для$|\/[\d., ]*(?:мл|г|доза)(?![а-я])/g;

/** Bounds the work for one query. A longer name still matches through `joinedTerm`. */
const MAX_TOKEN_COUNT = 12;
/** Shorter words, such as «с» in «витамин с», must match: they tell medicines apart. */
const MIN_OPTIONAL_WORD_LENGTH = 3;
/** A shorter all-Latin query, such as "pa" or "kapo", consists of homoglyphs by chance. */
const MIN_HOMOGLYPH_WORD_LENGTH = 5;

/** One way to read a typed word. A `cost` above 0 marks a guess. */
interface Reading {
  text: string;
  cost: number;
}

/** A word that the trade name or the ingredients must contain. */
export interface Term {
  text: string;
  readings: Reading[];
  /** Present when a dosage form satisfies the term instead, as «т» in «нурофен т». */
  formQualifier?: Qualifier;
}

export interface ParsedQuery {
  foldedText: string;
  /** The whole query as one word, which matches whatever the spacing. */
  joinedTerm: Term;
  /** Empty for a query of one word. */
  terms: Term[];
  qualifiers: Qualifier[];
}

function listReadings(word: string, foldedQuery: string): Reading[] {
  const readings = [{ text: word, cost: 0 }];
  if (!hasLatinLetters(word)) return readings;
  readings.push({ text: convertTransliteration(word), cost: 0 });
  if (word.length >= MIN_HOMOGLYPH_WORD_LENGTH || /[а-я\d]/.test(foldedQuery)) {
    const text = replaceHomoglyphs(word);
    if (!hasLatinLetters(text)) readings.push({ text, cost: 0 });
  }
  readings.push({ text: convertInternationalName(word), cost: SOUND_COST });
  return readings.filter(
    ({ text }, index) => readings.findIndex((other) => other.text === text) === index,
  );
}

function createTerm(text: string, foldedQuery: string): Term {
  return { text, readings: listReadings(text, foldedQuery) };
}

function findFormQualifier(term: Term, catalogueFormPrefixes: Set<string>): Qualifier | undefined {
  for (const { text } of term.readings) {
    const formPrefixes = findFormPrefixes(text, catalogueFormPrefixes);
    if (formPrefixes.length > 0)
      return { kind: 'form', letters: removeCaseEnding(text), formPrefixes };
  }
  return undefined;
}

export function parseQuery(foldedText: string, catalogueFormPrefixes: Set<string>): ParsedQuery {
  const words = splitWords(foldedText);
  const joinedTerm = createTerm(words.join(''), foldedText);
  if (words.length <= 1) return { foldedText, joinedTerm, terms: [], qualifiers: [] };

  const wordTerms: Term[] = [];
  const qualifiers: Qualifier[] = [];
  const significantText = removeAcidSuffix(foldedText).replace(FILLER_PATTERN, '');
  for (const match of [...significantText.matchAll(TOKEN_PATTERN)].slice(0, MAX_TOKEN_COUNT)) {
    const [token, , digits] = match;
    if (digits) {
      const letters = digits.replace(/\D/g, '');
      qualifiers.push({ kind: 'quantity', letters, quantityKey: getQueryQuantityKey(match) });
    } else {
      const term = createTerm(token, foldedText);
      wordTerms.push({ ...term, formQualifier: findFormQualifier(term, catalogueFormPrefixes) });
    }
  }

  // In «кап 25» or «вода для инъекций» the words that look like a form are the name.
  if (wordTerms.every((term) => term.formQualifier)) {
    const terms = wordTerms.map(({ text, readings }) => ({ text, readings }));
    return { foldedText, joinedTerm, terms, qualifiers };
  }
  const terms: Term[] = [];
  for (const term of wordTerms) {
    if (term.formQualifier && term.text.length >= MIN_OPTIONAL_WORD_LENGTH) {
      // Forms go first: in «нурофен 200 сироп» the number is the volume, not a tablet's strength.
      qualifiers.unshift(term.formQualifier);
    } else {
      terms.push(term);
    }
  }
  return { foldedText, joinedTerm, terms, qualifiers };
}
