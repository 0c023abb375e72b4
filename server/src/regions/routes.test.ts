import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { expect, test } from 'vitest';

const server = useTestServer();

async function fetchCities() {
  const { body } = await server.sendRequest('GET', '/v1/regions');
  return body.regions.flatMap((region) => region.cities);
}

test('lists 10 regions', async () => {
  const { body } = await server.sendRequest('GET', '/v1/regions');
  expect(body.regions).toHaveLength(10);
});

test('lists 108 cities', async () => {
  expect(await fetchCities()).toHaveLength(108);
});

test.each([
  ['tyumen', 300],
  ['omsk', 360],
  ['novosibirsk', 420],
])('%s has the UTC offset %d', async (cityId, expectedOffset) => {
  const city = (await fetchCities()).find(({ id }) => id === cityId);
  expect(city.utcOffsetMinutes).toBe(expectedOffset);
});
