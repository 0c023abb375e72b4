import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnectivityStore } from '../store/connectivityStore';

/** The part of a query result that loading, error and saved-data states need. */
export interface QueryStatus {
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

onlineManager.setEventListener((setOnline) =>
  useConnectivityStore.subscribe(({ isOffline }) => setOnline(!isOffline)),
);

// By default TanStack Query retries, and resends an offline mutation without a tap.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { retry: false, networkMode: 'always' },
  },
});
