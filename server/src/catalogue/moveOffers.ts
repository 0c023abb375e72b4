import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { medicines } from '../db/schema/catalogue';
import { offers } from '../db/schema/offers';
import { lockPharmacies } from '../pharmacies/lockPharmacy';

/** Copies the new pack id of each medicine in `medicineIds` to its offers. */
export async function moveOffers(tx: Transaction, medicineIds: number[]): Promise<void> {
  if (medicineIds.length === 0) return;
  // Any pharmacy's upload could be adding an offer with the old pack id.
  await lockPharmacies(tx, sql`true`);
  await tx
    .update(offers)
    .set({ packId: sql`${medicines.packId}` })
    .from(medicines)
    .where(
      and(
        eq(medicines.id, offers.medicineId),
        sql`${medicines.id} = any(${sql.param(medicineIds)})`,
      ),
    );
}
