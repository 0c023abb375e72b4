import { listEditableGroups, listLines } from '@medunitsa/domain/cart/cart';
import { buildOfferQuery, type CityOffers } from '@medunitsa/domain/cart/cartOffers';
import { buildPlanItems } from '@medunitsa/domain/cart/cartPlans';
import type { ListItemOffers } from '@medunitsa/domain/contract/listSearch';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCartStore } from '../store/cartStore';
import { useCity } from '../store/preferencesStore';
import { useListOffersQuery } from './useListOffersQuery';

interface PlanSource {
  query: UseQueryResult<CityOffers>;
  /** Undefined until `query` has data; empty when there is nothing to plan. */
  items: ListItemOffers[] | undefined;
}

/** The cart's editable lines in the current city, as the planner's items. */
export function useCartPlanItems(isEnabled = true): PlanSource {
  const city = useCity();
  const cart = useCartStore();
  const lines = useMemo(() => listLines(listEditableGroups(cart, city.id)), [cart, city.id]);
  const query = useListOffersQuery(city.id, isEnabled ? buildOfferQuery(lines) : []);
  const items = useMemo(
    () => (lines.length === 0 ? [] : query.data && buildPlanItems(lines, query.data.items)),
    [lines, query.data],
  );
  return { query, items };
}
