import { buildOrderRequest } from '@medunitsa/test/support/orderDomainFixtures';
import { expect, test } from 'vitest';
import { assertSameRequest } from './assertSameRequest';

const firstLine = { medicineId: '1', qty: 1, price: 100 };
const secondLine = { medicineId: '2', qty: 2, price: 200 };
const original = buildOrderRequest({ items: [firstLine, secondLine] });

test.each([
  ['reordered lines', { items: [secondLine, firstLine] }],
  ['an empty comment in place of none', { comment: '' }],
])('accepts a repeat with %s', (_description, change) => {
  expect(() => assertSameRequest(original, { ...original, ...change })).not.toThrow();
});

test.each([
  ['pharmacy', { pharmacyId: 'pharmacy-2' }],
  ['quantity', { items: [firstLine, { ...secondLine, qty: 3 }] }],
  ['price', { items: [firstLine, { ...secondLine, price: 201 }] }],
  ['set of lines', { items: [firstLine] }],
  ['name', { customerName: 'Борис' }],
  ['phone', { customerPhone: '+79130000002' }],
  ['comment', { comment: 'После шести' }],
])('refuses a repeat with another %s', (_description, change) => {
  expect(() => assertSameRequest(original, { ...original, ...change })).toThrow(
    'order-id-conflict',
  );
});
