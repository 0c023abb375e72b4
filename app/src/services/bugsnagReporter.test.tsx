import { createCartScenario, pressButton } from '@medunitsa/test/components/cartScenario';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { startBugsnagReporter } from './bugsnagReporter';

jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '1.2.3' } },
}));

const MARKERS = {
  query: 'Ибупрофен',
  name: 'MARKER_NAME',
  phone: '9137654321',
  comment: 'MARKER_COMMENT',
};
const ALL_MARKERS = Object.values(MARKERS).join(' ');

let payloads;

async function searchAndOrder(crashReporter) {
  const scenario = await createCartScenario({ crashReporter });
  await scenario.addToCart();
  await scenario.launchApp();
  fireEvent.changeText(screen.getByLabelText('Поиск лекарства'), MARKERS.query);
  await screen.findAllByTestId('suggestion');
  await scenario.launchCart();
  fireEvent.changeText(screen.getByLabelText('Имя'), MARKERS.name);
  fireEvent.changeText(screen.getByLabelText('Телефон'), MARKERS.phone);
  fireEvent.changeText(screen.getByLabelText('Комментарий'), MARKERS.comment);
  await pressButton('Забронировать');
  await screen.findByText('Заказ оформлен');
}

// The real SDK runs; only its `fetch` is replaced, so nothing leaves the process.
beforeAll(async () => {
  const fetchMock = jest.fn(async () => ({ ok: true, status: 200, text: async () => '' }));
  global.fetch = fetchMock;
  const crashReporter = startBugsnagReporter('0'.repeat(32));
  await searchAndOrder(crashReporter);
  // The in-memory backend makes no request, so this one stands for the search's URL.
  await fetch(`http://localhost/suggestions?q=${MARKERS.query}`);
  fetchMock.mockClear();

  crashReporter.reportError(new TypeError(ALL_MARKERS, { cause: { details: ALL_MARKERS } }));
  crashReporter.reportError({ thrownValue: ALL_MARKERS });

  await waitFor(() => expect(fetchMock).toHaveBeenCalledTimes(2));
  payloads = fetchMock.mock.calls.map(([, init]) => init.body);
});

test('a report holds the app version, the region id and the error class', () => {
  expect(JSON.parse(payloads[0]).events[0]).toMatchObject({
    app: { version: Constants.expoConfig.version },
    metaData: { region: { id: 'novosibirsk-oblast' } },
    exceptions: expect.arrayContaining([expect.objectContaining({ errorClass: 'TypeError' })]),
  });
});

test.each(Object.entries(MARKERS))('no report holds the %s', (_field, marker) => {
  expect(payloads.join()).not.toContain(marker);
});

test('no report holds the device id that the SDK generated', () => {
  const [, deviceId] = SecureStore.setItem.mock.calls[0];
  expect(payloads.join()).not.toContain(deviceId);
});
