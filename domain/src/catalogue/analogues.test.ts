import { buildPacksFromRows } from '@medunitsa/test/support/catalogueRows';
import { describe, expect, test } from 'vitest';
import { findAnaloguePacks, rankAnalogues } from './analogues';
import { chooseCheaperEquivalent, findEquivalentPacks } from './equivalents';
import { createPackIndex } from './packIndex';

/** The first of `rows` is the source. Each row may have a `price`. */
function selectPricedPacks(rows, findPacks) {
  const packIndex = createPackIndex(buildPacksFromRows(...rows));
  const source = packIndex.getPack('1');
  const packs = findPacks(packIndex, source).map((pack) => ({
    ...pack,
    lowestPrice: rows[pack.medicineId - 1].price ?? null,
  }));
  return { source, packs };
}

function getAnalogueIds(...rows) {
  const { source, packs } = selectPricedPacks(rows, findAnaloguePacks);
  return rankAnalogues(source, packs).map((pack) => pack.medicineId);
}

function getCheaperEquivalentId(...rows) {
  const { source, packs } = selectPricedPacks(rows, findEquivalentPacks);
  return chooseCheaperEquivalent(source, packs)?.medicineId ?? null;
}

describe('analogues', () => {
  test.each([
    ['Амоксициллин+[Клавулановая кислота]', 'клавулановая  кислота + Амоксициллин', ['2']],
    ['Железа [III] гидроксид', 'Железа (III) гидроксид', ['2']],
    ['Парацетамол', 'Парацетамол+Кофеин', []],
    ['Декстран [ср.мол.масса 30000-40000]', 'Декстран [ср.мол.масса 50000-70000]', []],
    ['Вакцина для профилактики гриппа', 'Вакцина для профилактики гриппа', []],
    ['', '', []],
  ])('of «%s» among «%s» are %j', (sourceIngredients, activeIngredients, expectedIds) => {
    const analogueIds = getAnalogueIds(
      { activeIngredients: sourceIngredients },
      { tradeName: 'Бета', activeIngredients },
    );
    expect(analogueIds).toEqual(expectedIds);
  });

  test("exclude other packs of the source's product", () => {
    expect(getAnalogueIds({}, { packSize: 10 })).toEqual([]);
  });

  test('list the same form and strength first, then by price', () => {
    const analogueIds = getAnalogueIds(
      {},
      { tradeName: 'Бета', dosage: '200 мг', price: 100 },
      { tradeName: 'Гамма', price: 900 },
      { tradeName: 'Дельта', price: 500 },
    );
    expect(analogueIds).toEqual(['4', '3', '2']);
  });

  test("show a product by its pack of the source's strength", () => {
    const analogueIds = getAnalogueIds(
      {},
      { tradeName: 'Бета', dosage: '200 мг', price: 100 },
      { tradeName: 'Бета', price: 900 },
    );
    expect(analogueIds).toEqual(['3']);
  });

  test('show a product by an available pack', () => {
    const analogueIds = getAnalogueIds(
      {},
      { tradeName: 'Бета', dosage: '200 мг', price: 100 },
      { tradeName: 'Бета' },
    );
    expect(analogueIds).toEqual(['2']);
  });
});

describe('the cheaper equivalent', () => {
  test('can be a dearer pack with a lower unit price', () => {
    expect(getCheaperEquivalentId({ price: 2000 }, { packSize: 50, price: 4000 })).toBe('2');
  });

  test('can be another product with the strength in other units', () => {
    const candidate = { tradeName: 'Бета', dosage: '1000 мг', price: 1000 };
    expect(getCheaperEquivalentId({ dosage: '1 г', price: 2000 }, candidate)).toBe('2');
  });

  test.each([
    ['another strength', {}, { dosage: '200 мг' }],
    ['another form', {}, { form: 'капсулы' }],
    ['an unknown strength', { dosage: '' }, {}],
    ['one strength for two ingredients', { activeIngredients: 'Альфа+Омега' }, {}],
    [
      'swapped strengths',
      { activeIngredients: 'Альфа+Омега', dosage: '5+10 мг' },
      { activeIngredients: 'Омега+Альфа' },
    ],
    ['an equal unit price', {}, { packSize: 10 }],
    ['an unavailable source', { price: null }, {}],
  ])('is absent for %s', (_description, sourceFields, candidateFields) => {
    const source = { price: 2000, ...sourceFields };
    const candidate = { ...source, tradeName: 'Бета', price: 1000, ...candidateFields };
    expect(getCheaperEquivalentId(source, candidate)).toBeNull();
  });
});
