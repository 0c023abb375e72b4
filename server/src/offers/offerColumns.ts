import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { offers } from '../db/schema/offers';
import { cities } from '../db/schema/regions';

export const priceInRoubles: SQL = sql`${offers.priceKopecks}::float8 / 100`;
export const availableQuantity: SQL = sql`${offers.onHand} - ${offers.held}`;

export function selectDirectoryVersion(cityId: Placeholder): SQL<number> {
  return sql`(select ${cities.directoryVersion} from ${cities} where ${cities.id} = ${cityId})`;
}

/**
 * The index of the offer's medicine in `medicineIds`. It is null for a maker imported after the
 * catalogue snapshot, whose offers must be omitted because the reply's pack does not list it.
 */
export function getMakerIndex(medicineIds: Placeholder): SQL {
  return sql`(array_position(${medicineIds}::integer[], ${offers.medicineId}) - 1)`;
}
