import { MAX_UPLOAD_BYTES } from '@medunitsa/domain/contract/limits';
import { beforeAll, describe, expect, test } from 'vitest';
import { createOrderScenario } from '../support/orderFixtures';
import { useOrderServer } from '../support/useOrderServer';
import {
  applyMutation,
  BOUNDARY_STRINGS,
  listBoundaryMutations,
  listFields,
  listHeaderMutations,
  listRandomMutations,
} from './support/requestMutations';
import { sendRouteRequest } from './support/routeRequests';
import { createRouteScenario } from './support/routeScenario';
import { ROUTE_TABLE } from './support/routeTable';

const NESTING_DEPTH = 20_000;
const RUSSIAN_SENTENCE_PATTERN = /^[А-ЯЁ]/;
const LIBRARY_WORD_PATTERN =
  /\b(invalid|expected|string|int|array|object|boolean|undefined|guid)\b/i;

const server = useOrderServer({ trustedProxyCount: 1 });
const scenariosByRoute = new Map();

beforeAll(async () => {
  for (const { route } of ROUTE_TABLE)
    scenariosByRoute.set(route, await createRouteScenario(server));
});

function getDetail({ body }) {
  return body.detail ?? /role="alert">([^<]*)/.exec(body)?.[1] ?? '';
}

function isRussianRefusal(response) {
  // Quotation marks enclose the client's own input and field names.
  const wording = getDetail(response).replace(/«.*»/s, '');
  const isReadable = RUSSIAN_SENTENCE_PATTERN.test(wording) && !LIBRARY_WORD_PATTERN.test(wording);
  return response.status >= 400 && response.status < 500 && isReadable;
}

/** For input that can happen to be valid, such as any text as a comment. */
function isSuccessOrRussianRefusal(response) {
  return response.status < 400 || isRussianRefusal(response);
}

/** Sends each mutation of each route's valid request, and describes each unacceptable reply. */
async function findViolations(listMutations, isAcceptable) {
  const violations = [];
  let requestCount = 0;
  for (const { route, intendedActor, buildRequest } of ROUTE_TABLE) {
    const scenario = scenariosByRoute.get(route);
    const credential = scenario.credentials[intendedActor];
    for (const mutation of listMutations(buildRequest(scenario))) {
      const request = applyMutation(buildRequest(scenario), mutation);
      const response = await sendRouteRequest(server, route, credential, request);
      requestCount += 1;
      if (isAcceptable(response)) continue;
      const input = JSON.stringify(mutation).slice(0, 150);
      violations.push(`${route}: ${response.status} ${getDetail(response)} for ${input}`);
    }
  }
  expect(requestCount).toBeGreaterThan(0);
  return violations;
}

describe('every route refuses in Russian', () => {
  test('a value of the wrong type anywhere in its body', async () => {
    const listMutations = (request) =>
      listFields(request)
        .filter(({ path }) => path[0] === 'body')
        .map(({ path, value }) => ({ path, value: typeof value === 'boolean' ? 'text' : true }));
    expect(await findViolations(listMutations, isRussianRefusal)).toEqual([]);
  });

  test('a NUL in any path parameter or form field', async () => {
    const listMutations = (request) =>
      listFields(request)
        .filter(({ path }) => ['params', 'form'].includes(path[0]))
        .map(({ path, value }) => ({ path, value: `${value}\0` }));
    expect(await findViolations(listMutations, isRussianRefusal)).toEqual([]);
  });

  test.each([
    ['an empty body', ''],
    ['a truncated body', '{"items": [{'],
    ['a body past every size limit', `"${'a'.repeat(MAX_UPLOAD_BYTES)}"`],
    ['deeply nested arrays', '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)],
    ['deeply nested objects', `${'{"":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`],
  ])('%s', async (_name, value) => {
    const listMutations = ({ body, form }) => (body || form ? [{ path: ['rawBody'], value }] : []);
    expect(await findViolations(listMutations, isRussianRefusal)).toEqual([]);
  });

  test.each([40_000, 1_000_000])('%i invalid elements in any array', async (length) => {
    const listMutations = (request) =>
      listFields(request)
        .filter(({ value }) => Array.isArray(value))
        .map(({ path }) => ({ path, value: Array(length).fill({}) }));
    expect(await findViolations(listMutations, isRussianRefusal)).toEqual([]);
  });
});

test.each([
  ['boundary values in each field', listBoundaryMutations],
  ['malformed headers', listHeaderMutations],
  ['seeded random values', listRandomMutations],
])('every route accepts, or refuses in Russian, %s', async (_name, listMutations) => {
  expect(await findViolations(listMutations, isSuccessOrRussianRefusal)).toEqual([]);
});

// The table's order request is a repeat, so its mutations never reach the insert.
test('a new order stores any comment that it accepts unchanged', async () => {
  const { placeOrder, cancelOrder } = await createOrderScenario(server);
  for (const comment of BOUNDARY_STRINGS) {
    const response = await placeOrder({ comment });
    if (response.body.code === 'invalid-request') continue;
    expect((await cancelOrder(response.body.id)).body.comment).toBe(comment.trim());
  }
});

test.each([
  ['a shopper can fail names no field', { customerName: ' ' }, 'Введите имя'],
  [
    'only a faulty client can fail names the field',
    { qty: '1' },
    'Ошибка в поле «items.0.qty»: нужно число',
  ],
])('the message of a check that %s', async (_name, fields, expectedDetail) => {
  const { placeOrder } = await createOrderScenario(server);
  expect((await placeOrder(fields)).body.detail).toBe(expectedDetail);
});
