import type { Pack } from '../contract/catalogue';
import type { CatalogueRow } from './catalogueRow';
import { findLargestGroup, findMostFrequentText, groupItems } from './collections';
import { getIngredientKey, parseIngredients } from './ingredients';
import { normaliseRow, type NormalisedRow } from './normaliseRow';
import { isRestrictedIngredientSet } from './restrictedIngredients';
import { chooseDosageText } from './strength';
import { chooseTradeName } from './tradeName';

type MedicineRow = CatalogueRow & { medicineId: string };

interface Medicine extends NormalisedRow {
  row: MedicineRow;
  ingredients: string[];
}

export interface KeyedPack {
  productKey: string;
  packKey: string;
  pack: Pack;
}

/** Orders decimal ids by value. */
export function compareMedicineIds(left: string, right: string): number {
  if (left === right) return 0;
  return left.length - right.length || (left < right ? -1 : 1);
}

/** The set that most of the pack's medicines give, so that one wrong or empty row is outvoted. */
function chooseIngredients(medicines: Medicine[]): string[] {
  const sets = medicines.map(({ ingredients }) => ingredients).filter((set) => set.length > 0);
  if (sets.length === 0) return [];
  const spellings = findLargestGroup(sets, getIngredientKey);
  return findLargestGroup(spellings, (set) => set.join('+'))[0];
}

function isRestricted({ row, ingredients }: Medicine): boolean {
  const names = ingredients.length > 0 ? ingredients : [row.tradeName];
  return row.restricted ?? isRestrictedIngredientSet(names);
}

function buildPack(
  medicines: Medicine[],
  displayTexts: Pick<Pack, 'tradeName' | 'form' | 'dosage'>,
): Pack {
  const makers = medicines
    .map(({ row }) => ({ medicineId: row.medicineId, manufacturer: row.manufacturer }))
    .sort((left, right) => compareMedicineIds(left.medicineId, right.medicineId));
  const [{ packSize, packLabel, amount, unit }] = findLargestGroup(
    medicines,
    (medicine) => medicine.packLabel,
  );
  return {
    ...displayTexts,
    medicineId: makers[0].medicineId,
    makers,
    activeIngredients: chooseIngredients(medicines),
    packSize,
    packLabel,
    amount,
    unit,
    prescriptionRequired: medicines.some(({ row }) => row.prescriptionRequired === true),
    prescriptionKnown: medicines.some(({ row }) => row.prescriptionRequired !== null),
    restricted: medicines.some(isRestricted),
  };
}

/** Every pack of the product gets the same spelling of its name, and of each form and strength. */
function buildProductPacks(productMedicines: Medicine[]): KeyedPack[] {
  const tradeName = chooseTradeName(productMedicines.map(({ row }) => row.tradeName));
  const prefersMicrograms = productMedicines.some(({ dosage }) => /мкг/i.test(dosage));
  const packGroups = groupItems(productMedicines, ({ packKey }) => packKey);
  return [...packGroups.values()].map((medicines) => {
    const { productKey, packKey, formKey, strengthKey } = medicines[0];
    const sameForm = productMedicines.filter((medicine) => medicine.formKey === formKey);
    const sameStrength = productMedicines.filter(
      (medicine) => medicine.strengthKey === strengthKey,
    );
    const form = findMostFrequentText(sameForm.map((medicine) => medicine.form));
    const dosage = chooseDosageText(sameStrength, prefersMicrograms);
    return { productKey, packKey, pack: buildPack(medicines, { tradeName, form, dosage }) };
  });
}

/** Groups medicines into packs. Each of `rows` must have a distinct `medicineId`. */
export function buildPacks(rows: MedicineRow[]): KeyedPack[] {
  const medicines = rows.map((row) => ({
    ...normaliseRow(row),
    row,
    ingredients: parseIngredients(row.activeIngredients),
  }));
  return [...groupItems(medicines, ({ productKey }) => productKey).values()].flatMap(
    buildProductPacks,
  );
}
