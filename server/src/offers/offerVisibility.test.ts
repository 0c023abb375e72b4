import {
  analoguesResponseSchema,
  lowestPricesResponseSchema,
  packsResponseSchema,
} from '@medunitsa/domain/contract/catalogue';
import { decodeListOffers, listSearchResponseSchema } from '@medunitsa/domain/contract/listSearch';
import { packOffersSchema } from '@medunitsa/domain/contract/offers';
import { createMedicine, createPharmacy } from '@medunitsa/test/support/serverFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { subHours } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { offers } from '../db/schema/offers';
import { pharmacies } from '../db/schema/pharmacies';

const PHARMACY_CITY_IDS = ['tomsk', 'tomsk', 'tomsk', 'tomsk', 'omsk'];
const CITY_CENTRES = { tomsk: { lat: 56.48, lon: 84.95 }, omsk: { lat: 54.98, lon: 73.37 } };
/** Rows with one trade name are makers of one pack. */
const TRADE_NAMES = ['Альфа', 'Альфа', 'Альфа', 'Бета', 'Бета', 'Гамма'];

const server = useTestServer();
const medicines = [];
const pharmacyIds = [];

const stockArbitrary = fc.record({
  priceKopecks: fc.integer({ min: 1, max: 500_000 }),
  onHand: fc.nat(4),
  held: fc.nat(2),
});
const pharmacyArbitrary = fc.record({
  isClosed: fc.constantFrom(false, false, false, true),
  uploadAgeHours: fc.constantFrom(0, 25, 167, 169),
  stock: fc.tuple(...TRADE_NAMES.map(() => stockArbitrary)),
});
const modelArbitrary = fc.tuple(...PHARMACY_CITY_IDS.map(() => pharmacyArbitrary));

beforeAll(async () => {
  for (const tradeName of TRADE_NAMES) {
    const { id } = await createMedicine(server, { tradeName, activeIngredients: 'Ибупрофен' });
    medicines.push({ id, tradeName });
  }
  // Spreads the ids over several of the 64-id blocks by which pharmacies are counted.
  await server.db.execute(sql`alter table pharmacies alter id set increment by 32`);
  for (const cityId of PHARMACY_CITY_IDS) {
    pharmacyIds.push((await createPharmacy(server, { cityId, ...CITY_CENTRES[cityId] })).id);
  }
});

async function saveModel(model) {
  await server.db.delete(offers);
  for (const [index, { isClosed, uploadAgeHours, stock }] of model.entries()) {
    const [pharmacy] = await server.db
      .update(pharmacies)
      .set({
        isClosed,
        revision: sql`${pharmacies.revision} + 1`,
        stockUpdatedAt: subHours(server.clock.now(), uploadAgeHours),
      })
      .where(eq(pharmacies.externalId, pharmacyIds[index]))
      .returning();
    await server.db.insert(offers).values(
      medicines.map(({ id }, medicineIndex) => ({
        ...stock[medicineIndex],
        pharmacyId: pharmacy.id,
        cityId: pharmacy.cityId,
        medicineId: id,
        packId: sql`(select pack_id from medicines where id = ${id})`,
      })),
    );
  }
}

function listExpectedOffers(model, tradeName) {
  return model.flatMap(({ isClosed, uploadAgeHours, stock }, index) => {
    if (isClosed || uploadAgeHours > 7 * 24 || PHARMACY_CITY_IDS[index] !== 'tomsk') return [];
    return stock.flatMap(({ priceKopecks, onHand, held }, medicineIndex) => {
      const medicine = medicines[medicineIndex];
      if (medicine.tradeName !== tradeName || onHand <= held) return [];
      return {
        pharmacyId: pharmacyIds[index],
        medicineId: medicine.id,
        price: priceKopecks,
        quantity: onHand - held,
      };
    });
  });
}

function serialiseOffers(offerList) {
  return offerList
    .map(({ pharmacyId, medicineId, price, quantity }) =>
      [pharmacyId, medicineId, price, quantity].join(),
    )
    .sort();
}

async function fetchReply(schema, path, body) {
  const response = await server.sendRequest(body ? 'POST' : 'GET', `/v1/cities/tomsk/${path}`, {
    body,
  });
  return schema.parse(response.body);
}

async function fetchOffers(medicineId) {
  return (await fetchReply(packOffersSchema, `medicines/${medicineId}/offers`)).offers;
}

function checkProperty(assertModel) {
  const property = fc.asyncProperty(modelArbitrary, async (model) => {
    await saveModel(model);
    await assertModel(model);
  });
  return fc.assert(property, { seed: 20270108, numRuns: 30 });
}

test('offers are exactly the visible ones', () =>
  checkProperty(async (model) => {
    const actualOffers = await fetchOffers(medicines[1].id);
    expect(serialiseOffers(actualOffers)).toEqual(
      serialiseOffers(listExpectedOffers(model, 'Альфа')),
    );
  }));

test('offers ascend by price', () =>
  checkProperty(async () => {
    const prices = (await fetchOffers(medicines[0].id)).map((offer) => offer.price);
    expect(prices).toEqual(prices.toSorted((left, right) => left - right));
  }));

test('list search returns exactly the visible offers', () =>
  checkProperty(async (model) => {
    const items = medicines.map(({ id }) => ({ medicineId: id, qty: 1 }));
    const reply = decodeListOffers(
      await fetchReply(listSearchResponseSchema, 'list-search', { items }),
    );
    expect(reply.items.map((item) => serialiseOffers(item.offers))).toEqual(
      ['Альфа', 'Бета', 'Гамма'].map((name) => serialiseOffers(listExpectedOffers(model, name))),
    );
  }));

async function fetchPacks() {
  return (await fetchReply(packsResponseSchema, `medicines/${medicines[0].id}/packs`)).packs;
}

async function fetchAnalogues() {
  return (await fetchReply(analoguesResponseSchema, `medicines/${medicines[0].id}/analogues`))
    .analogues;
}

async function fetchLowestPrices() {
  const medicineIds = medicines.map(({ id }) => id);
  return (await fetchReply(lowestPricesResponseSchema, 'lowest-prices', { medicineIds })).packs;
}

test.each([
  ['packs', fetchPacks, 1],
  ['analogues', fetchAnalogues, 2],
  ['lowest-prices', fetchLowestPrices, 3],
])('%s agree with the first offer and the model', (_route, fetchPricedPacks, expectedPackCount) =>
  checkProperty(async (model) => {
    const packs = await fetchPricedPacks();
    expect(packs).toHaveLength(expectedPackCount);
    for (const pack of packs) {
      const expectedOffers = listExpectedOffers(model, pack.tradeName);
      const [firstOffer] = await fetchOffers(pack.medicineId);
      expect(pack.lowestPrice).toBe(firstOffer?.price ?? null);
      expect(pack.lowestPrice ?? Infinity).toBe(
        Math.min(...expectedOffers.map(({ price }) => price)),
      );
      expect(pack.pharmacyCount).toBe(
        new Set(expectedOffers.map(({ pharmacyId }) => pharmacyId)).size,
      );
    }
  }),
);
