import { createRoute } from '@hono/zod-openapi';
import {
  orderParamsSchema,
  orderRequestSchema,
  orderSchema,
  ordersResponseSchema,
  settlementResponseSchema,
} from '@medunitsa/domain/contract/orders';
import { createOrderNotFoundError } from '@medunitsa/domain/orders/orderProblems';
import { requireAccount } from '../accounts/requireAccount';
import { ACCOUNT_SECURITY, describeJsonBody, describeJsonResponses } from '../http/openApi';
import { respondWithJsonText } from '../http/respondWithJsonText';
import type { RouteDependencies } from '../http/routeDependencies';
import type { Router } from '../http/router';
import { findAccountOrder, listAccountOrders, MAX_LISTED_ORDER_COUNT } from './accountOrders';
import { cancelOrder } from './changeOrderState';
import { placeOrder } from './placeOrder';
import { settleOrder } from './settleOrder';

const placeOrderRoute = createRoute({
  method: 'post',
  path: '/v1/orders',
  summary: 'Reserve medicines at one pharmacy; a repeat returns the same order',
  security: ACCOUNT_SECURITY,
  request: { body: describeJsonBody(orderRequestSchema) },
  responses: describeJsonResponses(orderSchema, 'The order'),
});

const listOrdersRoute = createRoute({
  method: 'get',
  path: '/v1/orders',
  summary: `List the account's live orders and its latest ${MAX_LISTED_ORDER_COUNT}`,
  security: ACCOUNT_SECURITY,
  responses: describeJsonResponses(ordersResponseSchema, 'The orders, newest first'),
});

const getOrderRoute = createRoute({
  method: 'get',
  path: '/v1/orders/{id}',
  summary: 'Get an order',
  security: ACCOUNT_SECURITY,
  request: { params: orderParamsSchema },
  responses: describeJsonResponses(orderSchema, 'The order'),
});

const cancelOrderRoute = createRoute({
  method: 'post',
  path: '/v1/orders/{id}/cancel',
  summary: 'Cancel a submitted or confirmed order',
  security: ACCOUNT_SECURITY,
  request: { params: orderParamsSchema },
  responses: describeJsonResponses(orderSchema, 'The cancelled order'),
});

const settleOrderRoute = createRoute({
  method: 'post',
  path: '/v1/orders/{id}/settle',
  summary: 'Resolve an order request whose outcome is unknown',
  security: ACCOUNT_SECURITY,
  request: { params: orderParamsSchema },
  responses: describeJsonResponses(
    settlementResponseSchema,
    'The order, or null when there is none and the id is now void',
  ),
});

export function registerOrderRoutes(router: Router, dependencies: RouteDependencies): void {
  const { db, clock } = dependencies;
  const middleware = requireAccount(dependencies);

  router.openapi({ ...placeOrderRoute, middleware }, async (c) => {
    const order = await placeOrder(dependencies, c.var.accountId, c.req.valid('json'));
    return c.json(orderSchema.encode(order), 200);
  });

  router.openapi({ ...listOrdersRoute, middleware }, async (c) => {
    const orders = await listAccountOrders(db, c.var.accountId, clock.now());
    return respondWithJsonText(c, JSON.stringify(ordersResponseSchema.encode({ orders })));
  });

  router.openapi({ ...getOrderRoute, middleware }, async (c) => {
    const reference = { accountId: c.var.accountId, orderId: c.req.valid('param').id };
    const order = await findAccountOrder(db, reference, clock.now());
    if (!order) throw createOrderNotFoundError();
    return c.json(orderSchema.encode(order), 200);
  });

  router.openapi({ ...cancelOrderRoute, middleware }, async (c) => {
    const reference = { accountId: c.var.accountId, orderId: c.req.valid('param').id };
    return c.json(orderSchema.encode(await cancelOrder(dependencies, reference)), 200);
  });

  router.openapi({ ...settleOrderRoute, middleware }, async (c) => {
    const reference = { accountId: c.var.accountId, orderId: c.req.valid('param').id };
    const order = await settleOrder(dependencies, reference);
    return c.json(settlementResponseSchema.encode({ order }), 200);
  });
}
