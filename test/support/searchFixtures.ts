import { buildPacks } from '@medunitsa/domain/catalogue/buildPacks';
import type { CatalogueRow } from '@medunitsa/domain/catalogue/catalogueRow';
import { groupItems } from '@medunitsa/domain/catalogue/collections';
import type { Suggestion } from '@medunitsa/domain/contract/suggestions';
import { createSearchIndex } from '@medunitsa/domain/search/searchIndex';
import { searchProducts } from '@medunitsa/domain/search/searchProducts';
import { createStockLookup } from '@medunitsa/domain/search/stockLookup';
import { buildCatalogueRow } from './catalogueRows';

type SearchRow = Partial<CatalogueRow> & { tradeName: string; isInStock?: boolean };

/** Returns a search over `rows`. A row's medicine id is its 1-based index. */
export function createTestSearch(rows: SearchRow[]): (queryText: string) => Suggestion[] {
  const packs = buildPacks(
    rows.map((row, index) => ({
      medicineId: String(index + 1),
      ...buildCatalogueRow({ activeIngredients: '', dosage: '', ...row }),
    })),
  );
  const products = [...groupItems(packs, ({ productKey }) => productKey).values()];
  const index = createSearchIndex(products.map((group) => group.map(({ pack }) => pack)));
  return (queryText) =>
    searchProducts(
      index,
      queryText,
      createStockLookup(index, (pack) => rows[Number(pack.medicineId) - 1].isInStock ?? false),
    );
}
