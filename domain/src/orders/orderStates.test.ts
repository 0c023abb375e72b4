import { expect, test } from 'vitest';
import { ORDER_STATES } from '../contract/orders';
import { isTransitionAllowed } from './orderStates';

test.each([
  ['shopper', ['submitted → cancelled', 'confirmed → cancelled']],
  ['system', ['ready → expired']],
  [
    'pharmacy',
    ['submitted → confirmed', 'submitted → rejected', 'confirmed → ready', 'ready → completed'],
  ],
])('of all pairs of states, the %s is allowed only %j', (actor, expectedTransitions) => {
  const allowedTransitions = ORDER_STATES.flatMap((from) =>
    ORDER_STATES.filter((to) => isTransitionAllowed(from, to, actor)).map(
      (to) => `${from} → ${to}`,
    ),
  );
  expect(allowedTransitions).toEqual(expectedTransitions);
});
