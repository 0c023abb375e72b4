import type { ListItemOffers } from '../contract/listSearch';
import type { Order, OrderLine } from '../contract/orders';
import type { Pharmacy } from '../contract/pharmacies';
import { isOpenAt } from '../hours/openState';
import { getListCoverage } from '../lists/listCoverage';
import { buildListRows, sortListRows, type ListRow } from '../lists/listRows';
import { buildCartLine, isLineOfPack, type Cart, type CartGroup, type CartLine } from './cart';
import { ensureLines } from './cartEdits';
import { findOffer, getCurrentPharmacy, type CityOffers } from './cartOffers';
import { buildPlanItems } from './cartPlans';

/** Which of an order's lines to look for in other pharmacies. */
export type ReorderMode = 'same-pharmacy' | 'missing-elsewhere' | 'all-elsewhere';

interface ReorderOptions {
  order: Order;
  mode: ReorderMode;
  cityOffers: CityOffers;
  now: Date;
}

export interface ReorderPlan {
  groups: Pick<CartGroup, 'pharmacy' | 'lines'>[];
  /** The lines that no other pharmacy has. They are in the group of the order's pharmacy. */
  notFoundLines: CartLine[];
}

function buildRepeatedLine(
  { isMissing, ...line }: OrderLine,
  pharmacyId: string,
  cityOffers: CityOffers,
): CartLine {
  const offer = findOffer(cityOffers, { pharmacyId, medicineId: line.medicineId });
  const price = offer?.price ?? line.price;
  return { ...line, price, currentPrice: price, available: offer?.quantity ?? 0 };
}

/** Prefers an open pharmacy, then the one with most of `items`, then the nearest to `original`. */
function findSubstituteRow(
  items: readonly ListItemOffers[],
  original: Pharmacy,
  { cityOffers, now }: ReorderOptions,
): ListRow | undefined {
  const candidates = cityOffers.pharmacies.filter(
    (pharmacy) => pharmacy.acceptsOrders && pharmacy.id !== original.id,
  );
  const rows = buildListRows(items, {
    pharmaciesById: new Map(candidates.map((pharmacy) => [pharmacy.id, pharmacy])),
    cityCentre: original,
    position: original,
  });
  const rankedRows = sortListRows(rows, 'distance').filter((row) => row.coveredCount > 0);
  return rankedRows.find((row) => isOpenAt(row.pharmacy, now)) ?? rankedRows.at(0);
}

/** Assigns every line of an order to a pharmacy at today's price, even one that is sold out. */
export function planReorder(options: ReorderOptions): ReorderPlan {
  const { order, mode, cityOffers } = options;
  const pharmacy = getCurrentPharmacy(cityOffers, order.pharmacy);
  const keptLines: CartLine[] = [];
  let unassignedLines: CartLine[] = [];
  for (const line of order.items) {
    const needsOtherPharmacy =
      mode === 'all-elsewhere' || (mode === 'missing-elsewhere' && line.isMissing);
    (needsOtherPharmacy ? unassignedLines : keptLines).push(
      buildRepeatedLine(line, pharmacy.id, cityOffers),
    );
  }

  const groups: ReorderPlan['groups'] = [];
  while (unassignedLines.length > 0) {
    const items = buildPlanItems(unassignedLines, cityOffers.items);
    const row = findSubstituteRow(items, pharmacy, options);
    if (!row) break;
    const { covered } = getListCoverage(items, row);
    const lines = covered.map(({ item, offer }) => buildCartLine({ ...item, offer }));
    groups.push({ pharmacy: row.pharmacy, lines });
    unassignedLines = unassignedLines.filter(
      (line) => !covered.some(({ item }) => isLineOfPack(line, item.pack)),
    );
  }
  groups.push({ pharmacy, lines: [...unassignedLines, ...keptLines] });
  return { groups, notFoundLines: unassignedLines };
}

export function applyReorder(cart: Cart, plan: ReorderPlan): Cart {
  return plan.groups.reduce(
    (filledCart, { pharmacy, lines }) => ensureLines(filledCart, pharmacy, lines),
    cart,
  );
}
