import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateUnitPrice } from './unitPrice';

test('keeps fractions of a kopeck', () => {
  expect(calculateUnitPrice(4590, { amount: 20 })).toBe(229.5);
});

test.each([null, 0])('an amount of %s has no unit price', (amount) => {
  expect(calculateUnitPrice(4590, { amount })).toBeNull();
});

test('unit prices compare as exact fractions do', () => {
  const packArbitrary = fc.record({
    price: fc.integer({ min: 1, max: 200 }),
    amount: fc.integer({ min: 1, max: 200 }),
  });
  fc.assert(
    fc.property(packArbitrary, packArbitrary, (first, second) => {
      const difference =
        calculateUnitPrice(first.price, first) - calculateUnitPrice(second.price, second);
      expect(Math.sign(difference)).toBe(
        Math.sign(first.price * second.amount - second.price * first.amount),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
