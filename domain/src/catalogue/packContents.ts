import type { AmountUnit } from '../contract/catalogue';
import { NUMBER_SOURCE, roundDecimal } from './decimals';
import { isDryForm, isInjectableForm } from './releaseForm';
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
  /** Concentrations in the pack text of a medicine without a strength, in their order. */
  concentrations: string[];
  device: string | null;
  solvent: 'lidocaine' | 'other' | null;
}

const MEASURE_PATTERN = new RegExp(
  String.raw`(?<![\d.]|[а-я]/)(${NUMBER_SOURCE}) ?(мл|л|кг|г|мг|доз)[аы]?(?![а-я]|/ ?[\d.]* ?(?:мл|л|г|доза)(?![а-я]))`,
  'g',
);
const CONCENTRATION_PATTERN = new RegExp(`${NUMBER_SOURCE} ?(?:%|(?:ммоль|мг|г)/м?л)`, 'g');
const KIT_START_PATTERN = /комплект|растворител/;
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

function splitText(text: string, pattern: RegExp): [before: string, rest: string] {
  const index = pattern.exec(text)?.index ?? text.length;
  return [text.slice(0, index), text.slice(index)];
}

function findSolvent(kitText: string): PackContents['solvent'] {
  if (kitText.includes('лидокаин')) return 'lidocaine';
  return /растворител|вод[а-я]+ для инъекций/.test(kitText) ? 'other' : null;
}

export function parsePackContents({ form, dosage, packText }: Description): PackContents {
  const text = packText.toLowerCase();
  const [mainText, kitText] = splitText(text, KIT_START_PATTERN);
  const [leadingText, containerText] = splitText(mainText, CONTAINER_PATTERN);
  const leadingMeasures = parseMeasures(leadingText);
  const containerMeasures = parseMeasures(containerText);
  const hasLeadingVolume = leadingMeasures.some(({ unit }) => unit === 'ml');
  const isCapacity = ({ unit }: Measure): boolean =>
    unit === 'ml' && (hasLeadingVolume || isDryForm(form));

  // «1 г, флакон» beside the strength «1 г» says nothing new.
  const strengthMeasures = /[+/]/.test(dosage) ? [] : parseMeasures(dosage.toLowerCase());
  const netMeasures = removeDuplicates(
    [...leadingMeasures, ...containerMeasures.filter((measure) => !isCapacity(measure))],
    strengthMeasures,
  );
  const device = INJECTION_DEVICES.find(([pattern]) => pattern.test(mainText));
  return {
    netMeasures,
    capacities: removeDuplicates(containerMeasures.filter(isCapacity), netMeasures),
    kitMeasures: removeDuplicates(parseMeasures(kitText), []),
    concentrations: dosage === '' ? [...new Set(text.match(CONCENTRATION_PATTERN))] : [],
    device: device && (device[1] !== 'шприц' || isInjectableForm(form)) ? device[1] : null,
    solvent: findSolvent(kitText),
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
