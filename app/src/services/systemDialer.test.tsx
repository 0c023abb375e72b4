import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { createCallScenario } from '../../../test/components/callScenario';
import { pressButton } from '../../../test/components/cartScenario';
import { systemDialer } from './systemDialer';

// expo-linking runs unmocked, on top of the preset's mock of React Native's `Linking`.
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

beforeEach(() => {
  Linking.openURL.mockReset().mockResolvedValue(true);
  setStringAsync.mockReset().mockResolvedValue(true);
});

async function callNumber(number = '+73832239865', extension = null) {
  const phones = [{ number, extension, kind: 'branch', label: null }];
  const { launchPharmacy } = await createCallScenario([{ phones }], { dialer: systemDialer });
  await launchPharmacy();
  await pressButton(/^Позвонить:/);
}

test.each([
  ['+73832239865', null, 'tel:+73832239865'],
  ['+73833120106', '5659', 'tel:+73833120106,5659'],
  ['+78007004455', null, 'tel:88007004455'],
])('number %s with extension %s opens %s', async (number, extension, expectedUrl) => {
  await callNumber(number, extension);

  expect(Linking.openURL.mock.calls).toEqual([[expectedUrl]]);
});

test('canOpenURL is not consulted', async () => {
  await callNumber();

  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('a successful call leaves the clipboard unchanged', async () => {
  await callNumber();

  expect(setStringAsync).not.toHaveBeenCalled();
});

describe('when the device cannot call', () => {
  beforeEach(() => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  });

  test('the number is copied and the toast says so', async () => {
    await callNumber();

    expect(await screen.findByTestId('snackbar')).toHaveTextContent(
      'Звонок не начался. Номер скопирован: +7 (383) 223-98-65',
    );
    expect(setStringAsync.mock.calls).toEqual([['+7 (383) 223-98-65']]);
  });

  test('the copied number has no extension', async () => {
    await callNumber('+73833120106', '5659');

    expect(setStringAsync.mock.calls).toEqual([['+7 (383) 312-01-06']]);
  });

  test.each([
    ['returns false', () => Promise.resolve(false)],
    ['rejects', () => Promise.reject(new Error('Clipboard unavailable'))],
  ])('the toast claims no copy when the clipboard %s', async (_, implementation) => {
    setStringAsync.mockImplementation(implementation);

    await callNumber();

    expect(await screen.findByTestId('snackbar')).toHaveTextContent(
      'Звонок не начался. Наберите номер вручную: +7 (383) 223-98-65',
    );
  });

  test('the number stays selectable in the sheet', async () => {
    await callNumber();

    expect(screen.getAllByText('+7 (383) 223-98-65').at(-1)).toHaveProp('selectable', true);
  });

  test('the pharmacy is not marked as called', async () => {
    await callNumber();

    expect(screen.queryByText(/^Вы звонили/)).toBeNull();
  });
});
