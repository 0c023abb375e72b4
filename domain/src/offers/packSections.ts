import { groupItems } from '../catalogue/collections';
import type { PricedPack } from '../contract/catalogue';
import { containsMedicine } from './makers';
import { compareStrings } from './pharmacyCandidates';
import { calculateUnitPrice } from './unitPrice';

export type PackSortOrder = 'pack-price' | 'unit-price';

/** The sections of Medicine results in display order. Each pack is in exactly one of them. */
export interface PackSections<Pack> {
  /** Packs with the strength or form that the query named. */
  preferredPacks: Pack[];
  /** Ordered by each form's lowest pack price, so that changing the sort moves no group. */
  formGroups: { form: string; packs: Pack[] }[];
  unavailablePacks: Pack[];
}

const UNKNOWN_PRICE_SORT_KEY = Number.MAX_SAFE_INTEGER;

function isAvailable(pack: PricedPack): boolean {
  return pack.lowestPrice !== null;
}

function compareByPackPrice(first: PricedPack, second: PricedPack): number {
  return (
    (first.lowestPrice ?? UNKNOWN_PRICE_SORT_KEY) -
      (second.lowestPrice ?? UNKNOWN_PRICE_SORT_KEY) ||
    first.packSize - second.packSize ||
    compareStrings(first.medicineId, second.medicineId)
  );
}

function getUnitPriceSortKey(pack: PricedPack): number {
  if (pack.lowestPrice === null) return UNKNOWN_PRICE_SORT_KEY;
  return calculateUnitPrice(pack.lowestPrice, pack) ?? UNKNOWN_PRICE_SORT_KEY;
}

function compareByUnitPrice(first: PricedPack, second: PricedPack): number {
  return (
    getUnitPriceSortKey(first) - getUnitPriceSortKey(second) || compareByPackPrice(first, second)
  );
}

/** Both the groups and the packs within each are in ascending order of pack price. */
function groupPacks<Pack extends PricedPack>(
  packs: readonly Pack[],
  getKey: (pack: Pack) => string,
): Pack[][] {
  const groups = groupItems([...packs].sort(compareByPackPrice), getKey);
  return [...groups.values()];
}

function sortPacks<Pack extends PricedPack>(
  packs: readonly Pack[],
  sortOrder: PackSortOrder,
): Pack[] {
  if (sortOrder === 'pack-price') return [...packs].sort(compareByPackPrice);
  // Unit prices are comparable only within one form, strength and unit.
  return groupPacks(packs, (pack) => JSON.stringify([pack.form, pack.dosage, pack.unit])).flatMap(
    (comparablePacks) => comparablePacks.sort(compareByUnitPrice),
  );
}

/**
 * When no matching pack is available, the unavailable ones are preferred: otherwise another
 * strength would lead the screen and be mistaken for the requested one.
 */
function selectPreferredPacks<Pack extends PricedPack>(
  packs: readonly Pack[],
  preferredMedicineIds: readonly string[],
): Pack[] {
  const matchingPacks = packs.filter((pack) =>
    preferredMedicineIds.some((medicineId) => containsMedicine(pack, medicineId)),
  );
  return matchingPacks.some(isAvailable) ? matchingPacks.filter(isAvailable) : matchingPacks;
}

export function buildPackSections<Pack extends PricedPack>(
  packs: readonly Pack[],
  sortOrder: PackSortOrder,
  preferredMedicineIds: readonly string[] = [],
): PackSections<Pack> {
  const preferredPacks = selectPreferredPacks(packs, preferredMedicineIds);
  const otherPacks = packs.filter((pack) => !preferredPacks.includes(pack));
  return {
    preferredPacks: sortPacks(preferredPacks, sortOrder),
    formGroups: groupPacks(otherPacks.filter(isAvailable), (pack) => pack.form).map(
      (formPacks) => ({
        form: formPacks[0].form,
        packs: sortPacks(formPacks, sortOrder),
      }),
    ),
    unavailablePacks: otherPacks.filter((pack) => !isAvailable(pack)),
  };
}
