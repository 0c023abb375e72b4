import { describe, expect, test } from 'vitest';
import { useOrderServer } from '../support/useOrderServer';
import { sendRouteRequest } from './support/routeRequests';
import { ACTORS, createRouteScenario } from './support/routeScenario';
import { ROUTE_TABLE } from './support/routeTable';

const UNRELATED_ACTORS = ['guest', 'otherShopper', 'otherPharmacy'];

const server = useOrderServer();

/** The owner's and the pharmacy's records, as each of them reads its own. */
async function readRecords({ shopper: { token }, pharmacy, getStock }) {
  const responses = await Promise.all([
    server.sendRequest('GET', '/v1/account', { token }),
    server.sendRequest('GET', '/v1/orders', { token }),
    server.sendRequest('PUT', '/v1/sync', { token, body: { favourites: [], lists: [] } }),
    server.sendRequest('GET', '/v1/counter/pharmacies', { token: pharmacy.key }),
  ]);
  return { bodies: responses.map(({ body }) => body), stock: await getStock() };
}

test('the table lists exactly the routes that the server registers', () => {
  // Middleware is registered under a wildcard path.
  const registeredRoutes = server.app.routes
    .filter(({ path }) => !path.endsWith('*'))
    .map(({ method, path }) => `${method} ${path}`);
  expect(ROUTE_TABLE.map(({ route }) => route).sort()).toEqual(
    [...new Set(registeredRoutes)].sort(),
  );
});

describe.each(ROUTE_TABLE.map((routeCase) => [routeCase.route, routeCase]))(
  '%s',
  (route, routeCase) => {
    const sendAs = (actor, scenario) =>
      sendRouteRequest(
        server,
        route,
        scenario.credentials[actor],
        routeCase.buildRequest(scenario),
      );

    async function sendAsUnrelatedActors(scenario) {
      const responses = await Promise.all(UNRELATED_ACTORS.map((actor) => sendAs(actor, scenario)));
      return JSON.stringify(responses.map(({ body }) => body));
    }

    test('gives each actor its status', async () => {
      const statuses = {};
      for (const actor of ACTORS) {
        statuses[actor] = (await sendAs(actor, await createRouteScenario(server))).status;
      }
      expect(statuses).toEqual(routeCase.expectedStatuses);
    });

    test("lets no unrelated actor read or change the scenario's records", async () => {
      const scenario = await createRouteScenario(server);
      const expectedRecords = await readRecords(scenario);
      const replyText = await sendAsUnrelatedActors(scenario);
      expect(replyText).not.toContain(scenario.shopper.phone);
      expect(replyText).not.toContain(scenario.order.id);
      expect(await readRecords(scenario)).toEqual(expectedRecords);
    });

    if (routeCase.intendedActor !== 'guest' || route.includes('/auth/')) {
      test('forbids storing its reply', async () => {
        const { headers } = await sendAs(
          routeCase.intendedActor,
          await createRouteScenario(server),
        );
        expect(headers.get('Cache-Control')).toBe('no-store');
      });
    }
  },
);
