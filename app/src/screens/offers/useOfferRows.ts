import type { PackOffers } from '@medunitsa/domain/contract/offers';
import {
  filterOffersByMakers,
  listMakerOptions,
  type MakerOption,
} from '@medunitsa/domain/offers/makers';
import { applyOfferFilters } from '@medunitsa/domain/offers/offerFilters';
import { buildOfferRows, sortOfferRows, type OfferRow } from '@medunitsa/domain/offers/offerRows';
import { summariseOfferRows, type OfferSummary } from '@medunitsa/domain/offers/offerSummary';
import { useMemo } from 'react';
import { useCityContext } from '../../hooks/useCityContext';
import { useNow } from '../../hooks/useNow';
import { useOfferFilters } from '../../hooks/useOfferFilters';
import { useMakerFilter } from '../../store/makerFilterStore';
import { usePreferencesStore } from '../../store/preferencesStore';

interface OfferRows {
  makerOptions: MakerOption[];
  /** The chosen manufacturers that are among `makerOptions`. */
  manufacturers: string[];
  /** The rows of `manufacturers`, before the opening-hours filters. */
  candidateRows: OfferRow[];
  /** Filtered and sorted. */
  rows: OfferRow[];
  summary: OfferSummary | null;
}

/** Each step is memoised separately, so that a change of sort only sorts. */
export function useOfferRows({ pack, offers }: PackOffers): OfferRows {
  const cityContext = useCityContext();
  const filters = useOfferFilters();
  const makerFilter = useMakerFilter(pack.medicineId);
  const sort = usePreferencesStore((state) => state.sort);
  const now = useNow();

  const makerOptions = useMemo(() => listMakerOptions(offers, pack), [offers, pack]);
  const manufacturers = useMemo(
    () => makerFilter.filter((name) => makerOptions.some((option) => option.manufacturer === name)),
    [makerFilter, makerOptions],
  );
  const candidateRows = useMemo(
    () => buildOfferRows(filterOffersByMakers(offers, pack, manufacturers), cityContext),
    [offers, pack, manufacturers, cityContext],
  );
  const filteredRows = useMemo(
    () => applyOfferFilters(candidateRows, filters, now),
    [candidateRows, filters, now],
  );
  const summary = useMemo(
    () => summariseOfferRows(filteredRows, cityContext, now),
    [filteredRows, cityContext, now],
  );
  const rows = useMemo(() => sortOfferRows(filteredRows, sort), [filteredRows, sort]);
  return { makerOptions, manufacturers, candidateRows, rows, summary };
}
