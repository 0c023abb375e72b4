import { buildOffer, buildPack, buildPharmacy } from '@medunitsa/test/support/domainFixtures';
import { describe, expect, test } from 'vitest';
import { addCallRecord } from './callHistory';
import { findNextToCall, findOpenAlternative, getDirectDialPhone } from './callTargets';

const NIGHT = new Date('2027-01-07T02:00+07:00');

function buildPhone(lastDigit, extension = null) {
  return { number: `+7383200000${lastDigit}`, extension, kind: 'branch', label: null };
}

/** Open at `NIGHT` unless `is24h` is false. `stock` maps a pack id to its quantity; 2 are needed. */
function buildCandidate(
  id,
  { phones = [buildPhone(id)], is24h = true, distanceKm = id, stock = { 1: 5 } } = {},
) {
  const selections = Object.entries(stock).map(([medicineId, quantity]) => ({
    pack: buildPack({ medicineId }),
    offer: buildOffer({ medicineId, quantity }),
    qty: 2,
  }));
  return { pharmacy: buildPharmacy({ id: String(id), phones, is24h }), distanceKm, selections };
}

describe('getDirectDialPhone', () => {
  test('returns the only number of an open pharmacy', () => {
    expect(getDirectDialPhone(buildCandidate(1).pharmacy, NIGHT)).toEqual(buildPhone(1));
  });

  test.each([
    ['a closed pharmacy', { is24h: false }],
    ['several numbers', { phones: [buildPhone(1), buildPhone(2)] }],
  ])('returns null for %s', (_, fields) => {
    expect(getDirectDialPhone(buildCandidate(1, fields).pharmacy, NIGHT)).toBeNull();
  });
});

describe('findNextToCall', () => {
  /** Calls the main number of each candidate in `calledIndexes`; the last one is current. */
  function findNextId(candidates, calledIndexes) {
    const pharmacies = calledIndexes.map((index) => candidates[index].pharmacy);
    const calls = pharmacies.flatMap((pharmacy) =>
      addCallRecord([], pharmacy, pharmacy.phones[0], NIGHT),
    );
    return findNextToCall(candidates, pharmacies.at(-1).id, calls, NIGHT)?.pharmacy.id;
  }
  const threeCandidates = [buildCandidate(1), buildCandidate(2), buildCandidate(3)];

  test('continues down the list', () => {
    expect(findNextId(threeCandidates, [1])).toBe('3');
  });

  test('wraps around to the first pharmacy not yet called', () => {
    expect(findNextId(threeCandidates, [0, 2])).toBe('2');
  });

  test('finds nothing when all were called', () => {
    expect(findNextId(threeCandidates, [0, 1, 2])).toBeUndefined();
  });

  test('never returns the current pharmacy, even after a failed call', () => {
    expect(findNextToCall([buildCandidate(1)], '1', [], NIGHT)).toBeNull();
  });

  test.each([
    ['a closed pharmacy', { is24h: false }],
    ['a branch with the dialled number', { phones: [buildPhone(1)] }],
  ])('skips %s', (_, fields) => {
    expect(findNextId([buildCandidate(1), buildCandidate(2, fields), buildCandidate(3)], [0])).toBe(
      '3',
    );
  });

  test('skips a branch that shares all its numbers with a called one', () => {
    const phones = [buildPhone(8), buildPhone(9)];
    const candidates = [
      buildCandidate(1, { phones }),
      buildCandidate(2, { phones }),
      buildCandidate(3),
    ];
    expect(findNextId(candidates, [0])).toBe('3');
  });

  test.each([
    ['a number of its own', [buildPhone(2), buildPhone(1)]],
    ['its own extension', [buildPhone(1, '12')]],
  ])('keeps a branch with %s', (_, phones) => {
    expect(findNextId([buildCandidate(1), buildCandidate(2, { phones })], [0])).toBe('2');
  });
});

describe('findOpenAlternative', () => {
  test('returns the nearest open pharmacy', () => {
    const candidates = [
      buildCandidate(1, { is24h: false }),
      buildCandidate(2, { is24h: false }),
      buildCandidate(3, { distanceKm: 9 }),
      buildCandidate(4),
    ];
    expect(findOpenAlternative(candidates, candidates[0], NIGHT)).toBe(candidates[3]);
  });

  test.each([
    ['lacks a pack', { 1: 5 }],
    ['has too few of a pack', { 1: 5, 2: 1 }],
  ])('ignores a pharmacy that %s', (_, stock) => {
    const current = buildCandidate(1, { is24h: false, stock: { 1: 5, 2: 5 } });
    expect(findOpenAlternative([current, buildCandidate(2, { stock })], current, NIGHT)).toBeNull();
  });
});
