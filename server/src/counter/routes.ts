import type { RouteDependencies } from '../http/routeDependencies';
import type { Router } from '../http/router';
import { registerCounterApiRoutes } from './apiRoutes';

export function registerCounterRoutes(router: Router, dependencies: RouteDependencies): void {
  registerCounterApiRoutes(router, dependencies);
}
