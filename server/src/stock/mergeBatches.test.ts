import { expect, test } from 'vitest';
import { parseDateCandidates } from '../files/parseDate';
import { mergeBatches } from './mergeBatches';

const BARCODE = '4601234567890';
const AMBIGUOUS_BARCODE = '4609999999999';
const barcodeIndex = new Map([
  [BARCODE, 1],
  [AMBIGUOUS_BARCODE, null],
]);

const parseExpiry = (text) => ({ text, dates: parseDateCandidates(text) });

function mergeRows(...batches) {
  const rows = batches.map((fields, index) => ({
    lineNumber: index + 1,
    barcode: BARCODE,
    quantity: 2,
    price: 4000,
    ...fields,
  }));
  const stock = mergeBatches(rows, { barcodeIndex, mode: 'snapshot', today: '2027-03-08' });
  return { offers: [...stock.offersByMedicineId.values()], skippedRows: stock.skippedRows };
}

test('rounds each batch down before summing', () => {
  expect(mergeRows({ quantity: 4.5 }, { quantity: 3.5 }).offers).toMatchObject([{ onHand: 7 }]);
});

test('takes the highest price', () => {
  expect(mergeRows({ price: 4590 }, { price: 4400 }).offers).toMatchObject([{ price: 4590 }]);
});

test('matches a barcode with a leading zero', () => {
  expect(mergeRows({}, { barcode: `0${BARCODE}` }).offers).toMatchObject([{ onHand: 4 }]);
});

test.each([
  { quantity: 0.5 },
  { quantity: -1 },
  { quantity: 0, price: 0 },
  { expiry: parseExpiry('07.03.2027') },
])('a batch with %j affects neither the total nor the price', (fields) => {
  expect(mergeRows({}, { price: 9900, ...fields }).offers).toMatchObject([
    { onHand: 2, price: 4000 },
  ]);
});

test.each(['08.03.2027', '03.2027', '04/05/2027'])('counts a batch that expires on %s', (text) => {
  expect(mergeRows({ expiry: parseExpiry(text) }).offers).toMatchObject([{ onHand: 2 }]);
});

test('withholds a medicine that has an invalid batch', () => {
  expect(mergeRows({}, { price: 0 }).offers).toEqual([]);
});

test('reports a withheld batch with the line of the invalid one', () => {
  expect(mergeRows({}, { price: 0 }).skippedRows).toContainEqual({
    lineNumber: 1,
    reason: expect.stringContaining('в строке 2'),
  });
});

test.each([
  [{ barcode: '' }, 'Не указан штрихкод'],
  [{ barcode: '4,60282E+12' }, 'Excel округлил'],
  [{ barcode: '2000000000022' }, 'не найден в каталоге'],
  [{ barcode: AMBIGUOUS_BARCODE }, 'к разным лекарствам'],
  [{ quantity: 0.3 }, 'меньше целой упаковки'],
  [{ quantity: -2 }, 'Отрицательный'],
  [{ quantity: 4601234567890 }, 'Остаток больше'],
  [{ price: 0 }, 'больше нуля'],
  [{ price: 2e9 }, 'Цена больше'],
  [{ expiry: parseExpiry('02.2027') }, 'истёк'],
  [{ expiry: parseExpiry('01/06/2027') }, 'ДД.ММ.ГГГГ'],
  [{ expiry: parseExpiry('скоро') }, 'ДД.ММ.ГГГГ'],
])('reports a row with %j', (fields, expectedText) => {
  expect(mergeRows(fields).skippedRows).toEqual([
    { lineNumber: 1, reason: expect.stringContaining(expectedText) },
  ]);
});
