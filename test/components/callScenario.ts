import { createMemoryServer } from '@medunitsa/dev/backend/memoryServer';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice } from './testDevice';

/** 02:00 on a Thursday in Novosibirsk. */
export const NIGHT = new Date('2027-01-07T02:00+07:00');

/** Presses a button that may dial, and flushes the updates that follow the dialer's reply. */
export async function pressCallButton(name, container = screen) {
  const button = await container.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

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
    async launchOffers() {
      await device.launchApp(`/medicines/${medicine.id}/offers`);
      await screen.findAllByTestId('offer-row');
    },
    launchPharmacy: () => device.launchApp(`/pharmacies/${pharmacies[0].id}`),
  };
}
