import { isNotNull, max, sql } from 'drizzle-orm';
import type { Database, QueryRunner } from '../db/database';
import { catalogueImports, medicines } from '../db/schema/catalogue';

/** The medicine id for each barcode; null for a barcode that belongs to different packs. */
export type BarcodeIndex = Map<string, number | null>;

const cachedIndexes = new WeakMap<Database, { version: number | null; index: BarcodeIndex }>();

export async function loadBarcodeIndex(queryRunner: QueryRunner): Promise<BarcodeIndex> {
  const rows = await queryRunner
    .select({
      barcode: sql<string>`${medicines.barcode}`,
      medicineId: sql<number | null>`case when count(*) = 1 then min(${medicines.id}) end`,
    })
    .from(medicines)
    .where(isNotNull(medicines.barcode))
    .groupBy(medicines.barcode);
  return new Map(rows.map(({ barcode, medicineId }) => [barcode, medicineId]));
}

/** Returns the index cached for `db`, reloading it through `queryRunner` after a catalogue import. */
export async function getBarcodeIndex(
  db: Database,
  queryRunner: QueryRunner,
): Promise<BarcodeIndex> {
  const [{ version }] = await queryRunner
    .select({ version: max(catalogueImports.id) })
    .from(catalogueImports);
  const cached = cachedIndexes.get(db);
  if (cached?.version === version) return cached.index;
  const index = await loadBarcodeIndex(queryRunner);
  cachedIndexes.set(db, { version, index });
  return index;
}
