import type { OfferFilters } from '@medunitsa/domain/offers/offerFilters';
import { useShallow } from 'zustand/react/shallow';
import { usePreferencesStore } from '../store/preferencesStore';

/** The result keeps its identity until a filter changes. */
export function useOfferFilters(): OfferFilters {
  return usePreferencesStore(useShallow(({ only24h, onlyOpenNow }) => ({ only24h, onlyOpenNow })));
}
