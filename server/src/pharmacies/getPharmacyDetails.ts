import type { PharmacyDetails } from '@medunitsa/domain/contract/pharmacies';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { pharmacies } from '../db/schema/pharmacies';
import { createPharmacyNotFoundError } from './pharmacyNotFound';
import { selectPharmacies } from './selectPharmacies';

export async function getPharmacyDetails(
  db: Database,
  externalId: string,
): Promise<PharmacyDetails> {
  const condition = sql`${pharmacies.externalId} = ${externalId} and not ${pharmacies.isClosed}`;
  const [[pharmacy], [stock]] = await Promise.all([
    selectPharmacies(db, condition),
    db.select({ updatedAt: pharmacies.stockUpdatedAt }).from(pharmacies).where(condition),
  ]);
  if (!pharmacy || !stock) throw createPharmacyNotFoundError(externalId);
  return { ...pharmacy, pricesUpdatedAt: stock.updatedAt?.toISOString() ?? null };
}
