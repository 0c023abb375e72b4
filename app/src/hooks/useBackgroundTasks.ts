import { useEffect } from 'react';
import { useServices } from '../services/servicesContext';
import { refreshLocation } from '../store/locationStore';
import { usePreferencesStore } from '../store/preferencesStore';
import { useAccountRefresh } from './useAccountRefresh';
import { useAutoSync } from './useAutoSync';
import { useConnectivityMonitor } from './useConnectivityMonitor';
import { removeInactiveListOffers } from './useListOffersQuery';
import { useClockTicker } from './useNow';
import { useOnForeground } from './useOnForeground';
import { useOrderTracking } from './useOrderTracking';

/** The work that runs while the app is open, whichever screen is shown. */
export function useBackgroundTasks(): void {
  const { locator, crashReporter } = useServices();
  const cityId = usePreferencesStore((state) => state.city?.id);
  const regionId = usePreferencesStore((state) => state.city?.regionId ?? null);

  useEffect(() => {
    crashReporter.setRegionId(regionId);
  }, [crashReporter, regionId]);
  useEffect(removeInactiveListOffers, [cityId]);
  useOnForeground(() => void refreshLocation(locator));
  useClockTicker();
  useConnectivityMonitor();
  useAccountRefresh();
  useOrderTracking();
  useAutoSync();
}
