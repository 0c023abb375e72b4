import { fireEvent, screen, within } from '@testing-library/react-native';
import { pressButton } from '../../../../test/components/cartScenario';
import { createCollectionsDevice } from '../../../../test/components/collectionsDevice';

async function launchList(qty = 1) {
  const device = await createCollectionsDevice();
  const listId = await device.createList('Маме', Array(qty).fill(device.ibuprofen));
  await device.launchApp(`/lists/${listId}`);
}

async function renameList(name) {
  await pressButton('Переименовать список');
  fireEvent.changeText(screen.getByLabelText('Название списка'), name);
  await pressButton('Сохранить');
}

test('renames the list', async () => {
  await launchList();
  await renameList('Папе');
  expect(await screen.findByRole('heading', { name: 'Папе' })).toBeOnTheScreen();
});

test.each([
  ['blank', '  ', 'Введите название списка'],
  ['61-character', 'я'.repeat(61), 'Название — не длиннее 60 символов'],
])('refuses a %s name and keeps the typed text', async (_kind, name, expectedMessage) => {
  await launchList();
  await renameList(name);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Название списка').props.value).toBe(name);
});

test('the quantity stops at 99', async () => {
  await launchList(98);
  await pressButton('Больше: Ибупрофен');
  expect(await screen.findByText('99')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Больше: Ибупрофен' })).toBeDisabled();
});

test('undo restores a removed line', async () => {
  await launchList();
  await pressButton('Убрать: Ибупрофен');
  await screen.findByText('В списке пока пусто');

  await pressButton('Вернуть');

  expect(within(await screen.findByTestId('list-line')).getByText('Ибупрофен')).toBeOnTheScreen();
});

test('offline, the list is readable and its search is disabled', async () => {
  const device = await createCollectionsDevice();
  const listId = await device.createList('Маме', [device.ibuprofen]);
  device.server.setReachable(false);

  await device.launchApp(`/lists/${listId}`);

  await screen.findByText(/^Сохранённые данные от/);
  expect(screen.getByText('Ибупрофен')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Найти список в аптеках' })).toBeDisabled();
});

test('says so when the list no longer exists', async () => {
  const device = await createCollectionsDevice();
  await device.launchApp('/lists/unknown');
  expect(await screen.findByText('Этого списка больше нет')).toBeOnTheScreen();
});
