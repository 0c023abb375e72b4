import { createMemoryServer } from '@medunitsa/dev/backend/memoryServer';
import { createDailyHours } from '@medunitsa/dev/backend/memoryFixtures';
import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createTestDevice, launchOffers } from './testDevice';

export const NORTH_POSITION = { lat: 55.1, lon: 82.92 };

/** One pack in three pharmacies. The cheapest is open by day only; the dearest is in the north. */
export async function createOffersDevice({ medicineFields = {}, ...deviceOptions } = {}) {
  const server = createMemoryServer();
  const addMedicine = (fields) =>
    server.addMedicine({ tradeName: 'Ибупрофен', activeIngredients: 'Ибупрофен', ...fields });
  const medicine = addMedicine(medicineFields);
  const pharmacies = {
    daytime: server.addPharmacy({ name: 'Дневная', hours: createDailyHours('08:00', '21:00') }),
    central: server.addPharmacy({ name: 'Центральная' }),
    northern: server.addPharmacy({ name: 'Северная', ...NORTH_POSITION }),
  };
  server.setStock(pharmacies.daytime, [{ medicine, quantity: 7, priceRoubles: 90 }]);
  server.setStock(pharmacies.central, [{ medicine, quantity: 5, priceRoubles: 120 }]);
  server.setStock(pharmacies.northern, [{ medicine, quantity: 5, priceRoubles: 150 }]);
  const device = await createTestDevice({ server, ...deviceOptions });
  return {
    ...device,
    medicine,
    pharmacies,
    addMedicine,
    launchOffers: () => launchOffers(device, medicine),
  };
}

/** The visible prices in roubles, from top to bottom. */
export function getOfferPrices() {
  return getOfferRows().map((row) =>
    parseInt(within(row).getAllByTestId('offer-price')[0].props.children),
  );
}

/** FlashList recycles rows, so their order in the tree is not their order on screen. */
export function getOfferRows() {
  return screen.getAllByTestId('offer-row').sort((first, second) => getTop(first) - getTop(second));
}

function getTop(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getTop(element.parent);
}
