import type { Pack } from '../contract/catalogue';
import { ProblemError } from '../contract/problem';
import { groupItems } from './collections';
import { canHaveAnalogues, getIngredientKey } from './ingredients';

export interface PackIndex {
  /** Throws a 404 problem for an unknown `medicineId`. */
  getPack(medicineId: string): Pack;
  /** The distinct packs of `medicineIds`, in that order; unknown ids are omitted. */
  findPacks(medicineIds: string[]): Pack[];
  /** Every pack of the product of `pack`, itself included. */
  getProductPacks(pack: Pack): Pack[];
  /** Every pack with the ingredient set of `pack`; none for an empty set or a class name. */
  getSameIngredientPacks(pack: Pack): Pack[];
}

/** `packs` come from `buildPacks`, which gives the packs of one product an identical `tradeName`. */
export function createPackIndex(packs: Pack[]): PackIndex {
  const packsByMedicineId = new Map(
    packs.flatMap((pack) => pack.makers.map(({ medicineId }) => [medicineId, pack] as const)),
  );
  const packsByTradeName = groupItems(packs, (pack) => pack.tradeName);
  const packsByIngredients = groupItems(packs, (pack) => getIngredientKey(pack.activeIngredients));
  return {
    getPack(medicineId) {
      const pack = packsByMedicineId.get(medicineId);
      if (pack) return pack;
      throw new ProblemError({
        status: 404,
        code: 'medicine-not-found',
        detail: 'Лекарство не найдено',
      });
    },
    findPacks: (medicineIds) => [
      ...new Set(medicineIds.flatMap((medicineId) => packsByMedicineId.get(medicineId) ?? [])),
    ],
    getProductPacks: (pack) => packsByTradeName.get(pack.tradeName) ?? [],
    getSameIngredientPacks({ activeIngredients }) {
      if (!canHaveAnalogues(activeIngredients)) return [];
      return packsByIngredients.get(getIngredientKey(activeIngredients)) ?? [];
    },
  };
}
