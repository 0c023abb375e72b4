import { createRoute } from '@hono/zod-openapi';
import {
  suggestionsQuerySchema,
  suggestionsResponseSchema,
} from '@medunitsa/domain/contract/suggestions';
import { describeJsonResponses } from '../http/openApi';
import type { RouteDependencies } from '../http/routeDependencies';
import { createValidationError, type Router } from '../http/router';
import { cityParamsSchema } from '../regions/cityLookup';
import { createSuggestionFinder } from './suggestionFinder';

const requestSchema = cityParamsSchema.extend(suggestionsQuerySchema.shape);

const suggestionsRoute = createRoute({
  method: 'get',
  path: '/v1/cities/{city}/suggestions',
  summary: 'Suggest products by trade name or active ingredient',
  request: { params: cityParamsSchema, query: suggestionsQuerySchema },
  responses: describeJsonResponses(suggestionsResponseSchema, 'Up to 10 products, best first'),
});

export function registerSearchRoutes(router: Router, dependencies: RouteDependencies): void {
  const findCitySuggestions = createSuggestionFinder(dependencies);
  // This route runs on every keystroke, and middleware costs about as much as a search. It
  // therefore validates its request and sets its headers itself.
  router.openAPIRegistry.registerPath(suggestionsRoute);
  router.get(suggestionsRoute.getRoutingPath(), async (c) => {
    const request = requestSchema.safeParse({ city: c.req.param('city'), q: c.req.query('q') });
    if (!request.success) throw createValidationError(request.error);
    const suggestions = await findCitySuggestions(request.data.city, request.data.q);
    return new Response(JSON.stringify({ suggestions }), {
      headers: { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' },
    });
  });
}
