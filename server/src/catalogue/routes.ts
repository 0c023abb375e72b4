import { createRoute } from '@hono/zod-openapi';
import {
  analoguesResponseSchema,
  cheaperEquivalentResponseSchema,
  lowestPricesRequestSchema,
  lowestPricesResponseSchema,
  packsResponseSchema,
} from '@medunitsa/domain/contract/catalogue';
import { describeJsonBody, describeJsonResponses } from '../http/openApi';
import { respondWithJsonText } from '../http/respondWithJsonText';
import type { RouteDependencies } from '../http/routeDependencies';
import type { Router } from '../http/router';
import { medicineParamsSchema, resolveCityScope } from '../offers/cityScope';
import { cityParamsSchema } from '../regions/cityLookup';
import { createPackQueries } from './packQueries';

const packsRoute = createRoute({
  method: 'get',
  path: '/v1/cities/{city}/medicines/{id}/packs',
  summary: "List the packs of a medicine's product",
  request: { params: medicineParamsSchema },
  responses: describeJsonResponses(packsResponseSchema, 'The packs with their lowest prices'),
});

const analoguesRoute = createRoute({
  method: 'get',
  path: '/v1/cities/{city}/medicines/{id}/analogues',
  summary: 'List other products with the same active ingredients',
  request: { params: medicineParamsSchema },
  responses: describeJsonResponses(
    analoguesResponseSchema,
    'The same form and strength first, then by price',
  ),
});

const cheaperEquivalentRoute = createRoute({
  method: 'get',
  path: '/v1/cities/{city}/medicines/{id}/cheaper-equivalent',
  summary: 'Find the same ingredients, form and strength at a lower unit price',
  request: { params: medicineParamsSchema },
  responses: describeJsonResponses(cheaperEquivalentResponseSchema, 'The cheapest pack, or null'),
});

const lowestPricesRoute = createRoute({
  method: 'post',
  path: '/v1/cities/{city}/lowest-prices',
  summary: 'Get the lowest prices of several packs',
  request: { params: cityParamsSchema, body: describeJsonBody(lowestPricesRequestSchema) },
  responses: describeJsonResponses(lowestPricesResponseSchema, 'One entry for each known pack'),
});

export function registerCatalogueRoutes(router: Router, dependencies: RouteDependencies): void {
  const packQueries = createPackQueries(dependencies.db);

  router.openapi(packsRoute, async (c) => {
    const { city, id } = c.req.valid('param');
    const scope = await resolveCityScope(dependencies, city, [id]);
    const packs = await packQueries.listProductPacks(scope, id);
    return respondWithJsonText(c, JSON.stringify(packsResponseSchema.encode({ packs })));
  });

  router.openapi(analoguesRoute, async (c) => {
    const { city, id } = c.req.valid('param');
    const scope = await resolveCityScope(dependencies, city, [id]);
    const analogues = await packQueries.listAnalogues(scope, id);
    return respondWithJsonText(c, JSON.stringify(analoguesResponseSchema.encode({ analogues })));
  });

  router.openapi(cheaperEquivalentRoute, async (c) => {
    const { city, id } = c.req.valid('param');
    const scope = await resolveCityScope(dependencies, city, [id]);
    const pack = await packQueries.findCheaperEquivalent(scope, id);
    return respondWithJsonText(c, JSON.stringify(cheaperEquivalentResponseSchema.encode({ pack })));
  });

  router.openapi(lowestPricesRoute, async (c) => {
    const { medicineIds } = c.req.valid('json');
    const scope = await resolveCityScope(dependencies, c.req.valid('param').city, medicineIds);
    const packs = await packQueries.listLowestPrices(scope, medicineIds);
    return respondWithJsonText(c, JSON.stringify(lowestPricesResponseSchema.encode({ packs })));
  });
}
