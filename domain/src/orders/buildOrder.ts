import { packDescriptionSchema, type PackDescription } from '../contract/catalogue';
import { MAX_LINE_QUANTITY, MAX_LIVE_ORDER_COUNT } from '../contract/limits';
import type { Order, OrderLine, OrderRequest, RequestedLine } from '../contract/orders';
import type { Pharmacy } from '../contract/pharmacies';
import { ProblemError } from '../contract/problem';
import { sumLineTotals } from '../money/kopecks';
import { findChangedLines, mergeRequestedLines, type CurrentOffer } from './requestedLines';

/** `quantity` is on hand minus held, and can be 0. */
export interface OrderableOffer extends CurrentOffer {
  manufacturer: string;
  pack: PackDescription & { restricted: boolean };
}

interface OrderContext {
  userId: string;
  number: string;
  pharmacy: Pharmacy;
  /** The pharmacy's visible offers; those that the request does not name are ignored. */
  offers: readonly OrderableOffer[];
  /** The account's live orders, before this one. */
  liveOrderCount: number;
  now: Date;
}

function assertAcceptsOrders(pharmacy: Pharmacy): void {
  if (pharmacy.acceptsOrders) return;
  throw new ProblemError({
    status: 409,
    code: 'orders-not-accepted',
    detail: 'Аптека сейчас не принимает заказы. Позвоните в неё или выберите другую',
  });
}

function assertBelowLiveOrderLimit(liveOrderCount: number): void {
  if (liveOrderCount < MAX_LIVE_ORDER_COUNT) return;
  throw new ProblemError({
    status: 409,
    code: 'too-many-live-orders',
    detail: `Активных заказов может быть не больше ${MAX_LIVE_ORDER_COUNT}. Получите или отмените один из них`,
  });
}

function assertNotRestricted(line: RequestedLine, offers: readonly OrderableOffer[]): void {
  const pack = offers.find((offer) => offer.medicineId === line.medicineId)?.pack;
  if (pack?.restricted) {
    throw new ProblemError({
      status: 422,
      code: 'medicine-restricted',
      detail: `Препарат «${pack.tradeName}» нельзя забронировать. Позвоните в аптеку`,
    });
  }
}

function assertOffersUnchanged(lines: RequestedLine[], offers: readonly OrderableOffer[]): void {
  const changedLines = findChangedLines(lines, offers);
  if (changedLines.length === 0) return;
  throw new ProblemError({
    status: 409,
    code: 'offer-changed',
    detail: 'В аптеке изменились цены или остатки',
    items: changedLines,
  });
}

/** The request schema limits each line, but not the sum of one medicine's lines. */
function assertWithinQuantityLimit(lines: RequestedLine[]): void {
  if (lines.every((line) => line.qty <= MAX_LINE_QUANTITY)) return;
  throw new ProblemError({
    status: 400,
    code: 'invalid-request',
    detail: `В заказе может быть не больше ${MAX_LINE_QUANTITY} упаковок одного лекарства`,
  });
}

function buildOrderLine(offer: OrderableOffer, qty: number): OrderLine {
  return {
    // Parsing drops the fields of a full `Pack` that an order does not copy.
    ...packDescriptionSchema.parse(offer.pack),
    medicineId: offer.medicineId,
    manufacturer: offer.manufacturer,
    qty,
    price: offer.price,
    isMissing: false,
  };
}

/** Returns the `submitted` order at current prices, or throws the reason that it is refused. */
export function buildOrder(request: OrderRequest, context: OrderContext): Order {
  const { pharmacy, offers } = context;
  const lines = mergeRequestedLines(request.items);
  assertAcceptsOrders(pharmacy);
  assertBelowLiveOrderLimit(context.liveOrderCount);
  for (const line of lines) assertNotRestricted(line, offers);
  assertOffersUnchanged(lines, offers);
  assertWithinQuantityLimit(lines);

  const items = lines.flatMap((line) =>
    offers
      .filter((offer) => offer.medicineId === line.medicineId)
      .map((offer) => buildOrderLine(offer, line.qty)),
  );
  const createdAt = context.now.toISOString();
  return {
    id: request.id,
    number: context.number,
    checkoutId: request.checkoutId ?? null,
    userId: context.userId,
    pharmacyId: pharmacy.id,
    pharmacy,
    items,
    total: sumLineTotals(items),
    customerName: request.customerName,
    customerPhone: request.customerPhone,
    comment: request.comment ?? '',
    status: 'submitted',
    rejectionReason: null,
    createdAt,
    pickupBy: null,
    statusUpdatedAt: createdAt,
    history: [{ status: 'submitted', changedAt: createdAt }],
  };
}
