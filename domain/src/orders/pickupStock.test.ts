import { expect, test } from 'vitest';
import { getOnHandAfterPickup, rebaseOnHand } from './pickupStock';

test.each([
  { description: 'no upload', onHand: 5, expectedOnHand: 2 },
  { description: 'an upload of the whole sale', onHand: 2, expectedOnHand: 2 },
  { description: 'an upload of part of the sale', onHand: 4, expectedOnHand: 2 },
  { description: 'an upload of further sales', onHand: 1, expectedOnHand: 1 },
  { description: 'a delivery', onHand: 10, expectedOnHand: 7 },
])('collecting 3 of 5 after $description leaves $expectedOnHand', ({ onHand, expectedOnHand }) => {
  expect(getOnHandAfterPickup({ qty: 3, onHand, baselineOnHand: 5 })).toBe(expectedOnHand);
});

test('on hand never falls below 0', () => {
  expect(getOnHandAfterPickup({ qty: 3, onHand: 1, baselineOnHand: 1 })).toBe(0);
});

test('a pickup lowers the baseline of another ready line', () => {
  expect(rebaseOnHand(5, { qty: 2, onHand: 5, baselineOnHand: 5 })).toBe(3);
});

test('an uploaded sale counts for one pickup only', () => {
  expect(rebaseOnHand(5, { qty: 2, onHand: 3, baselineOnHand: 5 })).toBe(3);
});

test('a baseline recorded after the uploaded sale is unchanged', () => {
  expect(rebaseOnHand(3, { qty: 2, onHand: 3, baselineOnHand: 5 })).toBe(3);
});
