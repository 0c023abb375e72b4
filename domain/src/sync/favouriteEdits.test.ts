import { expect, test } from 'vitest';
import { MAX_FAVOURITE_COUNT } from '../contract/limits';
import { isPackStarred, starPack, unstarPack } from './favouriteEdits';
import { EMPTY_SYNC_DOCUMENT, getLiveRecords } from './syncRecords';

const NOW = new Date('2026-01-01T12:00:00.000Z');

function starMedicines(medicineIds) {
  return medicineIds.reduce((document, id) => starPack(document, [id], NOW), EMPTY_SYNC_DOCUMENT);
}

const FULL_DOCUMENT = starMedicines(
  Array.from({ length: MAX_FAVOURITE_COUNT }, (_, index) => String(index)),
);

test("a pack is starred through any maker's id", () => {
  expect(isPackStarred(starMedicines(['2']), ['1', '2'])).toBe(true);
});

test('starring a starred pack adds no record', () => {
  expect(starPack(starMedicines(['2']), ['1', '2'], NOW).favourites).toHaveLength(1);
});

test("un-starring removes every maker's record of that pack only", () => {
  const document = unstarPack(starMedicines(['1', '2', '3']), ['1', '2'], NOW);
  expect(getLiveRecords(document.favourites)).toMatchObject([{ medicineId: '3' }]);
});

test('each edit is stamped later than the version it changed, even by a slow clock', () => {
  const slowClockTime = new Date('2020-01-01T00:00:00.000Z');
  const unstarred = unstarPack(starMedicines(['1']), ['1'], slowClockTime);
  const starredAgain = starPack(unstarred, ['1'], slowClockTime);
  expect(unstarred.favourites[0].updatedAt).toBe('2026-01-01T12:00:00.001Z');
  expect(starredAgain.favourites[0].updatedAt).toBe('2026-01-01T12:00:00.002Z');
});

test('a star beyond the limit is refused', () => {
  expect(() => starPack(FULL_DOCUMENT, ['new'], NOW)).toThrow('too-many-favourites');
});

test('tombstones do not count towards the limit', () => {
  const document = starPack(unstarPack(FULL_DOCUMENT, ['0'], NOW), ['new'], NOW);
  expect(isPackStarred(document, ['new'])).toBe(true);
});
