import { Validator } from '@seriousme/openapi-schema-validator';
import { beforeAll, expect, test } from 'vitest';
import { useTestServer } from '../support/useTestServer';
import { ROUTE_TABLE } from './support/routeTable';

const API_CASES = ROUTE_TABLE.filter(({ route }) => / \/(v1|health)/.test(route));
const SECURITY_BY_ACTOR = { owner: [{ sessionToken: [] }], pharmacy: [{ pharmacyKey: [] }] };

const server = useTestServer();
let document;

beforeAll(async () => {
  document = (await server.sendRequest('GET', '/openapi.json')).body;
});

function getOperation(route) {
  const [method, path] = route.split(' ');
  return document.paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
}

test('is a valid OpenAPI document', async () => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
});

test.each(API_CASES.map(({ route, intendedActor }) => [route, intendedActor]))(
  'describes %s with the credential that it needs',
  (route, intendedActor) => {
    expect(getOperation(route).security).toEqual(SECURITY_BY_ACTOR[intendedActor]);
  },
);

test('describes prices as roubles, not integer kopecks', () => {
  const { requestBody, responses } = getOperation('POST /v1/orders');
  const priceTypes = [requestBody, responses[200]].map(
    ({ content }) =>
      content['application/json'].schema.properties.items.items.properties.price.type,
  );
  expect(priceTypes).toEqual(['number', 'number']);
});
