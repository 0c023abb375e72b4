import type { Coordinates } from '@medunitsa/domain/geo/distance';
import { create } from 'zustand';
import type { LocationPermission, Locator } from '../services/locator';

interface LocationState {
  permission: LocationPermission;
  position: Coordinates | null;
}

/** Not persisted: the position is never stored or sent. */
export const useLocationStore = create<LocationState>(() => ({
  permission: 'undetermined',
  position: null,
}));

export function usePosition(): Coordinates | null {
  return useLocationStore((state) => state.position);
}

async function applyPermission(locator: Locator, permission: LocationPermission): Promise<void> {
  useLocationStore.setState({ permission });
  const position = permission === 'granted' ? await locator.getPosition() : null;
  useLocationStore.setState({ position });
}

/** Updates the position if it is already permitted; never prompts. */
export async function refreshLocation(locator: Locator): Promise<void> {
  await applyPermission(locator, await locator.getPermission());
}

/** The system decides whether to prompt: Android reports a lapsed one-time grant as denied. */
export async function requestLocation(locator: Locator): Promise<void> {
  const permission = await locator.getPermission();
  await applyPermission(
    locator,
    permission === 'granted' ? permission : await locator.requestPermission(),
  );
}
