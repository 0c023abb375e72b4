import { createRoute } from '@hono/zod-openapi';
import {
  counterOrdersQuerySchema,
  counterOrdersResponseSchema,
  counterPharmaciesResponseSchema,
  counterPharmacySchema,
  counterPharmacyUpdateSchema,
  orderSearchQuerySchema,
  orderSearchResponseSchema,
  statusRequestSchema,
} from '@medunitsa/domain/contract/counter';
import { orderParamsSchema, orderSchema } from '@medunitsa/domain/contract/orders';
import { pharmacyIdSchema } from '@medunitsa/domain/contract/primitives';
import { z } from 'zod';
import { describeJsonBody, describeJsonResponses, PHARMACY_SECURITY } from '../http/openApi';
import { respondWithJsonText } from '../http/respondWithJsonText';
import type { RouteDependencies } from '../http/routeDependencies';
import type { Router } from '../http/router';
import { setOrderStatus } from '../orders/changeOrderState';
import { requirePharmacyKey } from '../pharmacies/requirePharmacyKey';
import { setOrdersPaused } from '../pharmacies/setOrdersPaused';
import { findOrdersByNumber } from './counterOrders';
import { getKeyPharmacy, listCounterPharmacies } from './counterPharmacies';
import { listChangedOrders, listCurrentOrders } from './pollOrders';

const pollOrdersRoute = createRoute({
  method: 'get',
  path: '/v1/counter/orders',
  summary: 'List live and recent orders, or those that changed after a cursor',
  security: PHARMACY_SECURITY,
  request: { query: counterOrdersQuerySchema },
  responses: describeJsonResponses(counterOrdersResponseSchema, 'The orders and the next cursor'),
});

const searchOrdersRoute = createRoute({
  method: 'get',
  path: '/v1/counter/orders/search',
  summary: 'Find an order by its six-digit number',
  security: PHARMACY_SECURITY,
  request: { query: orderSearchQuerySchema },
  responses: describeJsonResponses(orderSearchResponseSchema, 'The matches, newest first'),
});

const setStatusRoute = createRoute({
  method: 'post',
  path: '/v1/counter/orders/{id}/status',
  summary: 'Confirm, reject, mark ready or hand over an order',
  security: PHARMACY_SECURITY,
  request: { params: orderParamsSchema, body: describeJsonBody(statusRequestSchema) },
  responses: describeJsonResponses(orderSchema, 'The order in its new state'),
});

const listPharmaciesRoute = createRoute({
  method: 'get',
  path: '/v1/counter/pharmacies',
  summary: "List the key's pharmacies",
  security: PHARMACY_SECURITY,
  responses: describeJsonResponses(counterPharmaciesResponseSchema, 'The pharmacies'),
});

const updatePharmacyRoute = createRoute({
  method: 'patch',
  path: '/v1/counter/pharmacies/{id}',
  summary: 'Pause or resume new orders',
  security: PHARMACY_SECURITY,
  request: {
    params: z.object({ id: pharmacyIdSchema }),
    body: describeJsonBody(counterPharmacyUpdateSchema),
  },
  responses: describeJsonResponses(counterPharmacySchema, 'The updated pharmacy'),
});

export function registerCounterApiRoutes(router: Router, dependencies: RouteDependencies): void {
  const { db } = dependencies;
  const middleware = requirePharmacyKey(dependencies);

  router.openapi({ ...pollOrdersRoute, middleware }, async (c) => {
    const { cursor } = c.req.valid('query');
    const response =
      cursor === undefined
        ? await listCurrentOrders(dependencies, c.var.pharmacies)
        : await listChangedOrders(dependencies, c.var.pharmacies, Number(cursor));
    return respondWithJsonText(c, JSON.stringify(counterOrdersResponseSchema.encode(response)));
  });

  router.openapi({ ...searchOrdersRoute, middleware }, async (c) => {
    const { number } = c.req.valid('query');
    const orders = await findOrdersByNumber(dependencies, c.var.pharmacies, number);
    return c.json(orderSearchResponseSchema.encode({ orders }), 200);
  });

  router.openapi({ ...setStatusRoute, middleware }, async (c) => {
    const reference = { pharmacies: c.var.pharmacies, orderId: c.req.valid('param').id };
    const order = await setOrderStatus(dependencies, reference, c.req.valid('json'));
    return c.json(orderSchema.encode(order), 200);
  });

  router.openapi({ ...listPharmaciesRoute, middleware }, async (c) =>
    c.json({ pharmacies: await listCounterPharmacies(db, c.var.pharmacies) }, 200),
  );

  router.openapi({ ...updatePharmacyRoute, middleware }, async (c) => {
    const reference = getKeyPharmacy(c.var.pharmacies, c.req.valid('param').id);
    await setOrdersPaused(db, reference.id, c.req.valid('json').areOrdersPaused);
    const [pharmacy] = await listCounterPharmacies(db, [reference]);
    return c.json(pharmacy, 200);
  });
}
