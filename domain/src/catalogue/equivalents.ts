import type { Pack, PricedPack } from '../contract/catalogue';
import { calculateUnitPrice } from '../offers/unitPrice';
import { compareMedicineIds } from './buildPacks';
import type { PackIndex } from './packIndex';
import { getFormKey } from './releaseForm';
import { getSpellingKey } from './spelling';
import { getStrengthKey } from './strength';

/**
 * Pairs each ingredient with its strength, since «5 мг + 10 мг» of A + B is not that of B + A.
 * Null when the strength of any ingredient is unknown.
 */
function getEquivalenceKey(pack: Pack): string | null {
  const strengthKeys = getStrengthKey(pack).split('+');
  if (pack.form === '' || pack.dosage === '') return null;
  if (strengthKeys.length < pack.activeIngredients.length) return null;
  const componentKeys = strengthKeys.map(
    (strengthKey, index) => `${getSpellingKey(pack.activeIngredients[index] ?? '')}=${strengthKey}`,
  );
  return [getFormKey(pack.form), ...componentKeys.sort()].join('|');
}

export function hasSameFormAndStrength(source: Pack, candidate: Pack): boolean {
  const sourceKey = getEquivalenceKey(source);
  return sourceKey !== null && sourceKey === getEquivalenceKey(candidate);
}

/** The packs whose unit price is comparable with that of `source`, itself included. */
export function findEquivalentPacks(packIndex: PackIndex, source: Pack): Pack[] {
  return packIndex
    .getSameIngredientPacks(source)
    .filter((pack) => pack.unit === source.unit && hasSameFormAndStrength(source, pack));
}

function getLowestUnitPrice(pack: PricedPack): number | null {
  return pack.lowestPrice === null ? null : calculateUnitPrice(pack.lowestPrice, pack);
}

/**
 * `equivalentPacks` is the result of `findEquivalentPacks`, with prices. Returns the pack with the
 * lowest unit price, unless that rounds to the same kopeck as the unit price of `source`.
 */
export function chooseCheaperEquivalent(
  source: Pack,
  equivalentPacks: PricedPack[],
): PricedPack | null {
  const candidates = equivalentPacks
    .flatMap((pack) => {
      const unitPrice = getLowestUnitPrice(pack);
      return unitPrice === null ? [] : [{ pack, unitPrice }];
    })
    .sort(
      (left, right) =>
        left.unitPrice - right.unitPrice ||
        compareMedicineIds(left.pack.medicineId, right.pack.medicineId),
    );
  const sourceCandidate = candidates.find(({ pack }) => pack.medicineId === source.medicineId);
  if (!sourceCandidate) return null;
  const [cheapest] = candidates;
  const isCheaper = Math.round(cheapest.unitPrice) < Math.round(sourceCandidate.unitPrice);
  return isCheaper ? cheapest.pack : null;
}
