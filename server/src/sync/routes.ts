import { createRoute } from '@hono/zod-openapi';
import { ProblemError } from '@medunitsa/domain/contract/problem';
import { syncDocumentSchema } from '@medunitsa/domain/contract/sync';
import type { MiddlewareHandler } from 'hono';
import { requireAccount } from '../accounts/requireAccount';
import { ACCOUNT_SECURITY, describeJsonBody, describeJsonResponses } from '../http/openApi';
import { respondWithJsonText } from '../http/respondWithJsonText';
import type { RouteDependencies } from '../http/routeDependencies';
import type { Router, RouterEnv } from '../http/router';
import { syncAccountDocument } from './syncAccountDocument';

const LARGE_DOCUMENT_LENGTH = 32 * 1024;

const syncRoute = createRoute({
  method: 'put',
  path: '/v1/sync',
  summary: "Merge a device's favourites and lists with the account's",
  security: ACCOUNT_SECURITY,
  request: { body: describeJsonBody(syncDocumentSchema) },
  responses: describeJsonResponses(syncDocumentSchema, 'The merged favourites and lists'),
});

/**
 * The route's validator collects every issue, which for megabytes of invalid records blocks the
 * event loop for many seconds. `validate` stops at the first.
 */
const refuseLargeInvalidDocument: MiddlewareHandler<RouterEnv> = async (c, next) => {
  const isLarge = (await c.req.text()).length > LARGE_DOCUMENT_LENGTH;
  if (isLarge && !syncDocumentSchema.validate(await c.req.json().catch(() => null))) {
    const detail = 'Не удалось прочитать избранное и списки';
    throw new ProblemError({ status: 400, code: 'invalid-request', detail });
  }
  await next();
};

export function registerSyncRoutes(router: Router, dependencies: RouteDependencies): void {
  const middleware = [requireAccount(dependencies), refuseLargeInvalidDocument];
  router.openapi({ ...syncRoute, middleware }, async (c) => {
    const document = await syncAccountDocument(dependencies, c.var.accountId, c.req.valid('json'));
    return respondWithJsonText(c, JSON.stringify(document));
  });
}
