import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createLeafletMapView } from './src/components/maps/createLeafletMapView';
import { readBuildSettings } from './src/config/buildSettings';
import { startBugsnagReporter } from './src/services/bugsnagReporter';
import { deviceLocator } from './src/services/deviceLocator';
import { createHttpBackend } from './src/services/httpBackend';
import { disableReachabilityChecks } from './src/services/reachability';
import { secureTokenStore } from './src/services/secureTokenStore';
import type { Services } from './src/services/servicesContext';
import { systemDialer } from './src/services/systemDialer';

disableReachabilityChecks();

const settings = readBuildSettings();
const services: Services = {
  crashReporter: startBugsnagReporter(settings.bugsnagKey),
  backend: createHttpBackend({ baseUrl: settings.apiUrl, tokenStore: secureTokenStore }),
  tokenStore: secureTokenStore,
  dialer: systemDialer,
  locator: deviceLocator,
  MapView: createLeafletMapView(settings.mapTiles),
};

registerRootComponent(() => createElement(App, { services }));
