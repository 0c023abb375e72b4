import type { ListItemOffers } from '../contract/listSearch';
import type { Offer } from '../contract/offers';
import { coversItem, type ListRow } from './listRows';

export interface ItemOffer {
  item: ListItemOffers;
  offer: Offer;
}

export interface ListCoverage {
  covered: ItemOffer[];
  /** The pharmacy has `offer.quantity` of the `item.qty` packs needed. */
  short: ItemOffer[];
  missing: ListItemOffers[];
}

/** `items` must be those that `row` was built from. Call it only for rows that are rendered. */
export function getListCoverage(items: readonly ListItemOffers[], row: ListRow): ListCoverage {
  const coverage: ListCoverage = { covered: [], short: [], missing: [] };
  items.forEach((item, itemIndex) => {
    const offer = row.bestOffers[itemIndex];
    if (!offer) coverage.missing.push(item);
    else if (coversItem(offer, item)) coverage.covered.push({ item, offer });
    else coverage.short.push({ item, offer });
  });
  return coverage;
}
