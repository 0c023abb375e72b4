import { orderNumberSchema, statusRequestSchema } from '@medunitsa/domain/contract/counter';
import { uuidSchema } from '@medunitsa/domain/contract/primitives';
import type { Context } from 'hono';
import { compress } from 'hono/compress';
import type { RouteDependencies } from '../http/routeDependencies';
import type { Router, RouterEnv } from '../http/router';
import { setOrderStatus } from '../orders/changeOrderState';
import { findOrdersByNumber } from './counterOrders';
import { loadBoard, type BoardSection } from './loadBoard';
import { getScopedPharmacies, loadPageScope } from './pageScope';
import { parseInput, readForm } from './formInput';
import { requireCounterSession } from './sessionRoutes';
import { OrderBoard } from './views/OrderBoard';
import { OrdersPage } from './views/OrdersPage';

/** The board, or the matches for the `number` query parameter. */
async function loadSections(
  c: Context<RouterEnv>,
  dependencies: RouteDependencies,
): Promise<BoardSection[]> {
  const pharmacies = getScopedPharmacies(c);
  const searchText = c.req.query('number');
  const includesAllOrders = c.req.query('all') === 'true';
  if (!searchText) return loadBoard(dependencies, pharmacies, { includesAllOrders });

  const { data: number } = orderNumberSchema.safeParse(searchText);
  const orders = number ? await findOrdersByNumber(dependencies, pharmacies, number) : [];
  return [{ id: 'found', orders, totalCount: orders.length }];
}

export function registerOrderPageRoutes(router: Router, dependencies: RouteDependencies): void {
  const { db, clock } = dependencies;
  const middleware = requireCounterSession(db);

  router.get('/counter', middleware, async (c) =>
    c.html(
      <OrdersPage
        scope={await loadPageScope(c, dependencies)}
        sections={await loadSections(c, dependencies)}
        searchText={c.req.query('number') ?? ''}
      />,
    ),
  );

  router.get('/counter/board', middleware, compress(), async (c) =>
    c.html(
      <OrderBoard
        sections={await loadSections(c, dependencies)}
        selectedId={c.req.query('pharmacy')}
        showsPharmacy={getScopedPharmacies(c).length > 1}
        now={clock.now()}
      />,
    ),
  );

  router.post('/counter/orders/:id/status', middleware, async (c) => {
    const orderId = parseInput(uuidSchema, c.req.param('id'));
    const form = await readForm(c);
    const request = parseInput(statusRequestSchema, {
      status: form.get('status'),
      reason: form.get('reason') ?? undefined,
      missingMedicineIds: form.getAll('missingMedicineIds'),
      confirm: true,
    });
    const { pharmacies } = c.var;
    const order = await setOrderStatus(dependencies, { pharmacies, orderId }, request);
    return c.redirect(`/counter?number=${order.number}`, 303);
  });
}
