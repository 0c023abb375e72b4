// A quantity key is a number with an optional unit, such as "500" or "0.5г". A query gives one key
// for each number, and a pack has every key that a shopper could mean by its strength or amount.

const UNITS_BY_SPELLING = new Map(
  Object.entries({
    мкг: 'мкг mcg mkg',
    мг: 'мг mg',
    г: 'г гр g',
    мл: 'мл ml',
    шт: 'шт штук',
    '%': '%',
    // Activity units, doses and half-typed units do not narrow the number.
    '': 'ме ед доз iu м мк m',
  }).flatMap(([unit, spellings]) => spellings.split(' ').map((spelling) => [spelling, unit])),
);

const MICROGRAMS_BY_UNIT = new Map([
  ['мкг', 1],
  ['мг', 1_000],
  ['г', 1_000_000],
]);
const MULTIPLIERS_BY_NAME = new Map([
  ['тыс', 1_000],
  ['млн', 1_000_000],
]);
const MILLIGRAMS_PER_ML_IN_PERCENT = 10;

const UNIT_ALTERNATIVES = Array.from(UNITS_BY_SPELLING.keys()).join('|');

/** Groups: the count sign, the number, the multiplier and the unit. Applies to folded text. */
export const QUANTITY_PATTERN = new RegExp(
  `([№n] ?)?(\\d+(?:\\s000)*(?:[.,]\\d+)?)(?:\\s*(тыс|млн)\\.?)?(?:\\s*(${UNIT_ALTERNATIVES})(?![a-zа-я]))?`,
  'g',
);

interface Quantity {
  value: number;
  unit: string;
}

function parseQuantity(quantityMatch: RegExpMatchArray): Quantity {
  const [, countSign, digits, multiplierName, unitSpelling] = quantityMatch;
  const multiplier = MULTIPLIERS_BY_NAME.get(multiplierName) ?? 1;
  return {
    value: Number(digits.replace(/\s/g, '').replace(',', '.')) * multiplier,
    unit: countSign ? 'шт' : (UNITS_BY_SPELLING.get(unitSpelling) ?? ''),
  };
}

function formatKey({ value, unit }: Quantity): string {
  return `${Math.round(value * 1e6) / 1e6}${unit}`;
}

function convertToAllMassUnits(quantity: Quantity): Quantity[] {
  const sourceMicrograms = MICROGRAMS_BY_UNIT.get(quantity.unit);
  if (sourceMicrograms === undefined) return [quantity];
  return Array.from(MICROGRAMS_BY_UNIT, ([unit, micrograms]) => ({
    value: (quantity.value * sourceMicrograms) / micrograms,
    unit,
  }));
}

function convertConcentration({ value, unit }: Quantity, followingText: string): Quantity[] {
  if (unit === '%') return [{ value: value * MILLIGRAMS_PER_ML_IN_PERCENT, unit: 'мг' }];
  const isConcentration = unit === 'мг' && /^\/(мл|г)/.test(followingText);
  return isConcentration ? [{ value: value / MILLIGRAMS_PER_ML_IN_PERCENT, unit: '%' }] : [];
}

export function getQueryQuantityKey(quantityMatch: RegExpMatchArray): string {
  return formatKey(parseQuantity(quantityMatch));
}

export function listPackQuantityKeys(foldedText: string): string[] {
  const keys: string[] = [];
  let unit = '';
  // Read backwards: in «875+125 мг» the first number takes the unit of the second.
  for (const match of Array.from(foldedText.matchAll(QUANTITY_PATTERN)).reverse()) {
    const { value, unit: ownUnit } = parseQuantity(match);
    const isDenominator = foldedText[match.index - 1] === '/' && ownUnit === 'мл';
    if (isDenominator) continue;
    unit = ownUnit || unit;
    for (const quantity of convertToAllMassUnits({ value, unit })) {
      keys.push(formatKey(quantity), formatKey({ ...quantity, unit: '' }));
    }
    const followingText = foldedText.slice(match.index + match[0].length);
    keys.push(...convertConcentration({ value, unit }, followingText).map(formatKey));
  }
  return keys;
}
