import { createTestDevice } from '@medunitsa/test/components/testDevice';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ConnectionError } from '../../services/backend';
import { endSession } from '../../store/sessionStore';

async function createDevice() {
  const device = await createTestDevice();
  const { server } = device;
  const stockedMedicines = [
    server.addMedicine({ tradeName: 'Нурофен', activeIngredients: 'Ибупрофен' }),
    server.addMedicine({ tradeName: 'Парацетамол', activeIngredients: 'Парацетамол' }),
  ];
  server.addMedicine({ tradeName: 'Ксарелто', activeIngredients: 'Ривароксабан' });
  server.setStock(
    server.addPharmacy(),
    stockedMedicines.map((medicine) => ({ medicine, quantity: 5, priceRoubles: 90 })),
  );
  return device;
}

async function launchSearch() {
  const device = await createDevice();
  await device.launchApp();
  return device;
}

function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Поиск лекарства'), text);
}

async function pickSuggestion(text) {
  typeQuery(text);
  fireEvent.press(await screen.findByTestId('suggestion'));
  await screen.findByTestId('pack-card');
}

test('sends no request for one letter between spaces', async () => {
  const device = await createDevice();
  const getSuggestions = jest.spyOn(device.services.backend, 'getSuggestions');
  await device.launchApp();

  typeQuery(' н ');
  typeQuery(' ну ');
  await screen.findByTestId('suggestion');

  expect(getSuggestions.mock.calls).toEqual([['novosibirsk', 'ну']]);
});

test('marks the matched letters of the ingredient', async () => {
  await launchSearch();

  typeQuery('ибуп');

  const suggestion = await screen.findByTestId('suggestion');
  expect(within(suggestion).getByText('Ибупрофен')).toBeOnTheScreen();
  expect(within(suggestion).getByTestId('matched-text')).toHaveTextContent('Ибуп');
});

test('labels a corrected match', async () => {
  await launchSearch();

  typeQuery('парацетомол');

  expect(await screen.findByText('Возможно, вы искали')).toBeOnTheScreen();
});

test('asks to check the spelling of an unknown name', async () => {
  await launchSearch();

  typeQuery('щщщщщщ');

  expect(await screen.findByText('Ничего не найдено в Новосибирске')).toBeOnTheScreen();
});

test('offers analogues of a known medicine that no pharmacy has', async () => {
  await launchSearch();
  typeQuery('ксарелто');

  fireEvent.press(await screen.findByText('Нет в наличии в Новосибирске'));

  expect(await screen.findByRole('button', { name: 'Показать аналоги' })).toBeOnTheScreen();
});

test('ignores a late response to an earlier query', async () => {
  const device = await createDevice();
  const { backend } = device.services;
  const lateSuggestions = await backend.getSuggestions('novosibirsk', 'нур');
  let resolveLateResponse;
  jest
    .spyOn(backend, 'getSuggestions')
    .mockImplementationOnce(() => new Promise((resolve) => (resolveLateResponse = resolve)));
  await device.launchApp();
  typeQuery('нур');
  await waitFor(() => expect(resolveLateResponse).toBeDefined());
  typeQuery('пара');
  await screen.findByTestId('suggestion');

  await act(async () => resolveLateResponse(lateSuggestions));

  expect(screen.getByTestId('suggestion')).toHaveTextContent(/Парацетамол/);
});

test('loads the suggestions on a retry after a timeout', async () => {
  const device = await createDevice();
  jest
    .spyOn(device.services.backend, 'getSuggestions')
    .mockRejectedValueOnce(new ConnectionError('timeout'));
  await device.launchApp();
  typeQuery('нур');

  fireEvent.press(await screen.findByRole('button', { name: 'Повторить' }));

  expect(await screen.findByTestId('suggestion')).toHaveTextContent(/Нурофен/);
});

test('keeps only picked results as recent queries', async () => {
  const device = await launchSearch();
  typeQuery('пара');
  await screen.findByTestId('suggestion');
  typeQuery('');
  await pickSuggestion('нур');

  await device.launchApp();

  expect(await screen.findByTestId('recent-query')).toHaveTextContent(/Нурофен/);
});

test('clears the recent queries after a confirmation', async () => {
  const device = await launchSearch();
  await pickSuggestion('нур');
  await device.launchApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Очистить историю поиска' }));
  fireEvent.press(screen.getByLabelText('Очистить'));

  expect(screen.queryByTestId('recent-query')).toBeNull();
});

test('clears the typed text and the recent queries on sign-out', async () => {
  const device = await createDevice();
  await device.signIn();
  await device.launchApp();
  await pickSuggestion('нур');
  fireEvent.press(screen.getByRole('button', { name: 'Назад' }));

  await act(() => endSession(device.services.tokenStore));

  expect(screen.getByLabelText('Поиск лекарства')).toHaveDisplayValue('');
  expect(screen.queryByTestId('recent-query')).toBeNull();
});

test('disables the field with a message while offline', async () => {
  const device = await createDevice();
  device.server.setReachable(false);

  await device.launchApp();

  expect(await screen.findByText('Нет связи — поиск недоступен')).toBeOnTheScreen();
  expect(screen.getByLabelText('Поиск лекарства')).toHaveProp('readOnly', true);
});
