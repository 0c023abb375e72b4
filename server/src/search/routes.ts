import { createRoute } from '@hono/zod-openapi';
import {
  suggestionsQuerySchema,
  suggestionsResponseSchema,
} from '@medunitsa/domain/contract/suggestions';
import { describeJsonResponses } from '../http/openApi';
import type { RouteDependencies } from '../http/routeDependencies';
import type { Router } from '../http/router';
import { cityParamsSchema } from '../regions/cityLookup';
import { createSuggestionFinder } from './suggestionFinder';

const suggestionsRoute = createRoute({
  method: 'get',
  path: '/v1/cities/{city}/suggestions',
  summary: 'Suggest products by trade name or active ingredient',
  request: { params: cityParamsSchema, query: suggestionsQuerySchema },
  responses: describeJsonResponses(suggestionsResponseSchema, 'Up to 10 products, best first'),
});

export function registerSearchRoutes(router: Router, dependencies: RouteDependencies): void {
  const findCitySuggestions = createSuggestionFinder(dependencies);
  router.openapi(suggestionsRoute, async (c) => {
    const suggestions = await findCitySuggestions(
      c.req.valid('param').city,
      c.req.valid('query').q,
    );
    return c.json({ suggestions }, 200);
  });
}
