import { mergeListItems } from '@medunitsa/domain/catalogue/mergeListItems';
import type { ListItem } from '@medunitsa/domain/contract/listSearch';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { getPackId } from '../catalogue/loadCatalogue';
import type { Database } from '../db/database';
import { offers } from '../db/schema/offers';
import { pharmacies } from '../db/schema/pharmacies';
import type { CityScope } from './cityScope';
import {
  availableQuantity,
  getMakerIndex,
  priceInRoubles,
  selectDirectoryVersion,
} from './offerColumns';
import { getStockCutoff, hasAvailableQuantity, hasVisibleStock } from './offerVisibility';

/** Resolves to JSON text in the shape of `listSearchResponseSchema`. */
type ListSearchQuery = (scope: CityScope, items: ListItem[]) => Promise<string>;

function aggregateArray(value: SQLWrapper): SQL {
  return sql`coalesce(array_agg(${value}), '{}')`;
}

/** PostgreSQL builds the reply, which reaches the client without being parsed here. */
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
  const makerIndex = getMakerIndex(sql.placeholder('medicineIds'));
  const offerColumns = sql`
    select json_build_object(
      'pharmacyIndexes', ${aggregateArray(visiblePharmacies.pharmacyIndex)},
      'makerIndexes', ${aggregateArray(makerIndex)},
      'pricesInRoubles', ${aggregateArray(priceInRoubles)},
      'quantities', ${aggregateArray(availableQuantity)})
    from ${offers} join ${visiblePharmacies} on ${visiblePharmacies.id} = ${offers.pharmacyId}
    where ${offers.cityId} = ${cityIdPlaceholder}
      and ${offers.packId} = any(${sql.placeholder('packIds')})
      and ${makerIndex} is not null
      and ${hasAvailableQuantity}`;
  const statement = db
    .with(visiblePharmacies)
    .select({
      responseJson: sql<string>`json_build_object(
        'directoryVersion', ${selectDirectoryVersion(cityIdPlaceholder)},
        'items', ${sql.placeholder('itemsJson')}::json,
        'pharmacyIds', ${aggregateArray(visiblePharmacies.externalId)},
        'pharmacyUpdatedAt', ${aggregateArray(visiblePharmacies.stockUpdatedAt)},
        'offers', (${offerColumns}))::text`,
    })
    .from(visiblePharmacies)
    .prepare('list_search');

  return async ({ cityId, catalogue, now }, requestedItems) => {
    const items = mergeListItems(catalogue.packIndex, requestedItems);
    const [{ responseJson }] = await statement.execute({
      cityId,
      stockCutoff: getStockCutoff(now),
      packIds: items.map(({ pack }) => getPackId(catalogue, pack)),
      medicineIds: items.flatMap(({ pack }) => pack.makers.map((maker) => maker.medicineId)),
      itemsJson: JSON.stringify(items),
    });
    return responseJson;
  };
}
