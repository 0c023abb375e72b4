import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { medicines } from '../db/schema/catalogue';
import { offers } from '../db/schema/offers';
import type { LockedPharmacy } from '../pharmacies/lockPharmacy';
import type { OfferDiff } from './diffOffers';
import type { UploadedOffer } from './mergeBatches';

async function upsertOffers(
  tx: Transaction,
  pharmacy: LockedPharmacy,
  uploadedOffers: UploadedOffer[],
): Promise<void> {
  if (uploadedOffers.length === 0) return;
  // The pack id is read under the pharmacy's lock, which a catalogue import takes to change it.
  await tx.execute(sql`
    insert into ${offers} (pharmacy_id, city_id, medicine_id, pack_id, on_hand, price_kopecks)
    select ${pharmacy.id}, ${pharmacy.cityId}, uploaded.medicine_id,
      (select ${medicines.packId} from ${medicines} where ${medicines.id} = uploaded.medicine_id),
      uploaded.on_hand, uploaded.price_kopecks
    from unnest(
      ${sql.param(uploadedOffers.map((offer) => offer.medicineId))}::integer[],
      ${sql.param(uploadedOffers.map((offer) => offer.onHand))}::integer[],
      ${sql.param(uploadedOffers.map((offer) => offer.price))}::integer[]
    ) as uploaded (medicine_id, on_hand, price_kopecks)
    on conflict (pharmacy_id, medicine_id)
    do update set on_hand = excluded.on_hand, price_kopecks = excluded.price_kopecks`);
}

/** A row with a hold is kept at zero, so that its order can still release the hold. */
async function removeOffers(
  tx: Transaction,
  pharmacyId: number,
  medicineIds: number[],
): Promise<void> {
  if (medicineIds.length === 0) return;
  const isRemoved = and(
    eq(offers.pharmacyId, pharmacyId),
    sql`${offers.medicineId} = any(${sql.param(medicineIds)}::integer[])`,
  );
  const { rowCount } = await tx.delete(offers).where(and(isRemoved, eq(offers.held, 0)));
  if (rowCount !== medicineIds.length) await tx.update(offers).set({ onHand: 0 }).where(isRemoved);
}

/** Writes on hand and price only; `held` belongs to orders. */
export async function writeOffers(
  tx: Transaction,
  pharmacy: LockedPharmacy,
  diff: OfferDiff,
): Promise<void> {
  await upsertOffers(tx, pharmacy, [...diff.addedOffers, ...diff.changedOffers]);
  await removeOffers(tx, pharmacy.id, diff.removedMedicineIds);
}
