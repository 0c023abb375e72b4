import { createMemoryServer } from '@medunitsa/dev/backend/memoryServer';
import { MEMORY_REGIONS } from '@medunitsa/dev/backend/memoryRegions';
import { createMemoryTokenStore } from '@medunitsa/dev/backend/memoryTokenStore';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../app/App';
import { queryClient } from '../../app/src/services/queryClient';
import { setOffline } from '../../app/src/store/connectivityStore';
import { loadPersistedStores } from '../../app/src/store/persistedStore';
import { updatePreferences } from '../../app/src/store/preferencesStore';
import { startSession } from '../../app/src/store/sessionStore';
import { hideSnackbar } from '../../app/src/store/snackbarStore';
import { browserLinking } from '../../dev/app/browserLinking';
import { CoordinateListMapView } from '../../dev/app/CoordinateListMapView';

export const SHOPPER_PHONE = '+79130000001';

// A finite gcTime leaves timers that keep Jest running.
queryClient.setQueryDefaults([], { gcTime: Infinity });
queryClient.setDefaultOptions({
  ...queryClient.getDefaultOptions(),
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

function createLocator(position) {
  const getPermission = async () => (position ? 'granted' : 'denied');
  return { getPermission, requestPermission: getPermission, getPosition: async () => position };
}

/** A phone with stand-in services. Pass `city: null` for a first launch. */
export async function createTestDevice({
  server = createMemoryServer(),
  city = MEMORY_REGIONS[0].cities[0],
  position = null,
  ...serviceOverrides
} = {}) {
  const tokenStore = createMemoryTokenStore();
  const services = {
    backend: server.createBackend(tokenStore),
    tokenStore,
    dialer: { openDialer: jest.fn(async () => undefined) },
    locator: createLocator(position),
    MapView: CoordinateListMapView,
    crashReporter: { setRegionId: jest.fn(), reportError: jest.fn() },
    ...serviceOverrides,
  };
  await loadPersistedStores();
  updatePreferences({ city });
  let view;

  return {
    server,
    services,
    /** Call before `launchApp`. */
    async signIn(phone = SHOPPER_PHONE) {
      const { token, accountId } = server.startSession(phone);
      await startSession(tokenStore, token, { id: accountId, phone, name: null });
    },
    /** Starts the app, or restarts it, on the screen that `path` has in `browserLinking`. */
    async launchApp(path = '/') {
      view?.unmount();
      queryClient.clear();
      setOffline(false);
      hideSnackbar();
      const linking = {
        ...browserLinking,
        prefixes: ['test:/'],
        getInitialURL: () => `test:/${path}`,
      };
      view = render(<App services={services} linking={linking} />);
      await screen.findAllByText(/./);
    },
  };
}

export async function launchOffers(device, medicine) {
  await device.launchApp(`/medicines/${medicine.id}/offers`);
  await screen.findAllByTestId('offer-row');
}
