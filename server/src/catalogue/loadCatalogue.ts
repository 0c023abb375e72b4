import { createPackIndex, type PackIndex } from '@medunitsa/domain/catalogue/packIndex';
import type { Pack } from '@medunitsa/domain/contract/catalogue';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { medicines, packs, products } from '../db/schema/catalogue';

export interface CatalogueEntry {
  packId: number;
  productId: number;
  pack: Pack;
}

/** An immutable snapshot; an import produces a new object. */
export interface Catalogue {
  entries: CatalogueEntry[];
  entriesByMedicineId: Map<string, CatalogueEntry>;
  packIndex: PackIndex;
}

export async function loadCatalogue(db: Database): Promise<Catalogue> {
  const rows = await db
    .select({
      packRow: packs,
      tradeName: products.tradeName,
      makers: sql<Pack['makers']>`json_agg(
        json_build_object('medicineId', ${medicines.id}::text, 'manufacturer', ${medicines.manufacturer})
        order by ${medicines.id})`,
    })
    .from(packs)
    .innerJoin(products, eq(products.id, packs.productId))
    .innerJoin(medicines, eq(medicines.packId, packs.id))
    .groupBy(packs.id, products.id)
    .orderBy(packs.id);
  const entries = rows.map(({ packRow: { id, key, productId, ...fields }, tradeName, makers }) => ({
    packId: id,
    productId,
    pack: { ...fields, tradeName, makers, medicineId: makers[0].medicineId },
  }));
  const entriesByMedicineId = new Map(
    entries.flatMap((entry) =>
      entry.pack.makers.map((maker) => [maker.medicineId, entry] as const),
    ),
  );
  const packIndex = createPackIndex(entries.map((entry) => entry.pack));
  return { entries, entriesByMedicineId, packIndex };
}

export function getPackId(catalogue: Catalogue, { medicineId }: Pack): number {
  const entry = catalogue.entriesByMedicineId.get(medicineId);
  if (!entry) throw new Error('The pack does not belong to this catalogue snapshot');
  return entry.packId;
}
