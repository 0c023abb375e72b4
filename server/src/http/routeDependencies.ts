import type { CatalogueCache } from '../catalogue/catalogueCache';
import type { ServerDependencies } from '../dependencies';
import type { CityLookup } from '../regions/cityLookup';

/** The server's dependencies, plus the caches that one process shares between its routes. */
export interface RouteDependencies extends ServerDependencies {
  catalogueCache: CatalogueCache;
  cityLookup: CityLookup;
}
