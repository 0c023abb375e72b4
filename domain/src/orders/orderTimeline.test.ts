import { expect, test } from 'vitest';
import { buildTimeline } from './orderTimeline';

test.each([
  [
    ['submitted', 'confirmed'],
    ['done', 'current', 'upcoming', 'upcoming'],
  ],
  [
    ['submitted', 'confirmed', 'ready', 'completed'],
    ['done', 'done', 'done', 'done'],
  ],
  [
    ['submitted', 'confirmed', 'ready', 'expired'],
    ['done', 'done', 'done', 'failed'],
  ],
  [
    ['submitted', 'rejected'],
    ['done', 'failed'],
  ],
])('the history %j has the steps %j', (states, expectedProgress) => {
  const history = states.map((status) => ({ status, changedAt: '2027-01-07T07:30:00Z' }));

  const steps = buildTimeline({ status: states.at(-1), history });

  expect(steps.map((step) => step.progress)).toEqual(expectedProgress);
});
