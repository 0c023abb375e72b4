import { medicineIdSchema } from '@medunitsa/domain/contract/primitives';
import type { Catalogue } from '../catalogue/loadCatalogue';
import type { RouteDependencies } from '../http/routeDependencies';
import { cityParamsSchema } from '../regions/cityLookup';

export const medicineParamsSchema = cityParamsSchema.extend({ id: medicineIdSchema });

/** The city, catalogue snapshot and time against which one request reads offers. */
export interface CityScope {
  cityId: number;
  catalogue: Catalogue;
  now: Date;
}

export async function resolveCityScope(
  { cityLookup, catalogueCache, clock }: RouteDependencies,
  cityExternalId: string,
  medicineIds: string[],
): Promise<CityScope> {
  return {
    cityId: await cityLookup.getCityId(cityExternalId),
    catalogue: await catalogueCache.getCatalogueForMedicines(medicineIds),
    now: clock.now(),
  };
}
