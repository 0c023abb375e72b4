import { connectDatabase } from '@medunitsa/server/db/database';
import { orders } from '@medunitsa/server/db/schema/orders';
import { systemClock } from '@medunitsa/server/dependencies';
import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createOrderScenario, createShopper, findHeldMismatches } from '../support/orderFixtures';
import { useDeployment } from '../support/useDeployment';

const SHOPPER_COUNT = 16;
const ORDERS_PER_SHOPPER = 15;
const MAX_ATTEMPT_COUNT = 20;
/** Faults are injected at these counts of acknowledged orders, while other requests are in flight. */
const KILL_ORDER_COUNT = 100;
const DISCONNECT_ORDER_INTERVAL = 30;

describe('two processes under an ordering load, with one killed and connections cut', () => {
  const deployment = useDeployment();
  const acknowledgedOrders = [];
  /** A status, or 'no reply', for every attempt. */
  const outcomes = new Set();
  let requestCount = 0;
  let db;
  let liveProcesses;

  function terminateServerConnections() {
    return db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`);
  }

  async function killSecondProcess() {
    await liveProcesses[1].stopProcess('SIGKILL');
    liveProcesses.pop();
  }

  /** Repeats the request until it succeeds. Processes take turns, as behind a load balancer. */
  async function postUntilAcknowledged(path, options) {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      requestCount += 1;
      const { sendRequest } = liveProcesses[requestCount % liveProcesses.length];
      const { status, body } = await sendRequest('POST', path, options).catch(() => ({
        status: 'no reply',
      }));
      outcomes.add(status);
      if (status === 200) return body;
    }
    throw new Error(`POST ${path} was not acknowledged; outcomes=${[...outcomes]}`);
  }

  /** Places the shopper's orders one after another, and cancels every third. */
  async function runShopper({ token }, scenarios) {
    for (let index = 0; index < ORDERS_PER_SHOPPER; index += 1) {
      const body = scenarios[index % scenarios.length].buildRequest({ qty: 1 + (index % 4) });
      let order = await postUntilAcknowledged('/v1/orders', { token, body });
      if (index % 3 === 0) {
        order = await postUntilAcknowledged(`/v1/orders/${order.id}/cancel`, { token });
      }
      const orderCount = acknowledgedOrders.push(order);
      if (orderCount === KILL_ORDER_COUNT) await killSecondProcess();
      if (orderCount % DISCONNECT_ORDER_INTERVAL === 1) await terminateServerConnections();
    }
  }

  beforeAll(async () => {
    liveProcesses = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
    // One connection, so that every other one belongs to a server process.
    db = connectDatabase(deployment.database.url, pino({ level: 'silent' }), { max: 1 });
    const server = { db, clock: systemClock, sendRequest: liveProcesses[0].sendRequest };
    const scenarios = [
      await createOrderScenario(server, { quantity: 1000 }),
      await createOrderScenario(server, { quantity: 1000 }),
    ];
    const shoppers = await Promise.all(
      Array.from({ length: SHOPPER_COUNT }, () => createShopper(server)),
    );
    await Promise.all(shoppers.map((shopper) => runShopper(shopper, scenarios)));
  });

  afterAll(() => db.$client.end());

  test('an interrupted request gets a 503 or no reply', () => {
    expect(outcomes).toEqual(new Set([200, 503, 'no reply']));
  });

  test('every acknowledged order exists once, as it was acknowledged', async () => {
    const summariseOrder = ({ id, number, status }) => `${id} ${number} ${status}`;
    const storedOrders = await db.select().from(orders);
    expect(storedOrders.map(summariseOrder).sort()).toEqual(
      acknowledgedOrders.map(summariseOrder).sort(),
    );
  });

  test('held equals the live order lines', async () => {
    expect(await findHeldMismatches({ db })).toEqual([]);
  });

  test('the surviving process still shuts down cleanly', async () => {
    expect(await liveProcesses[0].stopProcess()).toBe(0);
  });
});
