import { MAX_LINE_QUANTITY } from '../contract/limits';
import type { ListItemOffers } from '../contract/listSearch';
import type { ItemOffer } from '../lists/listCoverage';
import { sumLineTotals, type Kopecks } from '../money/kopecks';
import { getManufacturer } from '../offers/makers';
import type { Plan } from '../planning/planPurchase';
import {
  buildCartLine,
  findLine,
  isLineOfPack,
  listEditableGroups,
  listLines,
  type Cart,
  type CartLine,
} from './cart';
import { ensureLines, getContinuedCheckout, removeCityLines } from './cartEdits';

/** The planner's input for `lines`: each pack of `queriedItems` with its quantity in the cart. */
export function buildPlanItems(
  lines: readonly CartLine[],
  queriedItems: readonly ListItemOffers[],
): ListItemOffers[] {
  return queriedItems.flatMap((item) => {
    const packLines = lines.filter((line) => isLineOfPack(line, item.pack));
    if (packLines.length === 0) return [];
    const qty = packLines.reduce((total, line) => total + line.qty, 0);
    // A plan puts a pack on one line, so a larger quantity stays split as it is.
    const offers = qty > MAX_LINE_QUANTITY ? [] : item.offers;
    return { pack: item.pack, medicineId: packLines[0].medicineId, qty, offers };
  });
}

function isCoveredByPlan(line: CartLine, plan: Plan): boolean {
  return plan.stops.some((stop) => stop.lines.some(({ item }) => isLineOfPack(line, item.pack)));
}

/** The lines that `applyPlan` replaces. */
export function listReplacedLines(cart: Cart, cityId: string, plan: Plan): CartLine[] {
  return listLines(listEditableGroups(cart, cityId)).filter((line) => isCoveredByPlan(line, plan));
}

/** Replaces the lines of the packs that `plan` covers. Every other line stays. */
export function applyPlan(cart: Cart, cityId: string, plan: Plan): Cart {
  let plannedCart = removeCityLines(cart, cityId, (line) => isCoveredByPlan(line, plan));
  for (const stop of plan.stops) {
    const lines = stop.lines.map(({ item, offer }) => buildCartLine({ ...item, offer }));
    plannedCart = ensureLines(plannedCart, stop.pharmacy, lines);
  }
  return { groups: plannedCart.groups, checkout: getContinuedCheckout(cart) };
}

export function isPlanApplied(cart: Cart, cityId: string, plan: Plan): boolean {
  const planLines = plan.stops.flatMap((stop) => stop.lines);
  return (
    listReplacedLines(cart, cityId, plan).length === planLines.length &&
    planLines.every(({ item, offer }) => {
      const line = findLine(cart, offer);
      return line?.qty === item.qty && line.price === offer.price;
    })
  );
}

/** What `plan` saves on the cart's lines at their current prices. Negative when it costs more. */
export function getCartSaving(cart: Cart, cityId: string, plan: Plan): Kopecks {
  const lines = listReplacedLines(cart, cityId, plan);
  return sumLineTotals(lines.map((line) => ({ ...line, price: line.currentPrice }))) - plan.total;
}

/** The makers in `replacedLines` that the plan's line gives up for another. */
export function listReplacedManufacturers(
  replacedLines: readonly CartLine[],
  { item, offer }: ItemOffer,
): string[] {
  const manufacturers = new Set(
    replacedLines.filter((line) => isLineOfPack(line, item.pack)).map((line) => line.manufacturer),
  );
  manufacturers.delete(getManufacturer(item.pack, offer.medicineId));
  return [...manufacturers];
}
