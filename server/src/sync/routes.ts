import { createRoute } from '@hono/zod-openapi';
import { syncDocumentSchema } from '@medunitsa/domain/contract/sync';
import { requireAccount } from '../accounts/requireAccount';
import { ACCOUNT_SECURITY, describeJsonBody, describeJsonResponses } from '../http/openApi';
import { respondWithJsonText } from '../http/respondWithJsonText';
import type { RouteDependencies } from '../http/routeDependencies';
import type { Router } from '../http/router';
import { syncAccountDocument } from './syncAccountDocument';

const syncRoute = createRoute({
  method: 'put',
  path: '/v1/sync',
  summary: "Merge a device's favourites and lists with the account's",
  security: ACCOUNT_SECURITY,
  request: { body: describeJsonBody(syncDocumentSchema) },
  responses: describeJsonResponses(syncDocumentSchema, 'The merged favourites and lists'),
});

export function registerSyncRoutes(router: Router, dependencies: RouteDependencies): void {
  router.openapi({ ...syncRoute, middleware: requireAccount(dependencies) }, async (c) => {
    const document = await syncAccountDocument(dependencies, c.var.accountId, c.req.valid('json'));
    return respondWithJsonText(c, JSON.stringify(document));
  });
}
