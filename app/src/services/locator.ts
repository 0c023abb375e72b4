import type { Coordinates } from '@medunitsa/domain/geo/distance';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface Locator {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Resolves to null when the device finds no position in time. */
  getPosition(): Promise<Coordinates | null>;
}
