import type { TextRange } from '../contract/suggestions';
import type { IndexedPack, IndexedProduct } from './searchIndex';
import { removeCaseEnding } from './wordEndings';

/** A strength, amount or form in a query. `letters` is how it would appear in a trade name. */
export type Qualifier =
  | { kind: 'quantity'; letters: string; quantityKey: string }
  | { kind: 'form'; letters: string; formPrefixes: string[] };

export interface QualifierMatch {
  /** Empty when no qualifier describes any of the product's packs. */
  preferredPacks: IndexedPack[];
  /** The qualifiers found in the trade name, as ranges of its `letters`. */
  nameRanges: TextRange[];
  unmatchedCount: number;
}

const EMPTY_MATCH: QualifierMatch = { preferredPacks: [], nameRanges: [], unmatchedCount: 0 };

const INJECTION_PREFIXES = ['инъекц', 'внутримыш', 'внутривен', 'подкожн'];

/** Stems that shoppers use and catalogues do not, with the prefixes of the catalogue's words. */
const FORM_SYNONYMS = new Map([
  ['свеч', ['суппозитор']],
  ['свечк', ['суппозитор']],
  ['укол', INJECTION_PREFIXES],
  ['ампул', INJECTION_PREFIXES],
  ['амп', INJECTION_PREFIXES],
  ['инъекц', INJECTION_PREFIXES],
  ['сироп', ['сироп', 'суспензи']],
  ['нос', ['назальн']],
  ['уше', ['ушн']],
  ['р-р', ['раствор']],
  ['таблеток', ['таблет']],
  ['капел', ['капл']],
  ['порошк', ['порош']],
]);

/** Returns an empty array when `word` describes no dosage form. */
export function findFormPrefixes(word: string, catalogueFormPrefixes: Set<string>): string[] {
  const stem = removeCaseEnding(word);
  return FORM_SYNONYMS.get(stem) ?? (catalogueFormPrefixes.has(stem) ? [stem] : []);
}

function filterPacks(packs: IndexedPack[], qualifier: Qualifier): IndexedPack[] {
  if (qualifier.kind === 'form') {
    return packs.filter(({ formWords }) =>
      formWords.some((word) => qualifier.formPrefixes.some((prefix) => word.startsWith(prefix))),
    );
  }
  // «амброксол 30» means 30 мг where that strength exists, and 30 tablets only otherwise.
  const strengthPacks = packs.filter((pack) => pack.strengthKeys.includes(qualifier.quantityKey));
  if (strengthPacks.length > 0) return strengthPacks;
  return packs.filter((pack) => pack.amountKeys.includes(qualifier.quantityKey));
}

export function hasMatchingPack(product: IndexedProduct, qualifier: Qualifier): boolean {
  return filterPacks(product.packs, qualifier).length > 0;
}

/** Narrows the packs by each qualifier in turn, skipping one that would leave none. */
export function matchQualifiers(
  { name, packs }: IndexedProduct,
  qualifiers: Qualifier[],
): QualifierMatch {
  if (qualifiers.length === 0) return EMPTY_MATCH;
  const match: QualifierMatch = { preferredPacks: [], nameRanges: [], unmatchedCount: 0 };
  for (const qualifier of qualifiers) {
    const word = name.words.find(({ offset }) =>
      name.letters.startsWith(qualifier.letters, offset),
    );
    if (word)
      match.nameRanges.push({ start: word.offset, end: word.offset + qualifier.letters.length });
    // Every pack of «Нурофен для детей» is for children, whatever its form says.
    if (word && qualifier.kind === 'form') continue;

    const remainingPacks = filterPacks(
      match.preferredPacks.length > 0 ? match.preferredPacks : packs,
      qualifier,
    );
    if (remainingPacks.length > 0) match.preferredPacks = remainingPacks;
    else if (!word) match.unmatchedCount += 1;
  }
  return match;
}
