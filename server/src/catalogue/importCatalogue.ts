import { isDeepStrictEqual } from 'node:util';
import { buildPacks } from '@medunitsa/domain/catalogue/buildPacks';
import type { CatalogueRow } from '@medunitsa/domain/catalogue/catalogueRow';
import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database';
import { catalogueImports, medicines } from '../db/schema/catalogue';
import {
  findAmbiguousBarcodes,
  matchMedicines,
  type ImportedMedicine,
  type StoredMedicine,
} from './matchMedicines';
import { moveOffers } from './moveOffers';
import { savePacks } from './savePacks';
import { upsertRows } from './upsertRows';

export interface CatalogueImportResult {
  /** Parallel to the imported rows; duplicate rows share an id. */
  medicineIds: string[];
  addedCount: number;
  updatedCount: number;
  /** Barcodes that the whole catalogue gives to more than one pack. They match no stock. */
  ambiguousBarcodes: string[];
}

/** Concurrent imports run one after another, however long each takes. */
async function lockCatalogue(tx: Transaction): Promise<void> {
  await tx.execute(sql`set local lock_timeout = '10min'; set local statement_timeout = '10min'`);
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('medunitsa:catalogue'))`);
}

async function assignNewIds(
  tx: Transaction,
  importedMedicines: ImportedMedicine[],
): Promise<(ImportedMedicine & StoredMedicine)[]> {
  const newCount = importedMedicines.filter(({ id }) => id === null).length;
  const { rows: idRows } = await tx.execute<{ id: number }>(sql`
    select nextval(pg_get_serial_sequence('medicines', 'id'))::integer as id
    from generate_series(1, ${newCount})`);
  let nextIndex = 0;
  return importedMedicines.map((medicine) => ({
    ...medicine,
    id: medicine.id ?? idRows[nextIndex++].id,
  }));
}

/** Adds and updates medicines in one transaction. Medicines absent from `rows` are kept. */
export function importCatalogue(
  db: Database,
  rows: CatalogueRow[],
): Promise<CatalogueImportResult> {
  return db.transaction(async (tx) => {
    await lockCatalogue(tx);
    const storedMedicines = await tx
      .select({ id: medicines.id, packId: medicines.packId, row: medicines.sourceRow })
      .from(medicines)
      .orderBy(medicines.id);
    const importedMedicines = await assignNewIds(tx, matchMedicines(rows, storedMedicines));

    const rowsById = new Map(
      [...storedMedicines, ...importedMedicines].map(({ id, row }) => [id, row]),
    );
    const allMedicines = [...rowsById].map(([id, row]) => ({ id, row }));
    const keyedPacks = buildPacks(
      allMedicines.map(({ id, row }) => ({ ...row, medicineId: String(id) })),
    );
    const packIds = await savePacks(tx, keyedPacks);

    const movedIds = storedMedicines
      .filter(({ id, packId }) => packId !== packIds[id])
      .map(({ id }) => id);
    const unchangedIds = new Set(
      storedMedicines
        .filter(
          ({ id, packId, row }) =>
            packId === packIds[id] && isDeepStrictEqual(row, rowsById.get(id)),
        )
        .map(({ id }) => id),
    );
    const changedRecords = allMedicines
      .filter(({ id }) => !unchangedIds.has(id))
      .map(({ id, row }) => ({
        id,
        packId: packIds[id],
        barcode: row.barcode,
        manufacturer: row.manufacturer,
        sourceRow: row,
      }));
    await upsertRows(tx, medicines, 'id', changedRecords);
    await moveOffers(tx, movedIds);
    await tx.insert(catalogueImports).values({});

    const medicineIds = new Array<string>(rows.length);
    for (const { id, rowIndexes } of importedMedicines) {
      for (const rowIndex of rowIndexes) medicineIds[rowIndex] = String(id);
    }
    return {
      medicineIds,
      addedCount: allMedicines.length - storedMedicines.length,
      updatedCount: storedMedicines.length - unchangedIds.size,
      ambiguousBarcodes: findAmbiguousBarcodes(allMedicines),
    };
  });
}
