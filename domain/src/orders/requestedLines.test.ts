import { expect, test } from 'vitest';
import { findChangedLines } from './requestedLines';

const offers = ['1', '2', '3'].map((medicineId) => ({ medicineId, price: 500, quantity: 2 }));

test('reports every changed line at once', () => {
  const lines = [
    { medicineId: '1', qty: 3, price: 500 },
    { medicineId: '2', qty: 2, price: 500 },
    { medicineId: '3', qty: 1, price: 499 },
    { medicineId: '4', qty: 1, price: 500 },
  ];
  expect(findChangedLines(lines, offers)).toEqual([
    { medicineId: '1', available: 2, price: 500 },
    { medicineId: '3', available: 2, price: 500 },
    { medicineId: '4', available: 0, price: null },
  ]);
});

test('checks the summed quantity of one medicine', () => {
  const line = { medicineId: '1', qty: 2, price: 500 };
  expect(findChangedLines([line, line], offers)).toEqual([
    { medicineId: '1', available: 2, price: 500 },
  ]);
});

test('checks the lowest price among the lines of one medicine', () => {
  const lines = [400, 500].map((price) => ({ medicineId: '1', qty: 1, price }));
  expect(findChangedLines(lines, offers)).toHaveLength(1);
});
