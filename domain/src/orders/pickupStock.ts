/** One line of an order that is being handed over, with its offer's current figure. */
export interface PickupLine {
  qty: number;
  onHand: number;
  /** On hand when the order became `ready`, adjusted by `rebaseOnHand` for other pickups since. */
  baselineOnHand: number;
}

/** The packs of `line` that uploads have already removed from on hand. */
function countUploadedSales(line: PickupLine): number {
  return Math.min(line.qty, Math.max(0, line.baselineOnHand - line.onHand));
}

export function getOnHandAfterPickup(line: PickupLine): number {
  return Math.max(0, line.onHand - (line.qty - countUploadedSales(line)));
}

/**
 * Returns the new baseline of another `ready` line of the same offer, so that its own pickup does
 * not mistake the packs of `collectedLine` for an uploaded sale.
 */
export function rebaseOnHand(baselineOnHand: number, collectedLine: PickupLine): number {
  const uploadedDecrease = baselineOnHand - collectedLine.onHand;
  const unattributedDecrease = Math.max(0, uploadedDecrease - countUploadedSales(collectedLine));
  return getOnHandAfterPickup(collectedLine) + unattributedDecrease;
}
