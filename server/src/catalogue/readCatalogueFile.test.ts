import { buildPacksFromRows } from '@medunitsa/test/support/catalogueRows';
import { expect, test } from 'vitest';
import { readCatalogueFile } from './readCatalogueFile';

const HEADER = 'Наименование;Действующее вещество;Форма выпуска;Кол-во в упаковке;Штрих-код;Рецепт';

function readLines(...lines) {
  return readCatalogueFile({ bytes: Buffer.from(lines.join('\n')), encoding: 'utf-8' });
}

test.each([
  [
    "the API's field names",
    'tradeName,activeIngredients,form,dosage,packSize,packText,manufacturer,barcode',
    'Лазолван,Амброксол,раствор,"7,5 мг/мл",1,100 мл,Санофи,4600000000011',
  ],
  [
    'Russian names',
    'Название;МНН;Лекарственная форма;Дозировка;Количество в упаковке;Упаковка;Производитель;Штрихкод',
    'Лазолван;Амброксол;раствор;7,5 мг/мл;№1;100 мл;Санофи;4600000000011',
  ],
  [
    'the layout of the price-monitoring data',
    'TradeNmR;InnR;PackNx;DosageR;PackQn;Pack;DrugFmNmRS;EAN;MnfNm',
    'Лазолван;Амброксол;77;7.5 мг/мл;1;100 мл, флакон;раствор;4600000000011;Санофи',
  ],
  [
    'the layout of the state price register',
    'Реестр цен\nМНН;Торговое наименование лекарственного препарата;Лекарственная форма, дозировка, упаковка (полная);Владелец РУ/производитель/упаковщик/Выпускающий контроль;Количество в потреб. упаковке;Штрих-код (EAN13)',
    'Амброксол;Лазолван®;раствор, 7.5 мг/мл, 100 мл - флаконы (1) - пачки картонные;Санофи;1;4600000000011',
  ],
])('reads a file with %s', async (_description, header, line) => {
  const { rows } = await readLines(header, line);
  expect(buildPacksFromRows(...rows)).toMatchObject([
    {
      tradeName: 'Лазолван',
      activeIngredients: ['Амброксол'],
      form: 'раствор',
      dosage: '7,5 мг/мл',
      packLabel: '100 мл',
      makers: [{ manufacturer: 'Санофи' }],
    },
  ]);
});

test.each([
  ['да', true],
  ['По рецепту', true],
  ['FALSE', false],
  ['без рецепта', false],
  ['', null],
])('reads the prescription status «%s» as %s', async (cell, expectedStatus) => {
  const { rows } = await readLines(HEADER, `Энап;Эналаприл;таблетки;20;4600000000011;${cell}`);
  expect(rows[0].prescriptionRequired).toBe(expectedStatus);
});

test('keeps a row without ingredients, pack size or barcode', async () => {
  const { rows } = await readLines(HEADER, 'Энап;~;таблетки;;~;');
  expect(rows).toMatchObject([{ activeIngredients: '', packSize: null, barcode: null }]);
});

test.each([
  [';Эналаприл;таблетки;20;4600000000011;да', 'торговое наименование'],
  ['Энап;Эналаприл;;20;4600000000011;да', 'лекарственная форма'],
  ['Энап;Эналаприл;таблетки;2,5;4600000000011;да', '«2,5»'],
  ['Энап;Эналаприл;таблетки;20;4,6E+12;да', 'Excel'],
  ['Энап;Эналаприл;таблетки;20;4600000000011;иногда', '«иногда»'],
])('skips «%s» with a reason that mentions %s', async (line, expectedText) => {
  expect(await readLines(HEADER, line)).toEqual({
    rows: [],
    skippedRows: [{ lineNumber: 2, reason: expect.stringContaining(expectedText) }],
  });
});

test('refuses a file without a barcode column', async () => {
  await expect(readLines('Название;МНН;Форма', 'Энап;Эналаприл;таблетки')).rejects.toMatchObject({
    problem: { detail: expect.stringContaining('Штрихкод') },
  });
});
