import { randomInt, randomUUID } from 'node:crypto';
import type { Session } from '@medunitsa/domain/contract/accounts';
import type { StatusRequest } from '@medunitsa/domain/contract/counter';
import { createSession } from '@medunitsa/server/accounts/sessions';
import { accounts } from '@medunitsa/server/db/schema/accounts';
import { offers } from '@medunitsa/server/db/schema/offers';
import { eq, sql } from 'drizzle-orm';
import type { TestResponse } from './requestSender';
import {
  createMedicine,
  createPharmacy,
  setStock,
  type MedicineFixture,
  type PharmacyFixture,
} from './serverFixtures';
import type { TestServer } from './testServer';

type RequestFields = Record<string, unknown>;
type Shopper = Session & { phone: string };

/** One shopper, and one pharmacy that stocks one medicine. */
export interface OrderScenario {
  shopper: Shopper;
  pharmacy: PharmacyFixture;
  medicine: MedicineFixture;
  /** A request body with a new id, for `fields.qty` packs (1 by default). */
  buildRequest(fields?: RequestFields): RequestFields & { id: string };
  placeOrder(fields?: RequestFields): Promise<TestResponse>;
  getOrder(orderId: string): Promise<TestResponse>;
  cancelOrder(orderId: string): Promise<TestResponse>;
  settleOrder(orderId: string): Promise<TestResponse>;
  setStatus(
    orderId: string,
    status: string,
    fields?: Partial<StatusRequest>,
  ): Promise<TestResponse>;
  /** Places an order and returns the reply that made it `ready`. */
  placeReadyOrder(fields?: RequestFields): Promise<TestResponse>;
  uploadQuantity(quantity: number): Promise<void>;
  getStock(): Promise<{ onHand: number; held: number }>;
}

/** Creates an account and its session directly, clear of the sign-in rate limits. */
export async function createShopper(server: Pick<TestServer, 'db' | 'clock'>): Promise<Shopper> {
  const phone = `+79${randomInt(200_000_000, 1_000_000_000)}`;
  const now = server.clock.now();
  const [{ id }] = await server.db.insert(accounts).values({ phone, consentedAt: now }).returning();
  return { ...(await createSession(server.db, id, now)), phone };
}

export async function createOrderScenario(
  server: Pick<TestServer, 'db' | 'clock' | 'sendRequest'>,
  { quantity = 5, priceRoubles = 100, medicineFields = {}, pharmacyFields = {} } = {},
): Promise<OrderScenario> {
  const medicine = await createMedicine(server, medicineFields);
  const pharmacy = await createPharmacy(server, pharmacyFields);
  const shopper = await createShopper(server);
  const { sendRequest } = server;
  const { token } = shopper;
  const scenario: OrderScenario = {
    shopper,
    pharmacy,
    medicine,
    buildRequest: ({ qty = 1, ...fields } = {}) => ({
      id: randomUUID(),
      pharmacyId: pharmacy.id,
      items: [{ medicineId: medicine.id, qty, price: priceRoubles }],
      customerName: 'Анна Петровна',
      customerPhone: shopper.phone,
      ...fields,
    }),
    placeOrder: (fields) =>
      sendRequest('POST', '/v1/orders', { token, body: scenario.buildRequest(fields) }),
    getOrder: (orderId) => sendRequest('GET', `/v1/orders/${orderId}`, { token }),
    cancelOrder: (orderId) => sendRequest('POST', `/v1/orders/${orderId}/cancel`, { token }),
    settleOrder: (orderId) => sendRequest('POST', `/v1/orders/${orderId}/settle`, { token }),
    setStatus: (orderId, status, fields) =>
      sendRequest('POST', `/v1/counter/orders/${orderId}/status`, {
        token: pharmacy.key,
        body: { status, ...fields },
      }),
    async placeReadyOrder(fields) {
      const { body: order } = await scenario.placeOrder(fields);
      return scenario.setStatus(order.id, 'ready', { confirm: true });
    },
    uploadQuantity: (quantity) =>
      setStock(server, pharmacy, [{ medicine, quantity, priceRoubles }]),
    async getStock() {
      const [stock] = await server.db
        .select({ onHand: offers.onHand, held: offers.held })
        .from(offers)
        .where(eq(offers.medicineId, Number(medicine.id)));
      return stock;
    },
  };
  await scenario.uploadQuantity(quantity);
  return scenario;
}

/** The offers whose `held` differs from the sum of live order lines, missing offers included. */
export async function findHeldMismatches(server: Pick<TestServer, 'db'>): Promise<unknown[]> {
  const { rows } = await server.db.execute(sql`
    select pharmacy_id, medicine_id, held, ordered
    from offers
    full join (
      select pharmacy_id, medicine_id, sum(qty) as ordered
      from order_lines join orders on orders.id = order_id
      where status in ('submitted', 'confirmed', 'ready')
      group by pharmacy_id, medicine_id
    ) live_lines using (pharmacy_id, medicine_id)
    where coalesce(held, 0) <> coalesce(ordered, 0)`);
  return rows;
}
