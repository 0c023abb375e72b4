import { isDeepStrictEqual } from 'node:util';
import type { KeyedPack } from '@medunitsa/domain/catalogue/buildPacks';
import type { Transaction } from '../db/database';
import { packs, products } from '../db/schema/catalogue';
import { upsertRows } from './upsertRows';

/** Writes the `rows` that are new or changed, and returns the id of every row by its key. */
async function saveKeyedRows(
  tx: Transaction,
  table: typeof products | typeof packs,
  rows: (typeof table.$inferInsert)[],
): Promise<Record<string, number>> {
  const storedRows = await tx.select().from(table);
  const storedRowsByKey = new Map(storedRows.map(({ id, ...row }) => [row.key, row]));
  const changedRows = rows.filter((row) => !isDeepStrictEqual(row, storedRowsByKey.get(row.key)));
  await upsertRows(tx, table, 'key', changedRows);
  const savedRows = await tx.select({ id: table.id, key: table.key }).from(table);
  return Object.fromEntries(savedRows.map(({ id, key }) => [key, id]));
}

/** Saves the packs and their products. Returns each pack's id by the ids of its medicines. */
export async function savePacks(
  tx: Transaction,
  keyedPacks: KeyedPack[],
): Promise<Record<string, number>> {
  const tradeNames = new Map(
    keyedPacks.map(({ productKey, pack }) => [productKey, pack.tradeName]),
  );
  const productRows = [...tradeNames].map(([key, tradeName]) => ({ key, tradeName }));
  const productIds = await saveKeyedRows(tx, products, productRows);

  const packRows = keyedPacks.map(({ packKey, productKey, pack }) => {
    const { tradeName, makers, medicineId, ...fields } = pack;
    return { ...fields, key: packKey, productId: productIds[productKey] };
  });
  const packIds = await saveKeyedRows(tx, packs, packRows);
  return Object.fromEntries(
    keyedPacks.flatMap(({ packKey, pack }) =>
      pack.makers.map(({ medicineId }) => [medicineId, packIds[packKey]]),
    ),
  );
}
