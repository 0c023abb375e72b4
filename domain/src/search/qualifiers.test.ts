import { createTestSearch } from '@medunitsa/test/support/searchFixtures';
import { expect, test } from 'vitest';

const search = createTestSearch([
  { tradeName: 'Амброксол', form: 'сироп', dosage: '30 мг/5 мл', packText: '100 мл', packSize: 1 },
  { tradeName: 'Амброксол', form: 'капсулы', dosage: '75 мг', packSize: 30 },
  { tradeName: 'Амброксол', dosage: '30 мг' },
  { tradeName: 'Парацетамол', form: 'суппозитории ректальные', dosage: '100 мг' },
  { tradeName: 'Парацетамол', dosage: '500 мг', packSize: 10 },
  { tradeName: 'Парацетамол', dosage: '500 мг', isInStock: true },
  { tradeName: 'Виферон', dosage: '150000 МЕ' },
  { tradeName: 'Виферон', dosage: '1000000 МЕ' },
  { tradeName: 'Лидокаин', form: 'раствор для инъекций', dosage: '20 мг/мл' },
  { tradeName: 'Амброксол-Тева', dosage: '30 мг' },
  { tradeName: 'Амброксол-Вертекс', dosage: '60 мг' },
]);

test.each([
  ['no qualifier', 'амброксол', []],
  ['a strength, before concentrations and instead of pack sizes', 'амброксол 30', ['3', '1']],
  ['a strength without spaces', 'амброксол75мг', ['2']],
  ['a concentration', 'амброксол 30 мг/5 мл сироп', ['1']],
  ['a form before the name', 'сироп амброксол', ['1']],
  ['an abbreviated form and a strength', 'амброксол таб 30 мг', ['3']],
  ['a volume', 'амброксол 100 мл', ['1']],
  ['an unknown strength', 'амброксол 45', []],
  ['a colloquial form', 'парацетамол в свечах', ['4']],
  ['grams for milligrams', 'парацетамол 0,5', ['5', '6']],
  ['a decimal in the Latin layout', 'gfhfwtnfvjk 0.1', ['4']],
  ['a pack size', 'парацетамол 500 №10', ['5']],
  ['grouped digits', 'виферон 150 000', ['7']],
  ['digits for «млн»', 'виферон 1000000', ['8']],
  ['a percentage for мг/мл', 'лидокаин 2%', ['9']],
])('lists the preferred packs for %s', (_, query, expectedIds) => {
  expect(search(query)[0].preferredMedicineIds).toEqual(expectedIds);
});

test('sets medicineId to a preferred pack that is in stock', () => {
  expect(search('парацетамол 500')[0].medicineId).toBe('6');
});

test('ranks a product with the typed strength first', () => {
  expect(search('амброксол 60')[0].tradeName).toBe('Амброксол-Вертекс');
});

test('keeps the product while a form is half typed', () => {
  expect(search('амброксол си')[0]).toMatchObject({ tradeName: 'Амброксол', isCorrected: false });
});
