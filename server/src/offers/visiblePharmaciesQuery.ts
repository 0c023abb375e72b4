import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { pharmacies } from '../db/schema/pharmacies';
import { cities } from '../db/schema/regions';
import { aggregateColumns } from './aggregateColumns';
import { getStockCutoff, hasVisibleStock } from './offerVisibility';

export interface VisiblePharmacy {
  id: number;
  externalId: string;
  /** The time of its last stock upload. */
  updatedAt: string;
}

export interface VisiblePharmacies {
  directoryVersion: number;
  pharmaciesById: Map<number, VisiblePharmacy>;
  revisionsById: Map<number, number>;
}

type VisiblePharmaciesQuery = (cityId: number, now: Date) => Promise<VisiblePharmacies>;

export function prepareVisiblePharmaciesQuery(db: Database): VisiblePharmaciesQuery {
  const cityIdPlaceholder = sql.placeholder('cityId');
  const versionQuery = db
    .select({ version: cities.directoryVersion })
    .from(cities)
    .where(eq(cities.id, cityIdPlaceholder));
  const statement = db
    .select({
      directoryVersion: sql<number>`${versionQuery}`,
      columns: aggregateColumns<[number[], number[], string[], string[]]>(
        pharmacies.id,
        pharmacies.revision,
        pharmacies.externalId,
        pharmacies.stockUpdatedAt,
      ),
    })
    .from(pharmacies)
    .where(
      and(
        eq(pharmacies.cityId, cityIdPlaceholder),
        hasVisibleStock(sql.placeholder('stockCutoff')),
      ),
    )
    .prepare('visible_pharmacies');

  return async (cityId, now) => {
    const [{ directoryVersion, columns }] = await statement.execute({
      cityId,
      stockCutoff: getStockCutoff(now),
    });
    const [ids, revisions, externalIds, updateTimes] = columns;
    const pharmaciesById = new Map<number, VisiblePharmacy>();
    const revisionsById = new Map<number, number>();
    ids.forEach((id, index) => {
      pharmaciesById.set(id, { id, externalId: externalIds[index], updatedAt: updateTimes[index] });
      revisionsById.set(id, revisions[index]);
    });
    return { directoryVersion, pharmaciesById, revisionsById };
  };
}
