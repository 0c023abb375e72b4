import NetInfo from '@react-native-community/netinfo';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { HEALTH_QUERY_KEY, probeServer } from '../services/healthProbe';
import { useServices } from '../services/servicesContext';
import { useIsOffline } from '../store/connectivityStore';

const PROBE_INTERVAL_MS = 4000;

/** Probes the server at launch, when the network changes, and repeatedly while it is unreachable. */
export function useConnectivityMonitor(): void {
  const { backend } = useServices();
  const isOffline = useIsOffline();
  const { refetch } = useQuery({
    queryKey: HEALTH_QUERY_KEY,
    queryFn: ({ signal }) => probeServer(backend, signal),
    refetchInterval: isOffline && PROBE_INTERVAL_MS,
  });
  useEffect(() => NetInfo.addEventListener(() => void refetch()), [refetch]);
}
