import { randomUUID } from 'node:crypto';
import {
  buildCart,
  buildGroup,
  buildLockedGroup,
  describeCart,
} from '@medunitsa/test/support/cartFixtures';
import { addMinutes } from 'date-fns/addMinutes';
import { expect, test } from 'vitest';
import { cartSchema } from './cart';
import { removePlacedGroup, startCheckout, unlockFailedGroup } from './checkout';

const OPTIONS = {
  contact: { customerName: 'Анна', customerPhone: '+79130000001' },
  generateId: randomUUID,
  now: new Date('2027-01-07T07:30:00Z'),
};

test('requests the accepted price, not the current one', () => {
  const cart = buildCart(buildGroup('a', [{ qty: 2, currentPrice: 12_000 }]));

  expect(startCheckout(cart, OPTIONS).requests[0].items).toEqual([
    { medicineId: '1', qty: 2, price: 10_000 },
  ]);
});

test('makes no request for a locked group', () => {
  const { requests } = startCheckout(buildCart(buildLockedGroup('a'), buildGroup('b')), OPTIONS);

  expect(requests.map((request) => request.pharmacyId)).toEqual(['b']);
});

test('a pending request survives serialisation', () => {
  const { cart } = startCheckout(buildCart(buildGroup('a', [{ price: 1999 }])), OPTIONS);

  expect(cartSchema.parse(JSON.parse(JSON.stringify(cartSchema.encode(cart))))).toEqual(cart);
});

test.each([
  { elapsedMinutes: 59, isSameCheckout: true },
  { elapsedMinutes: 60, isSameCheckout: false },
])(
  'after $elapsedMinutes minutes, joins the checkout: $isSameCheckout',
  ({ elapsedMinutes, isSameCheckout }) => {
    const checkout = { id: randomUUID(), startedAt: OPTIONS.now.toISOString() };
    const now = addMinutes(OPTIONS.now, elapsedMinutes);

    const { requests } = startCheckout(
      { groups: [buildGroup('a')], checkout },
      { ...OPTIONS, now },
    );

    expect(requests[0].checkoutId === checkout.id).toBe(isSameCheckout);
  },
);

test('a placed order removes only its own group', () => {
  const { cart, requests } = startCheckout(buildCart(buildGroup('a'), buildGroup('b')), OPTIONS);

  expect(describeCart(removePlacedGroup(cart, requests[0].id))).toEqual(['b: 1 × 1']);
});

test('a refusal unlocks the group and records the changed offer on its line', () => {
  const { cart, requests } = startCheckout(buildCart(buildGroup('a', [{ qty: 2 }])), OPTIONS);
  const changedLines = [{ medicineId: '1', available: 1, price: 12_000 }];

  expect(unlockFailedGroup(cart, requests[0].id, { changedLines }).groups[0]).toMatchObject({
    pendingRequest: null,
    lines: [{ qty: 2, available: 1, price: 10_000, currentPrice: 12_000 }],
  });
});
