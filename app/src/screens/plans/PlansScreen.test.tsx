import { addListItem, createList } from '@medunitsa/domain/sync/listEdits';
import { createCartScenario, pressButton } from '@medunitsa/test/components/cartScenario';
import { screen } from '@testing-library/react-native';
import { editCollections } from '../../store/collectionsStore';
import { updatePreferences } from '../../store/preferencesStore';

const LIST_ID = '6f1c2a54-0d5e-4b8e-9a57-3c1f0e7d2b10';

let scenario;

beforeEach(async () => {
  scenario = await createCartScenario({ isSignedIn: false });
});

async function launchListPlans(medicines) {
  editCollections((document, now) => createList(document, { listId: LIST_ID, name: 'Маме' }, now));
  for (const { id } of medicines) {
    const edit = { listId: LIST_ID, packMedicineIds: [id], qty: 1 };
    editCollections((document, now) => addListItem(document, edit, now));
  }
  await scenario.launchApp(`/plans?listId=${LIST_ID}`);
}

test("a list's plan replaces the same pack in the cart instead of doubling it", async () => {
  await scenario.addToCart(scenario.otherPharmacy, scenario.ibuprofen);
  await launchListPlans([scenario.ibuprofen, scenario.amoxicillin]);
  await screen.findByText(/План заменит .*Ибупрофен/);

  await pressButton(/^Выбрать этот план/);

  await screen.findByTestId('plans-card');
  expect(screen.getByText('2 упаковки в 1 аптеке')).toBeOnTheScreen();
});

test('applying a plan names the item that it does not cover', async () => {
  const unstockedMedicine = scenario.server.addMedicine({ tradeName: 'Эналаприл' });
  await launchListPlans([scenario.ibuprofen, unstockedMedicine]);

  await pressButton(/^Выбрать этот план/);

  await screen.findByTestId('plans-card');
  expect(screen.getByTestId('snackbar')).toHaveTextContent(/не вошло: Эналаприл/);
});

test.each([
  { itemCount: 12, expectedTagCount: 1 },
  { itemCount: 13, expectedTagCount: 0 },
])(
  'with $itemCount items, calls $expectedTagCount plans the cheapest',
  async ({ itemCount, expectedTagCount }) => {
    const medicines = Array.from({ length: itemCount }, () => scenario.server.addMedicine());
    const stock = medicines.map((medicine) => ({ medicine, quantity: 1, priceRoubles: 10 }));
    scenario.server.setStock(scenario.pharmacy, stock);

    await launchListPlans(medicines);

    await screen.findByTestId('plan');
    expect(screen.queryAllByText('Дешевле всего')).toHaveLength(expectedTagCount);
  },
);

test('offers to reset a filter that leaves no plan', async () => {
  for (const pharmacy of [scenario.pharmacy, scenario.otherPharmacy])
    scenario.server.updatePharmacy(pharmacy, { is24h: false });
  updatePreferences({ only24h: true });
  await launchListPlans([scenario.ibuprofen]);

  await pressButton('Сбросить фильтры');

  expect(await screen.findByTestId('plan')).toBeOnTheScreen();
});
