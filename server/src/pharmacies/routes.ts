import { createRoute } from '@hono/zod-openapi';
import {
  pharmacyDetailsSchema,
  pharmacyDirectorySchema,
} from '@medunitsa/domain/contract/pharmacies';
import { pharmacyIdSchema } from '@medunitsa/domain/contract/primitives';
import { z } from 'zod';
import { describeJsonResponses } from '../http/openApi';
import { respondWithJsonText } from '../http/respondWithJsonText';
import type { RouteDependencies } from '../http/routeDependencies';
import type { Router } from '../http/router';
import { cityParamsSchema } from '../regions/cityLookup';
import { createDirectoryCache } from './directoryCache';
import { getPharmacyDetails } from './getPharmacyDetails';

const directoryRoute = createRoute({
  method: 'get',
  path: '/v1/cities/{city}/pharmacies',
  summary: "Get a city's pharmacy directory",
  request: { params: cityParamsSchema },
  responses: describeJsonResponses(pharmacyDirectorySchema, 'The directory and its version'),
});

const pharmacyRoute = createRoute({
  method: 'get',
  path: '/v1/pharmacies/{id}',
  summary: 'Get a pharmacy',
  request: { params: z.object({ id: pharmacyIdSchema }) },
  responses: describeJsonResponses(pharmacyDetailsSchema, 'The pharmacy'),
});

export function registerPharmacyRoutes(
  router: Router,
  { db, cityLookup }: RouteDependencies,
): void {
  const directoryCache = createDirectoryCache(db);
  router.openapi(directoryRoute, async (c) => {
    const cityId = await cityLookup.getCityId(c.req.valid('param').city);
    return respondWithJsonText(c, await directoryCache.getDirectoryJson(cityId));
  });
  router.openapi(pharmacyRoute, async (c) =>
    c.json(await getPharmacyDetails(db, c.req.valid('param').id), 200),
  );
}
