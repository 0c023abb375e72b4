import type { RouteDependencies } from '../http/routeDependencies';
import type { Router } from '../http/router';
import { registerCounterApiRoutes } from './apiRoutes';
import { registerAssetRoutes } from './assetRoutes';
import { registerOrderPageRoutes } from './orderPageRoutes';
import { registerPharmacyPageRoutes } from './pharmacyPageRoutes';
import { registerSessionRoutes } from './sessionRoutes';
import { registerStockPageRoutes } from './stockPageRoutes';

export function registerCounterRoutes(router: Router, dependencies: RouteDependencies): void {
  registerCounterApiRoutes(router, dependencies);

  registerAssetRoutes(router);
  registerSessionRoutes(router, dependencies.db);
  registerOrderPageRoutes(router, dependencies);
  registerPharmacyPageRoutes(router, dependencies);
  registerStockPageRoutes(router, dependencies);
}
