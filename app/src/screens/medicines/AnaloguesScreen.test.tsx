import { createTestDevice } from '@medunitsa/test/components/testDevice';
import { fireEvent, screen } from '@testing-library/react-native';

async function launchAnalogues(analogues) {
  const { server, launchApp } = await createTestDevice();
  const source = server.addMedicine({ tradeName: 'Нурофен', activeIngredients: 'Ибупрофен' });
  server.setStock(
    server.addPharmacy(),
    analogues.map(({ priceRoubles, ...fields }) => ({
      medicine: server.addMedicine({ activeIngredients: 'Ибупрофен', ...fields }),
      quantity: 5,
      priceRoubles,
    })),
  );
  await launchApp(`/medicines/${source.id}/analogues`);
}

test('lists the same form and strength before a cheaper other strength', async () => {
  await launchAnalogues([
    { tradeName: 'Фаспик', dosage: '400 мг', priceRoubles: 30 },
    { tradeName: 'Ибупрофен', priceRoubles: 50 },
  ]);

  const [firstCard, secondCard] = await screen.findAllByTestId('pack-card');

  expect(firstCard).toHaveTextContent(/Ибупрофен.*от 50 ₽.*200 мг.*таблетки/);
  expect(secondCard).toHaveTextContent(/Фаспик.*от 30 ₽.*400 мг.*таблетки/);
});

test('opens Medicine results with the listed pack first', async () => {
  await launchAnalogues([
    { tradeName: 'Фаспик', dosage: '400 мг', priceRoubles: 30 },
    { tradeName: 'Фаспик', priceRoubles: 50 },
  ]);

  fireEvent.press(await screen.findByText('Фаспик'));

  await screen.findByText('По вашему запросу');
  expect(screen.getAllByTestId('pack-card')[0]).toHaveTextContent(/200 мг.*от 50 ₽/);
});

test('says so when there are no analogues', async () => {
  await launchAnalogues([]);

  expect(await screen.findByText('Аналогов не нашлось')).toBeOnTheScreen();
});
