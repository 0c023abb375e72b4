import type { ListItemOffers } from '@medunitsa/domain/contract/listSearch';
import { planPurchase, type PlanningResult } from '@medunitsa/domain/planning/planPurchase';
import { useMemo } from 'react';
import { usePreferencesStore } from '../store/preferencesStore';
import { useCityContext } from './useCityContext';
import { useNow } from './useNow';
import { useOfferFilters } from './useOfferFilters';

const UNUSED_TIME = new Date(0);

/** The plans for `items` under the shopper's filters and reach. */
export function usePlans(items: readonly ListItemOffers[]): PlanningResult {
  const context = useCityContext();
  const filters = useOfferFilters();
  const reachKm = usePreferencesStore((state) => state.reachKm);
  const currentTime = useNow();
  // Only the open-now filter reads the time; without it, a clock tick need not run the planner.
  const now = filters.onlyOpenNow ? currentTime : UNUSED_TIME;
  return useMemo(
    () => planPurchase(items, context, { filters, reachKm, now }),
    [items, context, filters, reachKm, now],
  );
}
