import { mergeListItems } from '@medunitsa/domain/catalogue/mergeListItems';
import type { ListItem, ListSearchResponse } from '@medunitsa/domain/contract/listSearch';
import { and, eq, sql } from 'drizzle-orm';
import { getPackId } from '../catalogue/loadCatalogue';
import type { Database } from '../db/database';
import { offers } from '../db/schema/offers';
import { pharmacies } from '../db/schema/pharmacies';
import type { CityScope } from './cityScope';
import { availableQuantity, priceInRoubles, selectDirectoryVersion } from './offerColumns';
import { getStockCutoff, hasAvailableQuantity, hasVisibleStock } from './offerVisibility';

/** Resolves to JSON text in the shape of `listSearchResponseSchema`. */
type ListSearchQuery = (scope: CityScope, items: ListItem[]) => Promise<string>;

const NO_OFFERS_JSON = JSON.stringify({
  pharmacyIndexes: [],
  makerIndexes: [],
  pricesInRoubles: [],
  quantities: [],
} satisfies Partial<ListSearchResponse['items'][number]>);

/** Both arguments are non-empty JSON objects. */
function mergeJsonObjects(leftJson: string, rightJson: string): string {
  return `${leftJson.slice(0, -1)},${rightJson.slice(1)}`;
}

/** PostgreSQL builds the parallel arrays, which reach the client without being parsed here. */
export function prepareListSearchQuery(db: Database): ListSearchQuery {
  const cityIdPlaceholder = sql.placeholder('cityId');
  const visiblePharmacies = db.$with('visible_pharmacies').as(
    db
      .select({
        id: pharmacies.id,
        externalId: pharmacies.externalId,
        stockUpdatedAt: pharmacies.stockUpdatedAt,
        pharmacyIndex: sql`row_number() over () - 1`.as('pharmacy_index'),
      })
      .from(pharmacies)
      .where(
        and(
          eq(pharmacies.cityId, cityIdPlaceholder),
          hasVisibleStock(sql.placeholder('stockCutoff')),
        ),
      ),
  );
  const packOffersJson = sql`
    select json_build_object(
      'pharmacyIndexes', array_agg(${visiblePharmacies.pharmacyIndex}),
      'makerIndexes', array_agg(array_position(item."medicineIds", ${offers.medicineId}) - 1),
      'pricesInRoubles', array_agg(${priceInRoubles}),
      'quantities', array_agg(${availableQuantity}))::text
    from ${offers} join ${visiblePharmacies} on ${visiblePharmacies.id} = ${offers.pharmacyId}
    where ${offers.cityId} = ${cityIdPlaceholder} and ${offers.packId} = item."packId"
      and array_position(item."medicineIds", ${offers.medicineId}) is not null
      and ${hasAvailableQuantity}
    having count(*) > 0`;
  const statement = db
    .with(visiblePharmacies)
    .select({
      pharmaciesJson: sql<string>`json_build_object(
        'directoryVersion', ${selectDirectoryVersion(cityIdPlaceholder)},
        'pharmacyIds', coalesce(array_agg(${visiblePharmacies.externalId}), '{}'),
        'pharmacyUpdatedAt', coalesce(array_agg(${visiblePharmacies.stockUpdatedAt}), '{}'))::text`,
      offerJsonLines: sql<string>`(
        select string_agg(coalesce((${packOffersJson}), ${NO_OFFERS_JSON}), chr(10))
        from json_to_recordset(${sql.placeholder('itemsJson')}) as item("packId" integer, "medicineIds" integer[]))`,
    })
    .from(visiblePharmacies)
    .prepare('list_search');

  return async ({ cityId, catalogue, now }, requestedItems) => {
    const items = mergeListItems(catalogue.packIndex, requestedItems);
    const itemParameters = items.map(({ pack }) => ({
      packId: getPackId(catalogue, pack),
      medicineIds: pack.makers.map((maker) => maker.medicineId),
    }));
    const [{ pharmaciesJson, offerJsonLines }] = await statement.execute({
      cityId,
      stockCutoff: getStockCutoff(now),
      itemsJson: JSON.stringify(itemParameters),
    });
    const itemsJson = offerJsonLines
      .split('\n')
      .map((offersJson, index) => mergeJsonObjects(JSON.stringify(items[index]), offersJson));
    return mergeJsonObjects(pharmaciesJson, `{"items":[${itemsJson.join(',')}]}`);
  };
}
