import { registerAccountRoutes } from './accounts/routes';
import { createCatalogueCache } from './catalogue/catalogueCache';
import { registerCatalogueRoutes } from './catalogue/routes';
import { registerCounterMiddleware } from './counter/pageMiddleware';
import { registerCounterRoutes } from './counter/routes';
import type { ServerDependencies } from './dependencies';
import { registerCacheControl } from './http/cacheControl';
import { registerErrorHandlers } from './http/errorHandling';
import { registerHealthRoute } from './http/healthRoute';
import { limitBodySize } from './http/limitBodySize';
import { registerOpenApiRoute } from './http/openApi';
import type { RouteDependencies } from './http/routeDependencies';
import { createRouter, type Router } from './http/router';
import { registerOfferRoutes } from './offers/routes';
import { registerOrderRoutes } from './orders/routes';
import { registerPharmacyRoutes } from './pharmacies/routes';
import { createCityLookup } from './regions/cityLookup';
import { registerRegionRoutes } from './regions/routes';
import { registerSearchRoutes } from './search/routes';
import { registerStockRoutes } from './stock/routes';
import { registerSyncRoutes } from './sync/routes';

export function createApp(serverDependencies: ServerDependencies): Router {
  const { db, logger } = serverDependencies;
  const dependencies: RouteDependencies = {
    ...serverDependencies,
    catalogueCache: createCatalogueCache(db),
    cityLookup: createCityLookup(db),
  };
  const router = createRouter();
  registerErrorHandlers(router, logger);
  registerCacheControl(router);
  // Comes before the body limit, so that its refusal is rendered as a page too.
  registerCounterMiddleware(router);
  router.on(['POST', 'PUT', 'PATCH', 'DELETE'], '*', limitBodySize);

  registerHealthRoute(router, db);
  registerRegionRoutes(router, dependencies);
  registerSearchRoutes(router, dependencies);
  registerCatalogueRoutes(router, dependencies);
  registerOfferRoutes(router, dependencies);
  registerPharmacyRoutes(router, dependencies);
  registerStockRoutes(router, dependencies);
  registerAccountRoutes(router, dependencies);
  registerSyncRoutes(router, dependencies);
  registerOrderRoutes(router, dependencies);
  registerCounterRoutes(router, dependencies);
  registerOpenApiRoute(router);
  return router;
}
