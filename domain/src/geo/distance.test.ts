import { expect, test } from 'vitest';
import { calculateDistanceKm, formatDistanceKm } from './distance';

test('one degree of latitude is 111.2 km', () => {
  expect(calculateDistanceKm({ lat: 55, lon: 83 }, { lat: 56, lon: 83 })).toBeCloseTo(111.2, 1);
});

test('one degree of longitude at 60° north is 55.6 km', () => {
  expect(calculateDistanceKm({ lat: 60, lon: 83 }, { lat: 60, lon: 84 })).toBeCloseTo(55.6, 1);
});

test('formats a distance to 0.1 km with a decimal comma', () => {
  expect(formatDistanceKm(1.26)).toBe('1,3\u00A0км');
});
