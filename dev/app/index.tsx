import './coveredScreens.css';
import './phoneColumn.css';
import { App } from '@medunitsa/app/App';
import { createLeafletMapView } from '@medunitsa/app/components/maps/createLeafletMapView';
import { deviceLocator } from '@medunitsa/app/services/deviceLocator';
import { createHttpBackend } from '@medunitsa/app/services/httpBackend';
import { disableReachabilityChecks } from '@medunitsa/app/services/reachability';
import { secureTokenStore } from '@medunitsa/app/services/secureTokenStore';
import type { Services } from '@medunitsa/app/services/servicesContext';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { browserLinking } from './browserLinking';
import { browserTokenStore } from './browserTokenStore';
import { cancelClicksAfterDrags } from './cancelClicksAfterDrags';
import { consoleCrashReporter } from './consoleCrashReporter';
import { getDevServerUrl } from './devServerUrl';
import { SmsOverlay } from './SmsOverlay';
import { snackbarDialer } from './snackbarDialer';

disableReachabilityChecks();

const isBrowser = Platform.OS === 'web';
if (isBrowser) cancelClicksAfterDrags();

const baseUrl = getDevServerUrl();
const tokenStore = isBrowser ? browserTokenStore : secureTokenStore;

const services: Services = {
  backend: createHttpBackend({ baseUrl, tokenStore }),
  tokenStore,
  dialer: snackbarDialer,
  locator: deviceLocator,
  MapView: createLeafletMapView({
    urlTemplate: `${baseUrl}/dev/tile.svg`,
    attribution: 'Условная карта',
  }),
  crashReporter: consoleCrashReporter,
};

function DevRoot(): ReactElement {
  return (
    <>
      <App services={services} linking={isBrowser ? browserLinking : undefined} />
      <SmsOverlay inboxUrl={`${baseUrl}/dev/sms`} />
    </>
  );
}

registerRootComponent(DevRoot);
