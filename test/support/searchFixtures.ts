import { buildPacks } from '@medunitsa/domain/catalogue/buildPacks';
import type { CatalogueRow } from '@medunitsa/domain/catalogue/catalogueRow';
import { groupItems } from '@medunitsa/domain/catalogue/collections';
import type { Suggestion } from '@medunitsa/domain/contract/suggestions';
import { findSuggestions } from '@medunitsa/domain/search/findSuggestions';
import { createSearchIndex } from '@medunitsa/domain/search/searchIndex';

type SearchRow = Partial<CatalogueRow> & { tradeName: string; isInStock?: boolean };

/** Returns a search over `rows`. A row's medicine id is its 1-based index. */
export function createTestSearch(rows: SearchRow[]): (queryText: string) => Suggestion[] {
  const packs = buildPacks(
    rows.map((row, index) => ({
      medicineId: String(index + 1),
      activeIngredients: '',
      form: 'таблетки',
      dosage: '',
      packSize: 20,
      packText: '',
      manufacturer: 'Синтез',
      barcode: null,
      prescriptionRequired: null,
      restricted: null,
      ...row,
    })),
  );
  const products = [...groupItems(packs, ({ productKey }) => productKey).values()];
  const index = createSearchIndex(products.map((group) => group.map(({ pack }) => pack)));
  return (queryText) =>
    findSuggestions(
      index,
      queryText,
      (pack) => rows[Number(pack.medicineId) - 1].isInStock ?? false,
    );
}
