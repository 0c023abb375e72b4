import { createRoute } from '@hono/zod-openapi';
import {
  listSearchRequestSchema,
  listSearchResponseSchema,
} from '@medunitsa/domain/contract/listSearch';
import { packOffersSchema } from '@medunitsa/domain/contract/offers';
import { describeJsonBody, describeJsonResponses } from '../http/openApi';
import { respondWithJsonText } from '../http/respondWithJsonText';
import type { RouteDependencies } from '../http/routeDependencies';
import type { Router } from '../http/router';
import { cityParamsSchema } from '../regions/cityLookup';
import { medicineParamsSchema, resolveCityScope } from './cityScope';
import { listPackOffers } from './listPackOffers';
import { searchList } from './searchList';
import { createOfferCache } from './offerCache';

const offersRoute = createRoute({
  method: 'get',
  path: '/v1/cities/{city}/medicines/{id}/offers',
  summary: "List the city's offers of a pack, from every maker",
  request: { params: medicineParamsSchema },
  responses: describeJsonResponses(packOffersSchema, 'The offers, cheapest first'),
});

const listSearchRoute = createRoute({
  method: 'post',
  path: '/v1/cities/{city}/list-search',
  summary: "List the city's offers of several packs",
  request: { params: cityParamsSchema, body: describeJsonBody(listSearchRequestSchema) },
  responses: describeJsonResponses(listSearchResponseSchema, 'The offers as parallel arrays'),
});

export function registerOfferRoutes(router: Router, dependencies: RouteDependencies): void {
  const offerCache = createOfferCache(dependencies.db);

  router.openapi(offersRoute, async (c) => {
    const { city, id } = c.req.valid('param');
    const scope = await resolveCityScope(dependencies, city, [id]);
    const response = await listPackOffers(offerCache, scope, id);
    return respondWithJsonText(c, JSON.stringify(response));
  });

  router.openapi(listSearchRoute, async (c) => {
    const { items } = c.req.valid('json');
    const medicineIds = items.map((item) => item.medicineId);
    const scope = await resolveCityScope(dependencies, c.req.valid('param').city, medicineIds);
    const response = await searchList(offerCache, scope, items);
    return respondWithJsonText(c, JSON.stringify(response));
  });
}
