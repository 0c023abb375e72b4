import { createMemoryServer } from '@medunitsa/dev/backend/memoryServer';
import { createTestDevice, launchOffers } from './testDevice';

/** 02:00 on a Thursday in Novosibirsk. */
export const NIGHT = new Date('2027-01-07T02:00+07:00');

/** A pharmacy for each of `pharmacyFields`, with ibuprofen at 100, 110, 120... roubles. */
export async function createCallScenario(pharmacyFields, deviceOptions = {}) {
  const server = createMemoryServer();
  const medicine = server.addMedicine({ tradeName: 'Ибупрофен' });
  const pharmacies = pharmacyFields.map((fields, index) => {
    const pharmacy = server.addPharmacy(fields);
    server.setStock(pharmacy, [{ medicine, quantity: 5, priceRoubles: 100 + 10 * index }]);
    return pharmacy;
  });
  const device = await createTestDevice({ server, ...deviceOptions });
  return {
    ...device,
    medicine,
    pharmacies,
    openDialer: device.services.dialer.openDialer,
    launchOffers: () => launchOffers(device, medicine),
    launchPharmacy: () => device.launchApp(`/pharmacies/${pharmacies[0].id}`),
  };
}
