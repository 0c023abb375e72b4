import type { ListItemOffers } from '@medunitsa/domain/contract/listSearch';
import { buildListRows, sortListRows, type ListRow } from '@medunitsa/domain/lists/listRows';
import { applyOfferFilters } from '@medunitsa/domain/offers/offerFilters';
import { useMemo } from 'react';
import { useCityContext } from '../../hooks/useCityContext';
import { useNow } from '../../hooks/useNow';
import { useOfferFilters } from '../../hooks/useOfferFilters';
import { usePreferencesStore } from '../../store/preferencesStore';

interface ListRows {
  /** Before the opening-hours filters. */
  candidateRows: ListRow[];
  /** Filtered and ranked. */
  rows: ListRow[];
}

/** Each step is memoised separately, so that a clock tick only filters. */
export function useListRows(items: readonly ListItemOffers[]): ListRows {
  const cityContext = useCityContext();
  const filters = useOfferFilters();
  const sort = usePreferencesStore((state) => state.sort);
  const now = useNow();
  const candidateRows = useMemo(() => buildListRows(items, cityContext), [items, cityContext]);
  const sortedRows = useMemo(() => sortListRows(candidateRows, sort), [candidateRows, sort]);
  const rows = useMemo(
    () => applyOfferFilters(sortedRows, filters, now),
    [sortedRows, filters, now],
  );
  return { candidateRows, rows };
}
