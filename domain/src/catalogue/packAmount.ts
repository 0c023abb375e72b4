import type { Pack } from '../contract/catalogue';
import { roundDecimal } from './decimals';
import type { Measure } from './packContents';
import { isCountableForm, isDryForm, isInjectableForm, isSemiSolidForm } from './releaseForm';

interface AmountSource {
  form: string;
  strengthKey: string;
  netMeasures: Measure[];
  packSize: number | null;
}

/** Chooses the unit of which equal amounts hold equal amounts of the active ingredient. */
function chooseUnit({ form, strengthKey, netMeasures }: AmountSource): Pack['unit'] {
  const hasMeasure = (unit: Measure['unit']): boolean =>
    netMeasures.some((measure) => measure.unit === unit);
  if (isCountableForm(form)) return 'piece';
  if (hasMeasure('dose') && !/\/(?:мл|г)/.test(strengthKey)) return 'dose';
  if (strengthKey.includes('/доза')) return 'dose';

  const isStrengthPerContainer = strengthKey !== '' && !strengthKey.includes('/');
  const isUsedWhole = isDryForm(form) || isInjectableForm(form) || netMeasures.length === 0;
  if (isStrengthPerContainer && isUsedWhole) return 'piece';
  if (strengthKey === '' && isDryForm(form) && netMeasures.length === 0) return 'piece';

  // The mass of a powder says nothing about the volume of the suspension made from it.
  if (isDryForm(form)) return strengthKey.includes('/мл') ? 'ml' : 'g';
  if (isSemiSolidForm(form)) return hasMeasure('ml') && !hasMeasure('g') ? 'ml' : 'g';
  return hasMeasure('g') && !hasMeasure('ml') ? 'g' : 'ml';
}

/** `amount` is null when the text gives no measure in the chosen unit, or several. */
export function calculatePackAmount(source: AmountSource): Pick<Pack, 'amount' | 'unit'> {
  const unit = chooseUnit(source);
  if (source.packSize === null) return { amount: null, unit };
  if (unit === 'piece') return { amount: source.packSize, unit };
  const measures = source.netMeasures.filter((measure) => measure.unit === unit);
  if (measures.length !== 1 || measures[0].value === 0) return { amount: null, unit };
  return { amount: roundDecimal(measures[0].value * source.packSize), unit };
}
