import type { OrderableOffer } from '@medunitsa/domain/orders/buildOrder';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { QueryRunner } from '../db/database';
import { medicines, packs, products } from '../db/schema/catalogue';
import { offers } from '../db/schema/offers';
import { pharmacies } from '../db/schema/pharmacies';
import { getStockCutoff, hasVisibleStock } from '../offers/offerVisibility';

/** An id that fits an integer column. Any other spelling is an unknown medicine. */
const MEDICINE_ID_PATTERN = /^[1-9]\d{0,8}$/;

export function selectOrderableOffers(
  queryRunner: QueryRunner,
  pharmacyId: number,
  medicineIds: string[],
  now: Date,
): Promise<OrderableOffer[]> {
  const integerIds = medicineIds.filter((id) => MEDICINE_ID_PATTERN.test(id)).map(Number);
  return queryRunner
    .select({
      medicineId: sql<string>`${offers.medicineId}::text`,
      price: offers.priceKopecks,
      quantity: sql<number>`greatest(${offers.onHand} - ${offers.held}, 0)`,
      manufacturer: medicines.manufacturer,
      pack: {
        tradeName: products.tradeName,
        form: packs.form,
        dosage: packs.dosage,
        packLabel: packs.packLabel,
        prescriptionRequired: packs.prescriptionRequired,
        prescriptionKnown: packs.prescriptionKnown,
        restricted: packs.restricted,
      },
    })
    .from(offers)
    .innerJoin(pharmacies, eq(pharmacies.id, offers.pharmacyId))
    .innerJoin(medicines, eq(medicines.id, offers.medicineId))
    .innerJoin(packs, eq(packs.id, medicines.packId))
    .innerJoin(products, eq(products.id, packs.productId))
    .where(
      and(
        eq(offers.pharmacyId, pharmacyId),
        inArray(offers.medicineId, integerIds),
        gt(offers.onHand, 0),
        hasVisibleStock(getStockCutoff(now)),
      ),
    );
}
