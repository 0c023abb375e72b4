import type { LinkingOptions } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { QueryClientProvider } from '@tanstack/react-query';
import { CrashBoundary } from './src/components/feedback/CrashBoundary';
import { useStartup } from './src/hooks/useStartup';
import { i18n } from './src/i18n/i18n';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import type { StackRoutes } from './src/navigation/routes';
import { monitorBackend } from './src/services/monitorBackend';
import { queryClient } from './src/services/queryClient';
import { ServicesContext, type Services } from './src/services/servicesContext';

interface Props {
  services: Services;
  /** Maps screens to URLs, for an entry point that has them. */
  linking?: LinkingOptions<StackRoutes>;
}

export function App({ services, linking }: Props): ReactElement | null {
  const isReady = useStartup(services);
  const monitoredServices = useMemo(
    () => ({ ...services, backend: monitorBackend(services.backend, services.tokenStore) }),
    [services],
  );
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={monitoredServices}>
            <QueryClientProvider client={queryClient}>
              <StatusBar style="dark" />
              <CrashBoundary crashReporter={services.crashReporter}>
                <NavigationRoot linking={linking} />
              </CrashBoundary>
            </QueryClientProvider>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
