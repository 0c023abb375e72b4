import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findDecimalSeparator, parseNumber } from './parseNumber';

test.each([
  ['45,90', 45.9],
  ['1 234,500', 1234.5],
  ['1,234,567', 1234567],
  ['0,500', 0.5],
  ['−2', -2],
])('parses %s', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', '-', '1,234', '1.234', '12 34', '1,2,3', '3/10', '19.май', '1e3', '0x10'])(
  'rejects "%s"',
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);

test('resolves an ambiguous number by the known separator', () => {
  expect(parseNumber('4,500', ',')).toBe(4.5);
});

test('does not take the other separator for thousands', () => {
  expect(parseNumber('19,990', '.')).toBeNull();
});

test.each([
  ['an unambiguous cell', [['4,500'], ['45,90']], ','],
  ['padding of every cell', [['4,000'], ['45,900']], ','],
  ['padding of a long column', [['7'], Array(20).fill('45.900')], '.'],
  ['conflicting cells', [['4,5'], ['45.90']], undefined],
  [
    'a few cells that can be thousands',
    [
      ['1', '2'],
      ['1,250', '2,500'],
    ],
    undefined,
  ],
])('infers the separator, or none, from %s', (_, columns, expected) => {
  expect(findDecimalSeparator(columns)).toBe(expected);
});

test('parses any price in any common format', () => {
  const locales = fc.constantFrom('ru', 'en', 'de', 'fr', 'de-CH');
  fc.assert(
    fc.property(fc.nat(1e9), locales, fc.boolean(), (kopecks, locale, useGrouping) => {
      const text = (kopecks / 100).toLocaleString(locale, {
        minimumFractionDigits: 2,
        useGrouping,
      });
      expect(parseNumber(text)).toBe(kopecks / 100);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
