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
import { prepareListSearchQuery } from './listSearchQuery';
import { preparePackOffersQuery } from './packOffersQuery';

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
  const queryPackOffers = preparePackOffersQuery(dependencies.db);
  const queryListOffers = prepareListSearchQuery(dependencies.db);

  router.openapi(offersRoute, async (c) => {
    const { city, id } = c.req.valid('param');
    const scope = await resolveCityScope(dependencies, city, [id]);
    return respondWithJsonText(c, await queryPackOffers(scope, id));
  });

  router.openapi(listSearchRoute, async (c) => {
    const { items } = c.req.valid('json');
    const medicineIds = items.map((item) => item.medicineId);
    const scope = await resolveCityScope(dependencies, c.req.valid('param').city, medicineIds);
    return respondWithJsonText(c, await queryListOffers(scope, items));
  });
}
