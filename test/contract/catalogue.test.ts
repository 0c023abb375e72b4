import { expect, test } from 'vitest';
import { CITY_ID, matchProblem } from './support/contractFixtures';
import { describeEachBackend } from './support/describeEachBackend';

const IBUPROFEN = { tradeName: 'Ибупрофен', activeIngredients: 'Ибупрофен' };
const NUROFEN = { tradeName: 'Нурофен', activeIngredients: 'Ибупрофен' };

describeEachBackend((server, guest) => {
  test('suggests by name, then by ingredient, for Latin letters', async () => {
    await server.addMedicine(NUROFEN);
    await server.addMedicine(IBUPROFEN);
    const suggestions = await guest.getSuggestions(CITY_ID, 'ib');
    expect(suggestions.map(({ tradeName }) => tradeName)).toEqual(['Ибупрофен', 'Нурофен']);
  });

  test('refuses a query of one letter', async () => {
    await expect(guest.getSuggestions(CITY_ID, 'и')).rejects.toMatchObject(
      matchProblem(400, 'invalid-request'),
    );
  });

  test("lists two makers' spellings as one pack at the lower price", async () => {
    const first = await server.addMedicine({ ...IBUPROFEN, dosage: '200 мг' });
    const second = await server.addMedicine({
      ...IBUPROFEN,
      dosage: '0.2 г',
      manufacturer: 'Озон',
    });
    await server.setStock(await server.addPharmacy(), [
      { medicine: first, quantity: 1, priceRoubles: 50 },
      { medicine: second, quantity: 1, priceRoubles: 45.9 },
    ]);
    expect(await guest.getPacks(CITY_ID, second.id)).toMatchObject([
      { medicineId: first.id, lowestPrice: 4590, pharmacyCount: 1 },
    ]);
  });

  test('gives a pack that nobody has no lowest price', async () => {
    const medicine = await server.addMedicine();
    expect(await guest.getPacks(CITY_ID, medicine.id)).toMatchObject([
      { lowestPrice: null, pharmacyCount: 0 },
    ]);
  });

  test('counts the pharmacies that are open at 02:00 city time', async () => {
    server.clock.setTime(new Date('2026-03-02T02:00:00+07:00'));
    const medicine = await server.addMedicine();
    for (const is24h of [true, false]) {
      await server.setStock(await server.addPharmacy({ is24h }), [
        { medicine, quantity: 1, priceRoubles: 50 },
      ]);
    }
    expect(await guest.getPacks(CITY_ID, medicine.id)).toMatchObject([
      { pharmacyCount: 2, openPharmacyCount: 1 },
    ]);
  });

  test('lists as analogues the other products with the same ingredients', async () => {
    const source = await server.addMedicine(NUROFEN);
    await server.addMedicine(IBUPROFEN);
    await server.addMedicine({ tradeName: 'Некст', activeIngredients: 'Ибупрофен+Парацетамол' });
    expect(await guest.getAnalogues(CITY_ID, source.id)).toMatchObject([
      { tradeName: 'Ибупрофен' },
    ]);
  });

  test('finds the equivalent with the lower unit price', async () => {
    const source = await server.addMedicine({ ...NUROFEN, packSize: 10 });
    const equivalent = await server.addMedicine({ ...IBUPROFEN, packSize: 50 });
    await server.setStock(await server.addPharmacy(), [
      { medicine: source, quantity: 1, priceRoubles: 100 },
      { medicine: equivalent, quantity: 1, priceRoubles: 150 },
    ]);
    expect(await guest.getCheaperEquivalent(CITY_ID, source.id)).toMatchObject({
      medicineId: equivalent.id,
    });
  });

  test('omits unknown ids from the lowest prices', async () => {
    const medicine = await server.addMedicine();
    expect(await guest.getLowestPrices(CITY_ID, ['999999', medicine.id])).toMatchObject([
      { medicineId: medicine.id },
    ]);
  });

  test('refuses an unknown medicine', async () => {
    await expect(guest.getPacks(CITY_ID, '999999')).rejects.toMatchObject(
      matchProblem(404, 'medicine-not-found'),
    );
  });
});
