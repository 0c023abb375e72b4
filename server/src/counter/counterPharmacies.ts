import type { CounterPharmacy } from '@medunitsa/domain/contract/counter';
import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../db/database';
import { pharmacies } from '../db/schema/pharmacies';
import { cities } from '../db/schema/regions';
import type { PharmacyReference } from '../http/router';
import { createPharmacyNotFoundError } from '../pharmacies/pharmacyNotFound';

const ADDRESS_COLLATOR = new Intl.Collator('ru', { numeric: true });

/** Throws a 404 unless `externalId` is one of the key's pharmacies. */
export function getKeyPharmacy(
  keyPharmacies: PharmacyReference[],
  externalId: string,
): PharmacyReference {
  const pharmacy = keyPharmacies.find((candidate) => candidate.externalId === externalId);
  if (!pharmacy) throw createPharmacyNotFoundError(externalId);
  return pharmacy;
}

export async function listCounterPharmacies(
  db: Database,
  references: PharmacyReference[],
): Promise<CounterPharmacy[]> {
  const ids = references.map((reference) => reference.id);
  const rows = await db
    .select({
      id: pharmacies.externalId,
      name: pharmacies.name,
      cityName: cities.name,
      address: pharmacies.address,
      utcOffsetMinutes: cities.utcOffsetMinutes,
      isClosed: pharmacies.isClosed,
      areOrdersPaused: pharmacies.areOrdersPaused,
      pricesUpdatedAt: pharmacies.stockUpdatedAt,
    })
    .from(pharmacies)
    .innerJoin(cities, eq(cities.id, pharmacies.cityId))
    .where(inArray(pharmacies.id, ids));
  rows.sort(
    (first, second) =>
      ADDRESS_COLLATOR.compare(first.cityName, second.cityName) ||
      ADDRESS_COLLATOR.compare(first.address, second.address),
  );
  return rows.map((row) => ({
    ...row,
    pricesUpdatedAt: row.pricesUpdatedAt?.toISOString() ?? null,
  }));
}

function splitSearchWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replaceAll('ё', 'е')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Keeps the pharmacies in which every word of `query` starts a word of the name, address or id. */
export function filterPharmacies(candidates: CounterPharmacy[], query: string): CounterPharmacy[] {
  const queryWords = splitSearchWords(query);
  return candidates.filter(({ id, name, cityName, address }) => {
    const words = splitSearchWords(`${id} ${name} ${cityName} ${address}`);
    return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
  });
}
