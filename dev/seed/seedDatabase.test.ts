import { isPriceStale } from '@medunitsa/domain/offers/staleness';
import { medicines, products } from '@medunitsa/server/db/schema/catalogue';
import { offers } from '@medunitsa/server/db/schema/offers';
import { pharmacies } from '@medunitsa/server/db/schema/pharmacies';
import { importPharmacies } from '@medunitsa/server/pharmacies/importPharmacies';
import { findKeyPharmacies } from '@medunitsa/server/pharmacies/pharmacyKeys';
import { createMedicine } from '@medunitsa/test/support/serverFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { gte, isNull } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { seedDatabase } from './seedDatabase';
import { PAUSED_PHARMACY_IDS } from './seedPharmacies';
import { refreshSeedStock } from './seedStock';

describe('an empty database', () => {
  const server = useTestServer();
  let seed;
  beforeAll(async () => {
    seed = await seedDatabase(server);
  });

  async function getCityResource(path) {
    return (await server.sendRequest('GET', `/v1/cities/novosibirsk/${path}`)).body;
  }

  async function findOffers(query) {
    const { suggestions } = await getCityResource(`suggestions?q=${query}`);
    return (await getCityResource(`medicines/${suggestions[0].medicineId}/offers`)).offers;
  }

  test('gets at least 200 products', async () => {
    expect(await server.db.$count(products)).toBeGreaterThanOrEqual(200);
  });

  test('gets a distinct barcode for each medicine', async () => {
    const barcodes = await server.db.selectDistinct({ barcode: medicines.barcode }).from(medicines);
    expect(barcodes).toHaveLength(seed.medicines.length);
  });

  test('gets offers in all 108 cities', async () => {
    expect(await server.db.selectDistinct({ cityId: offers.cityId }).from(offers)).toHaveLength(
      108,
    );
  });

  test('gets pharmacies whose phones and hours all parse', async () => {
    expect(await importPharmacies(server.db, seed.pharmacies)).toMatchObject({
      skippedRows: [],
      warnings: [],
    });
  });

  test('gets at least 100 pharmacies in Novosibirsk', async () => {
    const directory = await getCityResource('pharmacies');
    expect(directory.pharmacies.length).toBeGreaterThanOrEqual(100);
  });

  test('takes orders at all but the paused pharmacies', async () => {
    const directory = await getCityResource('pharmacies');
    const callOnlyPharmacies = directory.pharmacies.filter(({ acceptsOrders }) => !acceptsOrders);
    expect(new Set(callOnlyPharmacies.map(({ id }) => id))).toEqual(new Set(PAUSED_PHARMACY_IDS));
  });

  test('gets one key for every pharmacy', async () => {
    expect(await findKeyPharmacies(server.db, seed.pharmacyKey)).toHaveLength(
      seed.pharmacies.length,
    );
  });

  test('gets a few stale prices', async () => {
    const packOffers = await findOffers('анальгин');
    const staleOffers = packOffers.filter(({ updatedAt }) =>
      isPriceStale(updatedAt, server.clock.now()),
    );
    expect(staleOffers.length).toBeGreaterThan(0);
    expect(staleOffers.length).toBeLessThan(packOffers.length / 10);
  });

  test('gets a product that no pharmacy has', async () => {
    expect(await findOffers('оземпик')).toEqual([]);
  });

  test('gets a new upload from every pharmacy but the stale ones in 10 minutes', async () => {
    const startTime = server.clock.now();
    for (let minute = 0; minute < 10; minute += 1) {
      const time = new Date(startTime.getTime() + minute * 60_000);
      await refreshSeedStock({ db: server.db, clock: { now: () => time } }, seed);
    }
    const expectedCount = seed.pharmacies.filter(({ stockAgeHours }) => stockAgeHours === 0).length;
    expect(await server.db.$count(pharmacies, gte(pharmacies.stockUpdatedAt, startTime))).toBe(
      expectedCount,
    );
  });
});

describe('a database whose seed was interrupted', () => {
  const server = useTestServer();

  test('is completed by the next run', async () => {
    const failingClock = {
      now() {
        throw new Error('Interrupted');
      },
    };
    await expect(seedDatabase({ db: server.db, clock: failingClock })).rejects.toThrow(
      'Interrupted',
    );
    expect(await server.db.$count(pharmacies, isNull(pharmacies.stockUpdatedAt))).toBeGreaterThan(
      0,
    );
    await seedDatabase(server);
    expect(await server.db.$count(pharmacies, isNull(pharmacies.stockUpdatedAt))).toBe(0);
  });
});

describe('a database that holds other data', () => {
  const server = useTestServer();

  test('is not seeded', async () => {
    await createMedicine(server);
    expect(await seedDatabase(server)).toBeNull();
    expect(await server.db.$count(medicines)).toBe(1);
  });
});
