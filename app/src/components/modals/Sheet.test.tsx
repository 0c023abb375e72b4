import { pressButton } from '@medunitsa/test/components/cartScenario';
import { createTestDevice } from '@medunitsa/test/components/testDevice';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '../../services/queryClient';

const FIELD_LABEL = 'Название списка';

async function openNameSheet(typedText) {
  const device = await createTestDevice();
  await device.signIn();
  await device.launchApp('/lists');
  await pressButton('Создать список');
  fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), typedText);
  return device;
}

function expectSheetClosed() {
  expect(screen.queryByLabelText(FIELD_LABEL, { includeHiddenElements: true })).toBeNull();
}

test('closes at once when nothing is typed', async () => {
  await openNameSheet('');

  await pressButton('Закрыть');

  expectSheetClosed();
});

test('keeps the typed text when closing is declined', async () => {
  await openNameSheet('Маме');
  await pressButton('Закрыть');

  await pressButton('Продолжить ввод');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Маме');
});

test('discards the typed text when closing is confirmed', async () => {
  await openNameSheet('Маме');
  await pressButton('Закрыть');

  await pressButton('Не сохранять');

  expectSheetClosed();
});

test('closes when a 401 opens the sign-in screen', async () => {
  const { server } = await openNameSheet('');
  server.endSessions();

  await act(() => queryClient.refetchQueries());

  await screen.findByText('Ваш номер телефона');
  expectSheetClosed();
});
