import { compareMedicineIds } from '../catalogue/buildPacks';
import { replaceHomoglyphs } from '../catalogue/spelling';
import type { Pack } from '../contract/catalogue';
import { hasLatinLetters, replaceLatinBySound } from './latinSpelling';
import { compareByCodeUnits, createPrefixTree, type PrefixTree } from './prefixTree';
import { listPackQuantityKeys } from './quantityKeys';
import { createSearchText, foldCase, splitWords, type SearchText } from './searchText';

export interface IndexedPack {
  pack: Pack;
  ingredients: SearchText;
  formWords: string[];
  strengthKeys: string[];
  amountKeys: string[];
}

export interface IndexedProduct {
  name: SearchText;
  /** Packs with the product's commonest ingredients first, then «30 мг» before «30 мг/5 мл». */
  packs: IndexedPack[];
  /** The last tie-break: shorter names first, then alphabetical order. */
  sortOrder: number;
  /** The indexes in `SearchIndex.wordTree.entries` of its name's and ingredients' words. */
  wordEntryIndexes: number[];
}

/** One word of a trade name or of a list of ingredients. */
export interface IndexEntry {
  /** The letters from this word to the end of `text`, so «ношпа» is a prefix of the key for «но». */
  key: string;
  text: SearchText;
  /** The index of `key` in `text.letters`. */
  offset: number;
  wordLength: number;
  isName: boolean;
  products: IndexedProduct[];
}

export interface SearchIndex {
  /** Every word of every trade name and list of ingredients. */
  wordTree: PrefixTree<IndexEntry>;
  /** The first word of every trade name. */
  nameTree: PrefixTree<IndexEntry>;
  /** Every prefix of every word of the catalogue's dosage forms. */
  formPrefixes: Set<string>;
  productCount: number;
}

function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const result = results.get(text) ?? compute(text);
    results.set(text, result);
    return result;
  };
}

function countMedicines(packs: IndexedPack[], ingredients: SearchText): number {
  return packs.reduce(
    (sum, other) => sum + (other.ingredients === ingredients ? other.pack.makers.length : 0),
    0,
  );
}

function sortPacks(packs: IndexedPack[]): IndexedPack[] {
  return [...packs].sort(
    (left, right) =>
      countMedicines(packs, right.ingredients) - countMedicines(packs, left.ingredients) ||
      Number(left.pack.dosage.includes('/')) - Number(right.pack.dosage.includes('/')) ||
      compareMedicineIds(left.pack.medicineId, right.pack.medicineId),
  );
}

function createProducts(packGroups: Pack[][]): IndexedProduct[] {
  // Packs repeat these texts, and equal ingredients must be one object to share index entries.
  const getIngredients = memoizeByText(createSearchText);
  const getFormWords = memoizeByText((form) => splitWords(foldCase(form)));
  const getQuantityKeys = memoizeByText((text) => listPackQuantityKeys(foldCase(text)));
  const indexPack = (pack: Pack): IndexedPack => ({
    pack,
    ingredients: getIngredients(pack.activeIngredients.join(' + ')),
    formWords: getFormWords(pack.form),
    strengthKeys: getQuantityKeys(pack.dosage),
    amountKeys: getQuantityKeys(pack.packLabel),
  });
  return packGroups
    .map((packs) => ({ name: createSearchText(packs[0].tradeName), packs }))
    .sort(
      (left, right) =>
        left.name.letters.length - right.name.letters.length ||
        compareByCodeUnits(left.name.letters, right.name.letters),
    )
    .map(({ name, packs }, sortOrder) => ({
      name,
      packs: sortPacks(packs.map(indexPack)),
      sortOrder,
      wordEntryIndexes: [],
    }));
}

function groupByIngredients(products: IndexedProduct[]): Map<SearchText, IndexedProduct[]> {
  const groups = new Map<SearchText, IndexedProduct[]>();
  for (const product of products) {
    for (const ingredients of new Set(product.packs.map((pack) => pack.ingredients))) {
      const group = groups.get(ingredients) ?? [];
      group.push(product);
      groups.set(ingredients, group);
    }
  }
  return groups;
}

/** «L-Тироксин» and «Протафан HM» are also typed in Cyrillic alone. All spellings have one length. */
function listSpellings(letters: string): string[] {
  if (!hasLatinLetters(letters)) return [letters];
  return [...new Set([letters, replaceLatinBySound(letters), replaceHomoglyphs(letters)])];
}

function createEntries(text: SearchText, products: IndexedProduct[]): IndexEntry[] {
  const isName = text === products[0].name;
  return text.words.flatMap(({ offset, text: word }) =>
    listSpellings(text.letters.slice(offset)).map((key) => ({
      key,
      text,
      offset,
      wordLength: word.length,
      isName,
      products,
    })),
  );
}

function listFormPrefixes(products: IndexedProduct[]): string[] {
  const packs = products.flatMap((product) => product.packs);
  const formWords = new Set(packs.flatMap((pack) => pack.formWords));
  return [...formWords].flatMap((word) => Array.from(word, (_, index) => word.slice(0, index + 1)));
}

/** Each of `packGroups` holds all the packs of one product, and at least one. */
export function createSearchIndex(packGroups: Pack[][]): SearchIndex {
  const products = createProducts(packGroups);
  const nameEntries = products.flatMap((product) => createEntries(product.name, [product]));
  const ingredientEntries = [...groupByIngredients(products)].flatMap(([text, group]) =>
    createEntries(text, group),
  );
  const wordTree = createPrefixTree([...nameEntries, ...ingredientEntries]);
  wordTree.entries.forEach((entry, entryIndex) => {
    for (const product of entry.products) product.wordEntryIndexes.push(entryIndex);
  });
  return {
    wordTree,
    nameTree: createPrefixTree(
      wordTree.entries.filter((entry) => entry.isName && entry.offset === 0),
    ),
    formPrefixes: new Set(listFormPrefixes(products)),
    productCount: products.length,
  };
}
