import { findMostFrequentText } from './collections';
import {
  formatDecimal,
  formatDecimalCommas,
  NUMBER_SOURCE,
  normaliseNumbers,
  roundDecimal,
} from './decimals';
import { isDryForm, isInjectableForm, isSemiSolidForm } from './releaseForm';
import { foldLetters } from './spelling';

interface Quantity {
  value: number;
  unit: string;
}

/** «250 мг + 62,5 мг/5 мл» has two components and the denominator 5 мл. */
interface Strength {
  components: Quantity[];
  denominator: Quantity | null;
}

const MILLIGRAMS_BY_UNIT: Record<string, number | undefined> = { мкг: 0.001, мг: 1, г: 1000 };
const MULTIPLIERS: Record<string, number | undefined> = { тыс: 1e3, млн: 1e6, млрд: 1e9 };

/** The display spelling of each unit, by its lower-case letters. */
const UNIT_SPELLINGS = new Map([
  ['мкг', 'мкг'],
  ['мг', 'мг'],
  ['г', 'г'],
  ['%', '%'],
  ['ме', 'МЕ'],
  ['ед', 'ЕД'],
  ['едеврф', 'ЕД'],
  ['кед', 'КЕД'],
  ['кие', 'КИЕ'],
  ['кое', 'КОЕ'],
  ['атре', 'АТрЕ'],
  ['антихаме', 'анти-Ха МЕ'],
  ['мгйода', 'мг йода'],
  ['ммоль', 'ммоль'],
]);

const COMPONENT_PATTERN = new RegExp(
  `^(${NUMBER_SOURCE}) ?(тыс|млн|млрд)?([^\\d/]*)(?:/ ?(${NUMBER_SOURCE})? ?(мл|л|г|доз[ау]|ч|сут)\\.?)?$`,
);

function parseComponent(text: string): (Quantity & Pick<Strength, 'denominator'>) | null {
  const match = COMPONENT_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, value, multiplier, unitText, denominatorValue = '1', denominatorUnit] = match;
  const unitLetters = unitText.replace(/[ .-]/g, '');
  const unit = unitLetters === '' ? '' : UNIT_SPELLINGS.get(unitLetters);
  if (unit === undefined) return null;
  return {
    value: Number(value) * (MULTIPLIERS[multiplier] ?? 1),
    unit,
    denominator: denominatorUnit
      ? { value: Number(denominatorValue), unit: denominatorUnit.replace('дозу', 'доза') }
      : null,
  };
}

/** Rewrites «4.5+6 тыс.ед» as «4.5 тыс.ед+6 тыс.ед». */
function distributeUnit(text: string): string {
  const lastUnit = /\+ ?[\d.]+([^+/]*)[^+]*$/.exec(text)?.[1] ?? '';
  return text.replace(/(?<=\d) ?(?=\+)/g, () => lastUnit);
}

/** Returns null unless the whole of `dosage` is understood. */
function parseStrength(dosage: string): Strength | null {
  const text = distributeUnit(normaliseNumbers(foldLetters(dosage)));
  const parts = text.split('+').map(parseComponent);
  const components = parts.filter((part) => part !== null).filter(({ unit }) => unit !== '');
  if (components.length < parts.length) return null;
  const { denominator } = components[components.length - 1];
  const hasOneDenominator = components.every(
    (component) =>
      component.denominator === null ||
      (component.denominator.value === denominator?.value &&
        component.denominator.unit === denominator.unit),
  );
  return hasOneDenominator ? { components, denominator } : null;
}

function getComponentKey(component: Quantity, denominator: Quantity | null, form: string): string {
  if (component.unit === '%') {
    const denominatorUnit = isSemiSolidForm(form) || isDryForm(form) ? 'г' : 'мл';
    return `${roundDecimal(component.value * 10)}мг/${denominatorUnit}`;
  }
  const milligrams = MILLIGRAMS_BY_UNIT[component.unit];
  const value = roundDecimal((component.value * (milligrams ?? 1)) / (denominator?.value ?? 1));
  const unit = milligrams ? 'мг' : component.unit.replace(/^ЕД$/, 'МЕ');
  return denominator ? `${value}${unit}/${denominator.unit}` : `${value}${unit}`;
}

/**
 * Equal for «0,5 г» and «500 мг», and for «2 %», «20 мг/мл» and «100 мг/5 мл» of a liquid `form`.
 * Text that does not parse is compared as it is. Empty when the strength is unknown.
 */
export function getStrengthKey({ dosage, form }: { dosage: string; form: string }): string {
  const strength = parseStrength(dosage);
  if (!strength) return normaliseNumbers(foldLetters(dosage)).replace(/ /g, '');
  return strength.components
    .map((component) => getComponentKey(component, strength.denominator, form))
    .join('+');
}

function formatComponent({ value, unit }: Quantity, prefersMicrograms: boolean): string {
  if (unit === 'г' && value < 1) {
    return formatComponent({ value: value * 1000, unit: 'мг' }, prefersMicrograms);
  }
  if (unit === 'мг' && value < 1 && prefersMicrograms) return `${formatDecimal(value * 1000)} мкг`;
  if (value >= 1e6) return `${formatDecimal(value / 1e6)} млн ${unit}`;
  return unit === '%' ? `${formatDecimal(value)}%` : `${formatDecimal(value)} ${unit}`;
}

function formatStrength({ components, denominator }: Strength, prefersMicrograms: boolean): string {
  const parts = components.map((component) => formatComponent(component, prefersMicrograms));
  if (!denominator) return parts.join(' + ');
  const { value, unit } = denominator;
  if (value !== 1) return `${parts.join(' + ')}/${formatDecimal(value)} ${unit}`;
  if (unit === 'доза') return `${parts.join(' + ')}/${unit}`;
  return parts.map((part) => `${part}/${unit}`).join(' + ');
}

function reduceDenominator({ components, denominator }: Strength): Strength {
  const divisor = denominator?.value ?? 1;
  return {
    components: components.map(({ value, unit }) => ({ value: value / divisor, unit })),
    denominator: denominator && { ...denominator, value: 1 },
  };
}

/**
 * Chooses the text to display for `spellings`, which all have one strength key.
 * With `prefersMicrograms`, «0.1 мг» is shown as «100 мкг».
 */
export function chooseDosageText(
  spellings: { dosage: string; form: string }[],
  prefersMicrograms: boolean,
): string {
  const dosage = findMostFrequentText(spellings.map((spelling) => spelling.dosage));
  const strength = parseStrength(dosage);
  if (!strength) return formatDecimalCommas(dosage).replace(/ ?([=+]) ?/g, ' $1 ');
  // «400 мг/16 мл» on a 4 ml vial would be read as the vial's contents.
  const hasSeveralVialSizes = spellings.some(
    (spelling) =>
      isInjectableForm(spelling.form) &&
      parseStrength(spelling.dosage)?.denominator?.value !== strength.denominator?.value,
  );
  return formatStrength(
    hasSeveralVialSizes ? reduceDenominator(strength) : strength,
    prefersMicrograms,
  );
}
