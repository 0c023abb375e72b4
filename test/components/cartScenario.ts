import { createDailyHours } from '@medunitsa/dev/backend/memoryFixtures';
import { createMemoryServer } from '@medunitsa/dev/backend/memoryServer';
import { formatCityTime } from '@medunitsa/domain/time/formatCityTime';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import uuid from 'react-native-uuid';
import { ensureCartLines } from '../../app/src/store/cartStore';
import { createTestDevice, SHOPPER_PHONE } from './testDevice';

/** Waits until the button is enabled, presses it, and flushes the updates that follow at once. */
export async function pressButton(name, container = screen) {
  const button = await container.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

/** Fills in the open sign-in screen. */
export async function completeSignIn(server, phone = SHOPPER_PHONE) {
  fireEvent.changeText(await screen.findByLabelText('Номер телефона'), phone);
  fireEvent.press(screen.getByRole('checkbox'));
  await pressButton('Получить код');
  const codeInput = await screen.findByLabelText('Код из SMS');
  fireEvent.changeText(codeInput, server.getLatestCode(phone));
}

/** Lets `backend[methodName]` reach the server but withholds each reply until `releaseReplies`. */
export function withholdReplies(backend, methodName) {
  const method = backend[methodName];
  const resolvers = [];
  backend[methodName] = jest.fn(async (...args) => {
    const reply = await method(...args);
    await new Promise((resolve) => resolvers.push(resolve));
    return reply;
  });
  return { releaseReplies: () => act(async () => resolvers.forEach((resolve) => resolve())) };
}

/** Two pharmacies with 5 packs each of two medicines at 100 roubles, and a shopper named Анна. */
export async function createCartScenario({ isSignedIn = true, now, ...deviceOptions } = {}) {
  const server = createMemoryServer(now);
  const device = await createTestDevice({ server, ...deviceOptions });
  const { backend } = device.services;
  const ibuprofen = server.addMedicine({ tradeName: 'Ибупрофен' });
  const amoxicillin = server.addMedicine({ tradeName: 'Амоксициллин', prescriptionRequired: true });
  const pharmacy = server.addPharmacy({ name: 'Первая' });
  const otherPharmacy = server.addPharmacy({ name: 'Вторая' });

  /** Replaces the stock; `ibuprofenFields` overrides its `quantity` or `priceRoubles`. */
  function uploadStock(stockedPharmacy, ibuprofenFields = {}) {
    server.setStock(stockedPharmacy, [
      { medicine: ibuprofen, quantity: 5, priceRoubles: 100, ...ibuprofenFields },
      { medicine: amoxicillin, quantity: 5, priceRoubles: 100 },
    ]);
  }
  uploadStock(pharmacy);
  uploadStock(otherPharmacy);
  if (isSignedIn) {
    await device.signIn();
    await backend.updateAccount({ name: 'Анна' });
  }

  return {
    ...device,
    backend,
    ibuprofen,
    amoxicillin,
    pharmacy,
    otherPharmacy,
    uploadStock,
    /** Makes `pharmacy` open for one hour a day, starting two hours from now. */
    closePharmacy() {
      const [open, close] = [2, 3].map((hours) =>
        formatCityTime(addHours(new Date(), hours), pharmacy.utcOffsetMinutes),
      );
      server.updatePharmacy(pharmacy, { is24h: false, hours: createDailyHours(open, close) });
      return { open, close };
    },
    /** Call before `launchApp`. */
    async addToCart(selectedPharmacy = pharmacy, medicine = ibuprofen, qty = 1) {
      const { pack, offers } = await backend.getOffers(selectedPharmacy.cityId, medicine.id);
      const offer = offers.find(({ pharmacyId }) => pharmacyId === selectedPharmacy.id);
      ensureCartLines(selectedPharmacy, [{ pack, offer, qty }]);
    },
    /** Launches the app on the cart and waits for its check against current offers. */
    async launchCart() {
      await device.launchApp('/cart');
      await screen.findByTestId('plans-card');
    },
    /** Orders one pack of each medicine from `pharmacy`, as another device would. */
    placeOrder: () =>
      backend.placeOrder({
        id: uuid.v4(),
        pharmacyId: pharmacy.id,
        items: [ibuprofen, amoxicillin].map(({ id }) => ({
          medicineId: id,
          qty: 1,
          price: 10_000,
        })),
        customerName: 'Анна',
        customerPhone: SHOPPER_PHONE,
      }),
  };
}
