import type { Kopecks } from '../money/kopecks';
import { compareByDistanceThenPrice, compareByPrice, type OfferRow } from './offerRows';
import { findNearestOpen, type CityContext } from './pharmacyCandidates';

export interface OfferSummary {
  lowestPrice: Kopecks;
  highestPrice: Kopecks;
  pharmacyCount: number;
  /** The first row of the price sort. */
  cheapestRow: OfferRow;
  /** The first row of the distance sort. Null without a position. */
  nearestRow: OfferRow | null;
  /** `extraCost` is relative to `lowestPrice`. Null without a position, or when none is open. */
  nearestOpen: { row: OfferRow; extraCost: Kopecks } | null;
}

function findFirstRow(rows: readonly OfferRow[], compare: typeof compareByPrice): OfferRow {
  return rows.reduce((firstRow, row) => (compare(row, firstRow) < 0 ? row : firstRow));
}

/** Summarises the visible `rows`, given in any order. Null when there are none. */
export function summariseOfferRows(
  rows: readonly OfferRow[],
  { position }: Pick<CityContext, 'position'>,
  now: Date,
): OfferSummary | null {
  if (rows.length === 0) return null;
  const cheapestRow = findFirstRow(rows, compareByPrice);
  const lowestPrice = cheapestRow.offer.price;
  const nearestOpenRow = position ? findNearestOpen(rows, now, compareByDistanceThenPrice) : null;
  return {
    lowestPrice,
    highestPrice: rows.reduce((highest, row) => Math.max(highest, row.offer.price), lowestPrice),
    pharmacyCount: rows.length,
    cheapestRow,
    nearestRow: position ? findFirstRow(rows, compareByDistanceThenPrice) : null,
    nearestOpen: nearestOpenRow && {
      row: nearestOpenRow,
      extraCost: nearestOpenRow.offer.price - lowestPrice,
    },
  };
}
