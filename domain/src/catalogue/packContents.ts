import type { AmountUnit } from '../contract/catalogue';
import { NUMBER_SOURCE, roundDecimal } from './decimals';
import { isCountableForm, isDryForm, isInjectableForm } from './releaseForm';
import { splitAtPattern } from './spelling';
import type { Description } from './splitDescription';

export interface Measure {
  value: number;
  unit: Exclude<AmountUnit, 'piece'>;
}

/** The parts of a pack text that distinguish packs. No measure occurs twice. */
export interface PackContents {
  /** The volume, mass or count of doses in one container. */
  netMeasures: Measure[];
  /** The container's own size: «флакон 10 мл» of a powder. */
  capacities: Measure[];
  /** The measures of a solvent or of other items in the kit. */
  kitMeasures: Measure[];
  /** Concentrations that only the pack text gives, as for dialysis and feeding solutions. */
  concentrations: string[];
  device: string | null;
  solvent: 'lidocaine' | 'other' | null;
}

const MEASURE_PATTERN = new RegExp(
  String.raw`(?<![\d.]|[а-я]/)(${NUMBER_SOURCE}) ?(мл|л|кг|г|мг|доз)[аы]?(?![а-я]|/ ?[\d.]* ?(?:мл|л|г|доза)(?![а-я]))`,
  'g',
);
const CONCENTRATION_PATTERN = new RegExp(`${NUMBER_SOURCE} ?(?:%|(?:ммоль|мг|г)/м?л)`, 'g');
/** A kit ends at its closing slash, or else with the text. */
const KIT_PATTERN = /(?:комплект|растворител).*?(?:\/(?= ?[,-])|$)/g;
const CONTAINER_PATTERN = /флакон|ампул|бутыл|шприц|банк|баллон|контейнер|канистр/;

const BASE_MEASURES: Record<string, Measure> = {
  мл: { value: 1, unit: 'ml' },
  л: { value: 1000, unit: 'ml' },
  мг: { value: 0.001, unit: 'g' },
  г: { value: 1, unit: 'g' },
  кг: { value: 1000, unit: 'g' },
  доз: { value: 1, unit: 'dose' },
};

/** The first match wins: a cartridge inside a pen is a pen. */
const INJECTION_DEVICES: [pattern: RegExp, name: string][] = [
  [/шприц[а-я]*[ -]+руч/, 'шприц-ручка'],
  [/инжектор|инъектор/, 'автоинжектор'],
  [/картридж/, 'картридж'],
  [/шприц[ -]+тюбик/, 'шприц-тюбик'],
  [/^(?:(?!флакон|ампул).)*шприц/, 'шприц'],
];

function parseMeasures(text: string): Measure[] {
  return [...text.matchAll(MEASURE_PATTERN)].map(([, value, unitText]) => {
    const baseMeasure = BASE_MEASURES[unitText];
    return { value: roundDecimal(Number(value) * baseMeasure.value), unit: baseMeasure.unit };
  });
}

function getMeasureKey({ value, unit }: Measure): string {
  return `${value}${unit}`;
}

function removeDuplicates(measures: Measure[], excludedMeasures: Measure[]): Measure[] {
  const measuresByKey = new Map(measures.map((measure) => [getMeasureKey(measure), measure]));
  for (const measure of excludedMeasures) measuresByKey.delete(getMeasureKey(measure));
  return [...measuresByKey.values()];
}

function findSolvent(kitText: string): PackContents['solvent'] {
  if (kitText.includes('лидокаин')) return 'lidocaine';
  return /растворител|вод[а-я]+ для инъекций/.test(kitText) ? 'other' : null;
}

function findInjectionDevice(mainText: string, form: string): string | null {
  if (!isInjectableForm(form)) return null;
  return INJECTION_DEVICES.find(([pattern]) => pattern.test(mainText))?.[1] ?? null;
}

function parseMainMeasures(
  mainText: string,
  { form, dosage }: Description,
): Pick<PackContents, 'netMeasures' | 'capacities'> {
  const [leadingMeasures, containerMeasures] = splitAtPattern(mainText, CONTAINER_PATTERN).map(
    parseMeasures,
  );
  const hasNetAmount = leadingMeasures.some(({ unit }) => unit !== 'dose');
  const isCapacity = ({ unit }: Measure): boolean =>
    unit === 'ml' && (hasNetAmount || isDryForm(form) || isCountableForm(form));
  // «1 г, флакон» beside the strength «1 г» says nothing new.
  const strengthMeasures = /^[\d.]+ ?м?г$/i.test(dosage) ? parseMeasures(dosage.toLowerCase()) : [];
  const netMeasures = removeDuplicates(
    [...leadingMeasures, ...containerMeasures.filter((measure) => !isCapacity(measure))],
    strengthMeasures,
  );
  // Tablets in a jar of any size are the same pack as tablets in a blister.
  const capacities = isCountableForm(form) ? [] : containerMeasures.filter(isCapacity);
  return { netMeasures, capacities: removeDuplicates(capacities, netMeasures) };
}

export function parsePackContents(description: Description): PackContents {
  const text = description.packText.toLowerCase();
  const kitText = (text.match(KIT_PATTERN) ?? []).join(', ');
  const mainText = text.replace(KIT_PATTERN, '');
  const solvent = findSolvent(kitText);
  const { netMeasures, capacities } = parseMainMeasures(mainText, description);
  const isKitActive = description.dosage === '' && solvent === null;
  const concentrations = new Set((isKitActive ? text : mainText).match(CONCENTRATION_PATTERN));
  return {
    netMeasures,
    capacities,
    kitMeasures: removeDuplicates(parseMeasures(kitText), solvent ? [] : netMeasures),
    concentrations: [...concentrations].filter((value) => value !== description.dosage),
    device: findInjectionDevice(mainText, description.form),
    solvent,
  };
}

export function getContentsKey(contents: PackContents): string {
  const { netMeasures, capacities, kitMeasures, concentrations, device, solvent } = contents;
  return [
    [...netMeasures, ...capacities].map(getMeasureKey).sort(),
    kitMeasures.map(getMeasureKey).sort(),
    concentrations.map((concentration) => concentration.replace(' ', '')),
    device,
    solvent,
  ].join(';');
}
