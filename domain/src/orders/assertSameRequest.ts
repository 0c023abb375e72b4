import type { OrderRequest } from '../contract/orders';
import { createOrderIdConflictError } from './orderProblems';
import { mergeRequestedLines } from './requestedLines';

function serialiseRequest(request: OrderRequest): string {
  const lines = mergeRequestedLines(request.items).map((line) => JSON.stringify(line));
  return JSON.stringify([
    request.pharmacyId,
    request.customerName,
    request.customerPhone,
    request.comment ?? '',
    lines.sort(),
  ]);
}

/** Throws unless both requests describe one order. Line order and `checkoutId` are ignored. */
export function assertSameRequest(original: OrderRequest, repeated: OrderRequest): void {
  if (serialiseRequest(original) !== serialiseRequest(repeated)) {
    throw createOrderIdConflictError();
  }
}
