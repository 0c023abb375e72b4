import { isCountableForm, isDryForm, isInjectableForm, isSemiSolidForm } from './releaseForm';
import type { Description } from './splitDescription';

/** Reads «№ 20», or multiplies «10 шт., блистер (2)». Null when the text gives no count. */
export function inferPackSize({ form, packText }: Description): number | null {
  const [mainText] = packText.toLowerCase().split('комплект');
  const statedSize = /№ ?([1-9]\d{0,4})(?! ?[\dxх×])/.exec(mainText)?.[1];
  if (statedSize) return Number(statedSize);
  const counts = mainText.match(/(?<![\d.])[1-9]\d{0,3}(?= ?шт)|(?<=\()[1-9]\d{0,3}(?=\))/g) ?? [];
  const hasUnitCount = isCountableForm(form) ? mainText.includes('шт') : mainText !== '';
  if (!hasUnitCount || counts.length > 2) return null;
  return counts.map(Number).reduce((product, count) => product * count, 1);
}

/** «120, ингалятор» means 120 doses and «1.5, шприц» 1.5 ml; without the unit, sizes would merge. */
function restoreLeadingUnit(
  { form, dosage, packText }: Description,
  packSize: number | null,
): string {
  const numberText = /^[\d.]+(?=, \D)/.exec(packText)?.[0] ?? '';
  const value = Number(numberText);
  if (value === 0 || value === packSize || isCountableForm(form)) return packText;
  const rest = packText.slice(numberText.length);
  if (dosage.includes('/доза')) return `${numberText} доз${rest}`;
  if (isDryForm(form)) return packText;
  return `${numberText} ${isSemiSolidForm(form) ? 'г' : 'мл'}${rest}`;
}

/** Returns the pack text with the measures that the row only implies. */
export function completePackText(description: Description, packSize: number | null): string {
  const packText = restoreLeadingUnit(description, packSize);
  // «100 мг/4 мл» and «400 мг/16 мл» are one concentration in two vials.
  const vialVolume = /\/ ?([\d.]+ ?мл)$/.exec(description.dosage)?.[1];
  const lacksVolume = isInjectableForm(description.form) && !/\d ?м?л/.test(packText);
  return vialVolume && lacksVolume ? `${vialVolume}, ${packText}` : packText;
}
