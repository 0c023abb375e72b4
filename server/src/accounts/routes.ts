import type { RouteDependencies } from '../http/routeDependencies';
import type { Router } from '../http/router';

export function registerAccountRoutes(router: Router, dependencies: RouteDependencies): void {}
