import { expect, test } from 'vitest';
import { moneySchema } from '../contract/primitives';
import { formatRoubles } from './formatRoubles';
import { sumLineTotals } from './kopecks';

test('19.99 × 3 is 59.97 on the wire', () => {
  const total = sumLineTotals([{ price: moneySchema.parse(19.99), qty: 3 }]);
  expect(moneySchema.encode(total)).toBe(59.97);
});

test('rejects a fraction of a kopeck', () => {
  expect(moneySchema.safeParse(19.999).success).toBe(false);
});

test.each([
  [9000, '90 ₽'],
  [5997, '59,97 ₽'],
  [5, '0,05 ₽'],
  [123450, '1 234,50 ₽'],
  [100000000, '1 000 000 ₽'],
  [229.5, '2,30 ₽'],
])('formats %d kopecks as %s', (kopecks, expected) => {
  expect(formatRoubles(kopecks)).toBe(expected.replaceAll(' ', '\u00A0'));
});
