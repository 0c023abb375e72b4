import { formatDecimal, formatDecimalCommas } from './decimals';
import type { Measure, PackContents } from './packContents';

const UNIT_ORDER: Measure['unit'][] = ['g', 'ml', 'dose'];
const SOLVENT_LABELS = { lidocaine: 'с лидокаином', other: 'с растворителем' };

function getDoseNoun(doseCount: number): string {
  const digits = String(doseCount);
  if (/(?<!1)[234]$|\./.test(digits)) return 'дозы';
  return /(?<!1)1$/.test(digits) ? 'доза' : 'доз';
}

function formatMeasure({ value, unit }: Measure): string {
  if (unit === 'dose') return `${formatDecimal(value)} ${getDoseNoun(value)}`;
  if (value >= 5000) return `${formatDecimal(value / 1000)} ${unit === 'ml' ? 'л' : 'кг'}`;
  if (unit === 'g' && value < 0.5) return `${formatDecimal(value * 1000)} мг`;
  return `${formatDecimal(value)} ${unit === 'ml' ? 'мл' : 'г'}`;
}

function formatMeasures(measures: Measure[]): string {
  return [...measures]
    .sort((left, right) => UNIT_ORDER.indexOf(left.unit) - UNIT_ORDER.indexOf(right.unit))
    .map(formatMeasure)
    .join(', ');
}

function formatKit({ solvent, kitMeasures }: PackContents): string {
  const measuresText = kitMeasures.map(formatMeasure).join(' + ');
  if (solvent) return `${SOLVENT_LABELS[solvent]} ${measuresText}`.trim();
  return measuresText && `в комплекте ${measuresText}`;
}

/** «№ 20», «100 мл», «3 мл, шприц-ручка, № 5». Empty when nothing is known of the contents. */
export function formatPackLabel(contents: PackContents, packSize: number | null): string {
  const { netMeasures, capacities, concentrations, device } = contents;
  const showsPackSize = packSize !== null && (packSize > 1 || netMeasures.length === 0);
  return [
    formatDecimalCommas(concentrations.join(' + ')),
    formatMeasures(netMeasures),
    device,
    showsPackSize && `№ ${packSize}`,
    capacities.length > 0 && `ёмкость ${formatMeasures(capacities)}`,
    formatKit(contents),
  ]
    .filter(Boolean)
    .join(', ');
}
