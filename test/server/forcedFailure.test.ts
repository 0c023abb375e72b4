import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { requestCode } from '../support/signInRequests';
import { useTestServer } from '../support/useTestServer';
import { sendRouteRequest } from './support/routeRequests';
import { createRouteScenario, MARKER_TEXT } from './support/routeScenario';
import { ROUTE_TABLE } from './support/routeTable';

const server = useTestServer();
const failedResponses = [];
let sensitiveValues;

/** PostgreSQL's error then quotes the whole row, and Drizzle's the query's parameters. */
function failOrderInserts() {
  return server.db.execute(sql`alter table orders add check (false) not valid`);
}

function failAllQueries() {
  return server.db.execute(sql`alter schema public rename to unavailable`);
}

function findSensitiveValues(text) {
  return sensitiveValues.filter(
    (value) => text.includes(value) || text.includes(encodeURIComponent(value)),
  );
}

beforeAll(async () => {
  const scenario = await createRouteScenario(server);
  const { shopper, pharmacy, medicine, order, credentials } = scenario;
  sensitiveValues = [
    MARKER_TEXT,
    shopper.phone.slice(1),
    shopper.token,
    pharmacy.key,
    medicine.barcode,
    `medicines/${medicine.id}`,
    order.id,
  ];

  server.smsSender.sendSms = (message) => Promise.reject(new Error(JSON.stringify(message)));
  const responses = [await requestCode(server, shopper.phone)];
  await failOrderInserts();
  responses.push(
    await scenario.placeOrder({ comment: `\n    at ${MARKER_TEXT}\n    at ${MARKER_TEXT}` }),
  );
  await failAllQueries();
  for (const { route, intendedActor, buildRequest } of ROUTE_TABLE) {
    responses.push(
      await sendRouteRequest(server, route, credentials[intendedActor], buildRequest(scenario)),
    );
  }
  failedResponses.push(...responses.filter(({ status }) => status >= 500));
});

test('each failure is logged once', () => {
  expect(failedResponses.length).toBeGreaterThan(ROUTE_TABLE.length / 2);
  expect(server.logLines).toHaveLength(failedResponses.length);
});

test('the log holds no personal data or credential', () => {
  expect(findSensitiveValues(server.logLines.join())).toEqual([]);
});

test('the replies hold no personal data or credential', () => {
  expect(findSensitiveValues(JSON.stringify(failedResponses))).toEqual([]);
});

test('the replies hold no SQL or stack trace', () => {
  expect(JSON.stringify(failedResponses)).not.toMatch(/select |insert |relation|\.ts:\d/);
});
