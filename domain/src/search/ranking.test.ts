import { createTestSearch } from '@medunitsa/test/support/searchFixtures';
import fc from 'fast-check';
import { expect, test } from 'vitest';

function findTradeNames(query, rows) {
  return createTestSearch(rows)(query).map(({ tradeName }) => tradeName);
}

test('ranks the exact name, prefixes, inner words, ingredients, then corrections', () => {
  const tradeNames = findTradeNames('эналаприла', [
    { tradeName: 'Эналаприл', isInStock: true },
    { tradeName: 'Энап', activeIngredients: 'Эналаприла малеат', isInStock: true },
    { tradeName: 'Таблетки эналаприла', isInStock: true },
    { tradeName: 'Эналаприла малеат', isInStock: true },
    { tradeName: 'Эналаприла' },
  ]);
  expect(tradeNames).toEqual([
    'Эналаприла',
    'Эналаприла малеат',
    'Таблетки эналаприла',
    'Энап',
    'Эналаприл',
  ]);
});

test('ranks the typed word order above a stocked reordering', () => {
  const tradeNames = findTradeNames('кислота борная', [
    { tradeName: 'Борная кислота', isInStock: true },
    { tradeName: 'Кислота борная' },
  ]);
  expect(tradeNames).toEqual(['Кислота борная', 'Борная кислота']);
});

test('ranks a single ingredient above a combination', () => {
  const tradeNames = findTradeNames('ибупрофен', [
    { tradeName: 'Некст', activeIngredients: 'Ибупрофен+Парацетамол' },
    { tradeName: 'Нурофен', activeIngredients: 'Ибупрофен' },
  ]);
  expect(tradeNames).toEqual(['Нурофен', 'Некст']);
});

test('offers no similar name when the typed name exists', () => {
  const tradeNames = findTradeNames('лизорил', [
    { tradeName: 'Лизорил' },
    { tradeName: 'Лизарил' },
  ]);
  expect(tradeNames).toEqual(['Лизорил']);
});

test('returns the 10 best prefix matches by stock, length and alphabet', () => {
  const suffix = fc.string({ unit: fc.constantFrom('б', 'к', 'т'), minLength: 1, maxLength: 5 });
  const row = fc.record({ tradeName: suffix.map((text) => `Ам${text}`), isInStock: fc.boolean() });
  const catalogue = fc.uniqueArray(row, {
    selector: ({ tradeName }) => tradeName,
    maxLength: 40,
    size: 'max',
  });
  const property = fc.property(catalogue, (rows) => {
    const expectedRows = [...rows].sort(
      (left, right) =>
        Number(right.isInStock) - Number(left.isInStock) ||
        left.tradeName.length - right.tradeName.length ||
        left.tradeName.localeCompare(right.tradeName, 'ru'),
    );
    expect(findTradeNames('ам', rows)).toEqual(
      expectedRows.slice(0, 10).map(({ tradeName }) => tradeName),
    );
  });
  fc.assert(property, { seed: 1 });
});
