import { createContext, useContext } from 'react';
import type { Backend } from './backend';
import type { CrashReporter } from './crashReporter';
import type { Dialer } from './dialer';
import type { Locator } from './locator';
import type { MapView } from './mapView';
import type { TokenStore } from './tokenStore';

/** What an entry point hands to `App`. */
export interface Services {
  backend: Backend;
  tokenStore: TokenStore;
  dialer: Dialer;
  locator: Locator;
  MapView: MapView;
  crashReporter: CrashReporter;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
