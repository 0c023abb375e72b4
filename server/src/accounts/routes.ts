import { createRoute } from '@hono/zod-openapi';
import {
  accountSchema,
  accountUpdateSchema,
  codeRequestSchema,
  sessionSchema,
  signInChallengeSchema,
  tokenRequestSchema,
} from '@medunitsa/domain/contract/accounts';
import {
  ACCOUNT_SECURITY,
  describeJsonBody,
  describeJsonResponses,
  PROBLEM_RESPONSE,
} from '../http/openApi';
import type { RouteDependencies } from '../http/routeDependencies';
import type { Router } from '../http/router';
import { getAccount, updateAccount } from './accountQueries';
import { getClientAddress } from './clientAddress';
import { deleteAccount } from './deleteAccount';
import { requireAccount, requireSessionToken } from './requireAccount';
import { sendSignInCode } from './sendSignInCode';
import { deleteSession } from './sessions';
import { createSignInRateLimiter } from './signInRateLimiter';
import { verifySignInCode } from './verifySignInCode';

const sendCodeRoute = createRoute({
  method: 'post',
  path: '/v1/auth/codes',
  summary: 'Send a sign-in code by SMS',
  request: { body: describeJsonBody(codeRequestSchema) },
  responses: describeJsonResponses(signInChallengeSchema, 'The challenge that the code answers'),
});

const createTokenRoute = createRoute({
  method: 'post',
  path: '/v1/auth/tokens',
  summary: 'Exchange a sign-in code for a session token',
  request: { body: describeJsonBody(tokenRequestSchema) },
  responses: describeJsonResponses(sessionSchema, 'The new session'),
});

const deleteTokenRoute = createRoute({
  method: 'delete',
  path: '/v1/auth/tokens/current',
  summary: 'Sign out on this device',
  security: ACCOUNT_SECURITY,
  responses: { 204: { description: 'The token is revoked' }, default: PROBLEM_RESPONSE },
});

const getAccountRoute = createRoute({
  method: 'get',
  path: '/v1/account',
  summary: 'Get the account',
  security: ACCOUNT_SECURITY,
  responses: describeJsonResponses(accountSchema, 'The account'),
});

const updateAccountRoute = createRoute({
  method: 'patch',
  path: '/v1/account',
  summary: 'Change the name that prefills orders',
  security: ACCOUNT_SECURITY,
  request: { body: describeJsonBody(accountUpdateSchema) },
  responses: describeJsonResponses(accountSchema, 'The updated account'),
});

const deleteAccountRoute = createRoute({
  method: 'delete',
  path: '/v1/account',
  summary: "Delete the account, its favourites and lists, and its orders' contact details",
  security: ACCOUNT_SECURITY,
  responses: { 204: { description: 'The account is deleted' }, default: PROBLEM_RESPONSE },
});

export function registerAccountRoutes(router: Router, dependencies: RouteDependencies): void {
  const { db, settings } = dependencies;
  const middleware = requireAccount(dependencies);
  const signInDependencies = {
    ...dependencies,
    rateLimiter: createSignInRateLimiter(dependencies),
  };

  router.openapi(sendCodeRoute, async (c) => {
    const { phone } = c.req.valid('json');
    const clientAddress = getClientAddress(c, settings.trustedProxyCount);
    return c.json(await sendSignInCode(signInDependencies, { phone, clientAddress }), 200);
  });

  router.openapi(createTokenRoute, async (c) =>
    c.json(await verifySignInCode(dependencies, c.req.valid('json')), 200),
  );

  router.openapi({ ...deleteTokenRoute, middleware }, async (c) => {
    await deleteSession(db, requireSessionToken(c));
    return c.body(null, 204);
  });

  router.openapi({ ...getAccountRoute, middleware }, async (c) =>
    c.json(await getAccount(db, c.var.accountId), 200),
  );

  router.openapi({ ...updateAccountRoute, middleware }, async (c) =>
    c.json(await updateAccount(db, c.var.accountId, c.req.valid('json')), 200),
  );

  router.openapi({ ...deleteAccountRoute, middleware }, async (c) => {
    await deleteAccount(dependencies, c.var.accountId);
    return c.body(null, 204);
  });
}
