import { setOffline, useConnectivityStore } from '../store/connectivityStore';
import type { Backend } from './backend';
import { queryClient } from './queryClient';

export const HEALTH_QUERY_KEY = ['health'];

/** Only the probe sets the offline state, so one failing route cannot toggle it in a loop. */
export async function probeServer(backend: Backend, signal: AbortSignal): Promise<boolean> {
  const isReachable = await backend.checkHealth().then(
    () => true,
    () => false,
  );
  // A probe that a network change has superseded can still time out afterwards.
  if (!signal.aborted) setOffline(!isReachable);
  return isReachable;
}

/** Starts a probe when a request's outcome contradicts the offline state. */
export function reportRequestOutcome({ wasAnswered }: { wasAnswered: boolean }): void {
  const isOnline = !useConnectivityStore.getState().isOffline;
  if (wasAnswered === isOnline) return;
  void queryClient.refetchQueries({ queryKey: HEALTH_QUERY_KEY }, { cancelRefetch: false });
}
