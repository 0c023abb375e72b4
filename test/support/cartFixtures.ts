import {
  buildCartLine,
  type Cart,
  type CartGroup,
  type CartLine,
} from '@medunitsa/domain/cart/cart';
import { buildOffer, buildPack, buildPharmacy } from './domainFixtures';
import { buildOrderRequest } from './orderDomainFixtures';

/** One pack of medicine 1 at 100 roubles, with 5 available. */
export function buildLine(overrides: Partial<CartLine> = {}): CartLine {
  const line = buildCartLine({ pack: buildPack(), offer: buildOffer(), qty: 1 });
  return { ...line, currentPrice: overrides.price ?? line.price, ...overrides };
}

export function buildGroup(pharmacyId: string, lines: Partial<CartLine>[] = [{}]): CartGroup {
  return {
    pharmacy: buildPharmacy({ id: pharmacyId }),
    lines: lines.map(buildLine),
    pendingRequest: null,
    failureMessage: null,
  };
}

export function buildLockedGroup(pharmacyId: string, lines?: Partial<CartLine>[]): CartGroup {
  return { ...buildGroup(pharmacyId, lines), pendingRequest: buildOrderRequest({ pharmacyId }) };
}

export function buildCart(...groups: CartGroup[]): Cart {
  return { groups, checkout: null };
}

/** Each line as "pharmacyId: medicineId × qty". */
export function describeCart(cart: Cart): string[] {
  return cart.groups.flatMap(({ pharmacy, lines }) =>
    lines.map((line) => `${pharmacy.id}: ${line.medicineId} × ${line.qty}`),
  );
}
