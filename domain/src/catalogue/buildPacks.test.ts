import { buildPacksFromRows } from '@medunitsa/test/support/catalogueRows';
import { expect, test } from 'vitest';

test.each([
  ['таблетка покрытая плёночной оболочкой', 'таблетки, покрытые пленочной оболочкой'],
  ['таблетка шипучая', 'таблетки шипучие'],
  ['Суппозиторий ректальный [для детей]', 'суппозитории ректальные (для детей)'],
  ['мазь глазная', 'мазь глазная'],
])('shows the form «%s» as «%s»', (form, expectedForm) => {
  expect(buildPacksFromRows({ form })[0].form).toBe(expectedForm);
});

test.each([
  ['0.5 г', '500 мг'],
  ['2.5мг', '2,5 мг'],
  ['250+62.5 мг|5 мл', '250 мг + 62,5 мг/5 мл'],
  ['10+40 мг/г', '10 мг/г + 40 мг/г'],
  ['10 тыс.МЕ', '10 000 МЕ'],
  ['3 млн.МЕ/мл', '3 млн МЕ/мл'],
  ['200 мл', ''],
  ['~', ''],
])('shows the strength «%s» as «%s»', (dosage, expectedDosage) => {
  expect(buildPacksFromRows({ dosage })[0].dosage).toBe(expectedDosage);
});

test.each([
  ['таблетки', '500 мг', 20, '10 шт., блистер (2)', '№ 20', 20, 'piece'],
  ['таблетки', '500 мг', null, '10 шт., блистер (2)', '№ 20', 20, 'piece'],
  ['таблетки', '500 мг', null, '', '', null, 'piece'],
  ['сироп', '15 мг/5 мл', 1, '100 мл, флакон', '100 мл', 100, 'ml'],
  ['сироп', '15 мг/5 мл', 1, 'флакон', '№ 1', null, 'ml'],
  ['мазь', '5%', 1, '10 г, туба', '10 г', 10, 'g'],
  ['спрей', '50 мкг/доза', 1, '18 г, 120 доз', '18 г, 120 доз', 120, 'dose'],
  ['раствор для инъекций', '5 мг/мл', 10, '1.5 мл, ампула', '1,5 мл, № 10', 15, 'ml'],
  ['раствор для инъекций', '4 мг/мл', 10, '1 мл, 2 мл, ампула', '1 мл, 2 мл, № 10', null, 'ml'],
  ['раствор для инъекций', '2000 МЕ', 6, '0.5 мл, шприц', '0,5 мл, шприц, № 6', 6, 'piece'],
  ['порошок', '', 20, 'пакетик (20)', '№ 20', 20, 'piece'],
  ['порошок', '3 г', 10, '3.76 г, пакетик (10)', '3,76 г, № 10', 10, 'piece'],
  ['порошок', '100 мг/5 мл', 1, '17 г, флакон', '17 г', null, 'ml'],
  ['порошок', '100 мг/5 мл', 1, '25 г, 100 мл, флакон', '25 г, 100 мл', 100, 'ml'],
])(
  '%s %s × %s «%s» is labelled «%s» and holds %s %s',
  (form, dosage, packSize, packText, packLabel, amount, unit) => {
    const [pack] = buildPacksFromRows({ form, dosage, packSize, packText });
    expect(pack).toMatchObject({ packLabel, amount, unit });
  },
);

test('gives packs of one strength the same dosage text', () => {
  const packs = buildPacksFromRows({ dosage: '1 г' }, { dosage: '1000 мг', packSize: 10 });
  expect(packs.map((pack) => pack.dosage)).toEqual(['1 г', '1 г']);
});

test('shows a concentration per millilitre when vials of several sizes share it', () => {
  const form = 'раствор для инфузий';
  const packs = buildPacksFromRows(
    { form, dosage: '100 мг/4 мл' },
    { form, dosage: '400 мг/16 мл' },
  );
  expect(packs.map((pack) => pack.dosage)).toEqual(['25 мг/мл', '25 мг/мл']);
});

test('uses micrograms throughout a product that has them', () => {
  const packs = buildPacksFromRows({ dosage: '50 мкг' }, { dosage: '0.125 мг' });
  expect(packs.map((pack) => pack.dosage)).toEqual(['50 мкг', '125 мкг']);
});

test('prefers a trade name that is not in capitals', () => {
  const [pack] = buildPacksFromRows(
    { tradeName: 'ЭНАП' },
    { tradeName: 'ЭНАП' },
    { tradeName: 'Энап®' },
  );
  expect(pack.tradeName).toBe('Энап');
});

test('takes the ingredients from the rows that have them', () => {
  const [pack] = buildPacksFromRows({ activeIngredients: '~' }, { activeIngredients: 'декстроза' });
  expect(pack.activeIngredients).toEqual(['Декстроза']);
});

test('marks the prescription status as unknown when no row gives it', () => {
  expect(buildPacksFromRows({})[0].prescriptionKnown).toBe(false);
});

test('requires a prescription when any maker does', () => {
  const [pack] = buildPacksFromRows(
    { prescriptionRequired: false },
    { prescriptionRequired: true },
  );
  expect(pack).toMatchObject({ prescriptionRequired: true, prescriptionKnown: true });
});

test.each([
  ['Морфин', null, true],
  ['морфина гидрохлорид', null, true],
  ['Оксикодон + Налоксон', null, true],
  ['Налоксон', null, false],
  ['Мяты перечной масло+Фенобарбитал+Этилбромизовалерианат', null, false],
  ['Морфин', false, false],
  ['Парацетамол', true, true],
])(
  '%s with the restricted column %s is restricted: %s',
  (activeIngredients, restricted, expected) => {
    expect(buildPacksFromRows({ activeIngredients, restricted })[0].restricted).toBe(expected);
  },
);
