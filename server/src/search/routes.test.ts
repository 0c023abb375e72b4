import { createMedicine, createPharmacy, setStock } from '@medunitsa/test/support/serverFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { expect, test } from 'vitest';

const server = useTestServer();
const POLL_OPTIONS = { timeout: 10_000 };

function requestSuggestions(query, cityId = 'novosibirsk') {
  return server.sendRequest(
    'GET',
    `/v1/cities/${cityId}/suggestions?q=${encodeURIComponent(query)}`,
  );
}

/** Polls, because the server notices an import or an upload only after a short interval. */
function expectSuggestions(query) {
  return expect.poll(async () => (await requestSuggestions(query)).body.suggestions, POLL_OPTIONS);
}

test('finds Ибупрофен for "ib"', async () => {
  const medicine = await createMedicine(server, { tradeName: 'Ибупрофен' });
  await expectSuggestions('ib').toMatchObject([
    { medicineId: medicine.id, tradeName: 'Ибупрофен' },
  ]);
});

test('shows an import without a restart', async () => {
  await expectSuggestions('смекта').toEqual([]);
  await createMedicine(server, { tradeName: 'Смекта' });
  await expectSuggestions('смекта').toMatchObject([{ tradeName: 'Смекта' }]);
});

test('shows a stock upload within 5 seconds', async () => {
  const medicine = await createMedicine(server, { tradeName: 'Конкор' });
  await expectSuggestions('конкор').toMatchObject([{ isInStock: false }]);
  await setStock(server, await createPharmacy(server), [
    { medicine, quantity: 1, priceRoubles: 90 },
  ]);
  server.clock.advanceTime({ seconds: 5 });
  await expectSuggestions('конкор').toMatchObject([{ isInStock: true }]);
});

test('answers while the stock query is blocked', async () => {
  const medicine = await createMedicine(server, { tradeName: 'Энап' });
  await setStock(server, await createPharmacy(server), [
    { medicine, quantity: 1, priceRoubles: 90 },
  ]);
  server.clock.advanceTime({ seconds: 5 });
  await expectSuggestions('энап').toMatchObject([{ isInStock: true }]);

  await server.db.transaction(async (tx) => {
    await tx.execute('lock table offers');
    server.clock.advanceTime({ seconds: 5 });
    const { body } = await requestSuggestions('энап');
    expect(body.suggestions).toMatchObject([{ isInStock: true }]);
    // A request that waited for the query would have logged its lock timeout.
    expect(server.logLines).toEqual([]);
  });
});

test.each([
  ['one character', ' и ', 'не меньше 2 символов'],
  ['151 characters', 'и'.repeat(151), 'не больше 150 символов'],
])('refuses a query of %s and names the limit', async (_, query, expectedDetail) => {
  expect(await requestSuggestions(query)).toMatchObject({
    status: 400,
    body: { detail: expect.stringContaining(expectedDetail) },
  });
});

test('accepts a query of 150 characters', async () => {
  expect((await requestSuggestions('ы'.repeat(150))).body).toEqual({ suggestions: [] });
});

test('refuses a missing query', async () => {
  const { status } = await server.sendRequest('GET', '/v1/cities/tomsk/suggestions');
  expect(status).toBe(400);
});

test('refuses an unknown city', async () => {
  expect((await requestSuggestions('ib', 'moscow')).body.code).toBe('city-not-found');
});

test('documents the route and its parameters', async () => {
  const { body } = await server.sendRequest('GET', '/openapi.json');
  const { parameters } = body.paths['/v1/cities/{city}/suggestions'].get;
  expect(parameters.map(({ name }) => name)).toEqual(['city', 'q']);
});
