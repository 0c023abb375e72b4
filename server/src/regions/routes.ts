import { createRoute } from '@hono/zod-openapi';
import { regionsResponseSchema } from '@medunitsa/domain/contract/regions';
import { describeJsonResponses } from '../http/openApi';
import { respondWithJsonText } from '../http/respondWithJsonText';
import type { RouteDependencies } from '../http/routeDependencies';
import type { Router } from '../http/router';
import { listRegions } from './listRegions';

const regionsRoute = createRoute({
  method: 'get',
  path: '/v1/regions',
  summary: 'List the covered regions and their cities',
  responses: describeJsonResponses(regionsResponseSchema, 'The regions'),
});

export function registerRegionRoutes(router: Router, { db }: RouteDependencies): void {
  router.openapi(regionsRoute, async (c) =>
    respondWithJsonText(c, JSON.stringify({ regions: await listRegions(db) })),
  );
}
