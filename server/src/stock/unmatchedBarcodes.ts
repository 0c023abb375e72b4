import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database';
import { pharmacies } from '../db/schema/pharmacies';
import { unmatchedStock } from '../db/schema/stock';
import { loadBarcodeIndex } from './barcodeIndex';
import type { MergedStock } from './mergeBatches';
import type { StockUploadMode } from './stockRow';

interface UnmatchedBarcode {
  barcode: string;
  pharmacyCount: number;
  /** The name that most pharmacies give it, or an empty string. */
  name: string;
  /** The catalogue has the barcode, but on different packs. */
  isAmbiguous: boolean;
}

export async function saveUnmatchedBarcodes(
  tx: Transaction,
  pharmacyId: number,
  { unmatchedBarcodes, unmatchedNames }: MergedStock,
  mode: StockUploadMode,
): Promise<void> {
  if (mode === 'changes' && unmatchedBarcodes.length === 0) return;
  const storedNames = unmatchedStock.namesByBarcode;
  const namesByBarcode =
    mode === 'snapshot'
      ? sql`excluded.names_by_barcode`
      : sql`(${storedNames} - ${sql.param(unmatchedBarcodes)}::text[]) || excluded.names_by_barcode`;
  await tx
    .insert(unmatchedStock)
    .values({ pharmacyId, namesByBarcode: unmatchedNames })
    .onConflictDoUpdate({
      target: unmatchedStock.pharmacyId,
      set: { namesByBarcode },
      setWhere: sql`${storedNames} <> (${namesByBarcode})`,
    });
}

/** Commonest first. A barcode leaves the list as soon as the catalogue matches it. */
export async function listUnmatchedBarcodes(db: Database): Promise<UnmatchedBarcode[]> {
  const barcodeIndex = await loadBarcodeIndex(db);
  const { rows } = await db.execute<Omit<UnmatchedBarcode, 'isAmbiguous'>>(sql`
    select item.key as barcode, count(*)::integer as "pharmacyCount",
      coalesce(mode() within group (order by nullif(item.value, '')), '') as name
    from ${unmatchedStock}
    join ${pharmacies} on ${pharmacies.id} = ${unmatchedStock.pharmacyId}
    cross join jsonb_each_text(${unmatchedStock.namesByBarcode}) as item
    where not ${pharmacies.isClosed}
    group by barcode
    order by "pharmacyCount" desc, barcode`);
  return rows
    .filter(({ barcode }) => typeof barcodeIndex.get(barcode) !== 'number')
    .map((row) => ({ ...row, isAmbiguous: barcodeIndex.has(row.barcode) }));
}
