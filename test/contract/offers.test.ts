import { expect, test } from 'vitest';
import { CITY_ID, matchProblem } from './support/contractFixtures';
import { describeEachBackend } from './support/describeEachBackend';

describeEachBackend((server, guest) => {
  async function addOffer(medicine, { quantity = 3, priceRoubles = 100, cityId = CITY_ID } = {}) {
    const pharmacy = await server.addPharmacy({ cityId });
    await server.setStock(pharmacy, [{ medicine, quantity, priceRoubles }]);
    return pharmacy;
  }

  test('lists offers cheapest first, in kopecks', async () => {
    const medicine = await server.addMedicine();
    for (const priceRoubles of [150, 90, 120]) await addOffer(medicine, { priceRoubles });
    const { offers } = await guest.getOffers(CITY_ID, medicine.id);
    expect(offers.map(({ price }) => price)).toEqual([9000, 12_000, 15_000]);
  });

  test('omits an offer with quantity 0', async () => {
    const medicine = await server.addMedicine();
    await addOffer(medicine, { quantity: 0 });
    expect((await guest.getOffers(CITY_ID, medicine.id)).offers).toEqual([]);
  });

  test("omits another city's offer", async () => {
    const medicine = await server.addMedicine();
    await addOffer(medicine, { cityId: 'berdsk' });
    expect((await guest.getOffers(CITY_ID, medicine.id)).offers).toEqual([]);
  });

  test('omits an offer uploaded more than 7 days ago', async () => {
    const medicine = await server.addMedicine();
    await addOffer(medicine);
    server.clock.advanceTime({ days: 7, minutes: 1 });
    expect((await guest.getOffers(CITY_ID, medicine.id)).offers).toEqual([]);
  });

  test('names the current directory version', async () => {
    const medicine = await server.addMedicine();
    await addOffer(medicine);
    const { version } = await guest.getPharmacyDirectory(CITY_ID);
    expect((await guest.getOffers(CITY_ID, medicine.id)).directoryVersion).toBe(version);
  });

  test('gives a list item the offers of its pack', async () => {
    const medicine = await server.addMedicine();
    const pharmacy = await addOffer(medicine, { quantity: 1, priceRoubles: 19.99 });
    const { items } = await guest.searchList(CITY_ID, [{ medicineId: medicine.id, qty: 2 }]);
    expect(items[0].offers).toMatchObject([
      { pharmacyId: pharmacy.id, medicineId: medicine.id, quantity: 1, price: 1999 },
    ]);
  });

  test('sums list lines of one pack', async () => {
    const first = await server.addMedicine({ tradeName: 'Анальгин', manufacturer: 'Органика' });
    const second = await server.addMedicine({ tradeName: 'Анальгин', manufacturer: 'Обновление' });
    const { items } = await guest.searchList(CITY_ID, [
      { medicineId: first.id, qty: 1 },
      { medicineId: second.id, qty: 2 },
    ]);
    expect(items).toMatchObject([{ medicineId: first.id, qty: 3 }]);
  });

  test('refuses an empty list', async () => {
    await expect(guest.searchList(CITY_ID, [])).rejects.toMatchObject(
      matchProblem(400, 'invalid-request'),
    );
  });
});
