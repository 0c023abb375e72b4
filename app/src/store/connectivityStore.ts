import { create } from 'zustand';

/** Offline means that our own server is unreachable, whatever the network reports. */
export const useConnectivityStore = create(() => ({ isOffline: false }));

export function setOffline(isOffline: boolean): void {
  if (useConnectivityStore.getState().isOffline !== isOffline)
    useConnectivityStore.setState({ isOffline });
}

export function useIsOffline(): boolean {
  return useConnectivityStore((state) => state.isOffline);
}
