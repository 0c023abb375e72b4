import { OFFER_HIDDEN_AFTER_HOURS } from '@medunitsa/domain/offers/staleness';
import { subHours } from 'date-fns';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { offers } from '../db/schema/offers';
import { pharmacies } from '../db/schema/pharmacies';

export const availableQuantity: SQL = sql`${offers.onHand} - ${offers.held}`;
export const hasAvailableQuantity: SQL = sql`${offers.onHand} > ${offers.held}`;

/** The ISO time before which a stock upload no longer counts. */
export function getStockCutoff(now: Date): string {
  return subHours(now, OFFER_HIDDEN_AFTER_HOURS).toISOString();
}

/** A condition on `pharmacies`: its offers can be shown and ordered. */
export function hasVisibleStock(stockCutoff: string | Placeholder): SQL {
  return sql`(not ${pharmacies.isClosed} and ${pharmacies.stockUpdatedAt} >= ${stockCutoff})`;
}

/** Joins `offers` to `pharmacies`, keeping what shoppers in the city can see. */
export function isVisibleOffer(
  cityId: number | Placeholder,
  stockCutoff: string | Placeholder,
): SQL {
  return sql`${pharmacies.id} = ${offers.pharmacyId}
    and ${offers.cityId} = ${cityId} and ${pharmacies.cityId} = ${cityId}
    and ${hasAvailableQuantity} and ${hasVisibleStock(stockCutoff)}`;
}
