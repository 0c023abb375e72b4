import type { Pack, PackDescription } from '@medunitsa/domain/contract/catalogue';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { Kopecks } from '@medunitsa/domain/money/kopecks';
import { calculateUnitPrice } from '@medunitsa/domain/offers/unitPrice';
import { i18n } from '../../i18n/i18n';

/** Joins the non-empty `parts`, keeping each number on one line with its unit or «№». */
export function joinPackParts(...parts: string[]): string {
  return parts
    .filter(Boolean)
    .join(', ')
    .replace(/([\d№]) /g, '$1\u00A0');
}

/** «500 мг, № 20, таблетки». The strength leads, because it is what tells packs apart. */
export function formatPackDescription({ form, dosage, packLabel }: PackDescription): string {
  return joinPackParts(dosage, packLabel, form);
}

/** «500 мг, № 20», for a pack among the others of its product. */
export function formatPackTitle({ tradeName, dosage, packLabel }: PackDescription): string {
  return joinPackParts(dosage, packLabel) || tradeName;
}

export function formatIngredients({ activeIngredients }: Pack): string {
  return activeIngredients.join(' + ');
}

/** «4,50 ₽ за шт.». Null when the pack's amount is unknown. */
export function formatUnitPrice(price: Kopecks, pack: Pack): string | null {
  const unitPrice = calculateUnitPrice(price, pack);
  if (unitPrice === null) return null;
  return i18n.t(`medicine:unitPrice.${pack.unit}`, { price: formatRoubles(unitPrice) });
}
