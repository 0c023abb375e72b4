import NetInfo from '@react-native-community/netinfo';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ConnectionError } from '../services/backend';
import { useServices } from '../services/servicesContext';
import { setOffline, useIsOffline } from '../store/connectivityStore';

const PROBE_INTERVAL_MS = 4000;

/** Probes the server at launch, when the network changes, and repeatedly while it is unreachable. */
export function useConnectivityMonitor(): void {
  const { backend } = useServices();
  const isOffline = useIsOffline();
  const { refetch, error } = useQuery({
    queryKey: ['health'],
    queryFn: () => backend.checkHealth().then(() => null),
    refetchInterval: isOffline && PROBE_INTERVAL_MS,
  });

  // Another request's timeout only means a slow answer; the probe's means no connection.
  useEffect(() => {
    if (error instanceof ConnectionError) setOffline(true);
  }, [error]);

  useEffect(() => NetInfo.addEventListener(() => void refetch()), [refetch]);
}
