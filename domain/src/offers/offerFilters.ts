import type { Schedule } from '../hours/openIntervals';
import { isOpenAt } from '../hours/openState';

export type SortOrder = 'price' | 'distance';

export interface OfferFilters {
  only24h: boolean;
  onlyOpenNow: boolean;
}

/** Keeps the rows whose pharmacy passes every enabled filter, in their input order. */
export function applyOfferFilters<Row extends { pharmacy: Schedule }>(
  rows: readonly Row[],
  { only24h, onlyOpenNow }: OfferFilters,
  now: Date,
): Row[] {
  return rows.filter(
    ({ pharmacy }) => (!only24h || pharmacy.is24h) && (!onlyOpenNow || isOpenAt(pharmacy, now)),
  );
}
