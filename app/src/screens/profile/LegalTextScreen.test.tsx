import { screen } from '@testing-library/react-native';
import { createTestDevice } from '../../../../test/components/testDevice';
import { readOperator } from '../../config/operator';

jest.mock('../../config/operator');

async function launchDocument(document, operator) {
  readOperator.mockReturnValue(operator);
  const device = await createTestDevice();
  await device.launchApp(`/legal/${document}`);
}

test.each(['consent', 'privacy'])('the %s text names the configured operator', async (document) => {
  await launchDocument(document, 'Оператор, privacy@example.com');
  expect(await screen.findByText('Оператор, privacy@example.com')).toBeOnTheScreen();
});

test('the operator section is omitted without the setting', async () => {
  await launchDocument('consent', null);
  await screen.findByText('Какие данные');
  expect(screen.queryByText('Оператор данных и связь с ним')).toBeNull();
});
