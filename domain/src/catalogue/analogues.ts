import type { Analogue, Pack, PricedPack } from '../contract/catalogue';
import { compareMedicineIds } from './buildPacks';
import { groupItems } from './collections';
import { hasSameFormAndStrength } from './equivalents';
import type { PackIndex } from './packIndex';

/** The packs of other products that have the ingredient set of `source`. */
export function findAnaloguePacks(packIndex: PackIndex, source: Pack): Pack[] {
  return packIndex
    .getSameIngredientPacks(source)
    .filter((pack) => pack.tradeName !== source.tradeName);
}

function compareAnalogues(left: Analogue, right: Analogue): number {
  return (
    Number(right.hasSameFormAndStrength) - Number(left.hasSameFormAndStrength) ||
    (left.lowestPrice ?? Number.MAX_SAFE_INTEGER) -
      (right.lowestPrice ?? Number.MAX_SAFE_INTEGER) ||
    compareMedicineIds(left.medicineId, right.medicineId)
  );
}

/**
 * `analoguePacks` is the result of `findAnaloguePacks`, with prices. Returns one pack of each product,
 * an available one if there is any: the same form and strength first, then by price.
 */
export function rankAnalogues(source: Pack, analoguePacks: PricedPack[]): Analogue[] {
  const sortedPacks = analoguePacks
    .map((pack) => ({ ...pack, hasSameFormAndStrength: hasSameFormAndStrength(source, pack) }))
    .sort(compareAnalogues);
  return [...groupItems(sortedPacks, (pack) => pack.tradeName).values()]
    .map((packs) => packs.find((pack) => pack.lowestPrice !== null) ?? packs[0])
    .sort(compareAnalogues);
}
