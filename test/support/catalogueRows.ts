import { buildPacks } from '@medunitsa/domain/catalogue/buildPacks';
import type { CatalogueRow } from '@medunitsa/domain/catalogue/catalogueRow';
import type { Pack } from '@medunitsa/domain/contract/catalogue';

export function buildCatalogueRow(fields: Partial<CatalogueRow> = {}): CatalogueRow {
  return {
    tradeName: 'Парацетамол',
    activeIngredients: 'Парацетамол',
    form: 'таблетки',
    dosage: '500 мг',
    packSize: 20,
    packText: '',
    manufacturer: 'Синтез',
    barcode: null,
    prescriptionRequired: null,
    restricted: null,
    ...fields,
  };
}

/** The medicine ids are "1", "2" and so on, in the order of `rows`. */
export function buildPacksFromRows(...rows: Partial<CatalogueRow>[]): Pack[] {
  const medicineRows = rows.map((fields, index) => ({
    ...buildCatalogueRow(fields),
    medicineId: String(index + 1),
  }));
  return buildPacks(medicineRows).map(({ pack }) => pack);
}
