import type { RouteDependencies } from '../http/routeDependencies';
import type { Router } from '../http/router';

export function registerCatalogueRoutes(router: Router, dependencies: RouteDependencies): void {}
