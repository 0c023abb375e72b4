import type { PricedPack } from '@medunitsa/domain/contract/catalogue';
import { buildOfferRows, sortOfferRows } from '@medunitsa/domain/offers/offerRows';
import { useMemo } from 'react';
import { useSavedOffers } from '../store/savedOffersStore';
import { useCityContext } from './useCityContext';

interface SavedPack extends PricedPack {
  savedAt: number;
}

/** The packs whose saved offers can be shown offline, priced by those offers. Newest first. */
export function useSavedPacks(): SavedPack[] {
  const savedOffers = useSavedOffers();
  const cityContext = useCityContext();
  return useMemo(
    () =>
      savedOffers.flatMap(({ pack, offers, savedAt }) => {
        const rows = sortOfferRows(buildOfferRows(offers, cityContext), 'price');
        if (rows.length === 0) return [];
        return { ...pack, lowestPrice: rows[0].offer.price, pharmacyCount: rows.length, savedAt };
      }),
    [savedOffers, cityContext],
  );
}
