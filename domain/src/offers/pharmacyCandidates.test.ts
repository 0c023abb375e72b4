import { buildPharmacy, buildWeeklyHours } from '@medunitsa/test/support/domainFixtures';
import { expect, test } from 'vitest';
import { findFirstToOpen, findNearestOpen } from './pharmacyCandidates';

const NIGHT = new Date('2027-01-11T02:00+07:00');

function buildCandidate(distanceKm, open) {
  const hours = buildWeeklyHours(open && { open, close: '21:00' });
  return { pharmacy: buildPharmacy({ id: `${distanceKm}-km`, hours }), distanceKm };
}

test('finds the pharmacy that opens first', () => {
  const candidates = [
    buildCandidate(1, '09:00'),
    buildCandidate(5, '07:30'),
    buildCandidate(9, '08:00'),
  ];
  expect(findFirstToOpen(candidates, NIGHT)).toEqual({
    candidate: candidates[1],
    opensAt: new Date('2027-01-11T07:30+07:00'),
  });
});

test('of pharmacies that open together, the nearest is first', () => {
  const candidates = [
    buildCandidate(5, '08:00'),
    buildCandidate(1, '08:00'),
    buildCandidate(9, '08:00'),
  ];
  expect(findFirstToOpen(candidates, NIGHT).candidate).toBe(candidates[1]);
});

test('a pharmacy with no working day is never first to open', () => {
  expect(findFirstToOpen([buildCandidate(1, null)], NIGHT)).toBeNull();
});

test('the nearest open pharmacy skips a nearer closed one', () => {
  const candidates = [
    buildCandidate(9, '00:00'),
    buildCandidate(1, '08:00'),
    buildCandidate(5, '00:00'),
  ];
  expect(findNearestOpen(candidates, NIGHT)).toBe(candidates[2]);
});
