import type { ListItem, ListItemOffers } from '../contract/listSearch';
import type { Offer } from '../contract/offers';
import type { Pharmacy } from '../contract/pharmacies';
import type { ChangedLine } from '../contract/problem';
import { isLineOfPack, listEditableGroups, type Cart, type CartLine, type LineKey } from './cart';

/** A list search's reply with the directory of its city. */
export interface CityOffers {
  cityId: string;
  items: ListItemOffers[];
  pharmacies: Pharmacy[];
}

/** The list search for `lines`. It ignores their order and quantities, so edits can reuse a reply. */
export function buildOfferQuery(lines: readonly { medicineId: string }[]): ListItem[] {
  const medicineIds = new Set(lines.map((line) => line.medicineId));
  return [...medicineIds].sort().map((medicineId) => ({ medicineId, qty: 1 }));
}

/** A lower price applies at once; a higher one waits in `currentPrice` for acceptance. */
export function updateLineOffer(line: CartLine, offer: Omit<ChangedLine, 'medicineId'>): CartLine {
  const currentPrice = offer.price ?? line.currentPrice;
  return {
    ...line,
    available: offer.available,
    currentPrice,
    price: Math.min(line.price, currentPrice),
  };
}

export function findOffer({ items }: CityOffers, key: LineKey): Offer | undefined {
  return items
    .find((item) => isLineOfPack(key, item.pack))
    ?.offers.find(
      (offer) => offer.pharmacyId === key.pharmacyId && offer.medicineId === key.medicineId,
    );
}

/** A pharmacy that has left the directory keeps its details but takes no orders. */
export function getCurrentPharmacy({ pharmacies }: CityOffers, pharmacy: Pharmacy): Pharmacy {
  return pharmacies.find(({ id }) => id === pharmacy.id) ?? { ...pharmacy, acceptsOrders: false };
}

function refreshLine(line: CartLine, pharmacyId: string, cityOffers: CityOffers): CartLine {
  const wasQueried = cityOffers.items.some((item) => isLineOfPack(line, item.pack));
  if (!wasQueried) return line;
  const offer = findOffer(cityOffers, { pharmacyId, medicineId: line.medicineId });
  return updateLineOffer(line, { available: offer?.quantity ?? 0, price: offer?.price ?? null });
}

/** Skips locked groups: their own order may be what holds the stock. */
export function refreshCart(cart: Cart, cityOffers: CityOffers): Cart {
  const editableGroups = listEditableGroups(cart, cityOffers.cityId);
  const groups = cart.groups.map((group) => {
    if (!editableGroups.includes(group)) return group;
    return {
      ...group,
      pharmacy: getCurrentPharmacy(cityOffers, group.pharmacy),
      lines: group.lines.map((line) => refreshLine(line, group.pharmacy.id, cityOffers)),
    };
  });
  return { ...cart, groups };
}
