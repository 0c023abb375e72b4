import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePhones } from './parsePhones';

const parseNumbers = (text) => parsePhones(text).phones.map((phone) => phone.number);

test.each([
  '8 (383) 200-11-22',
  '73832001122',
  '(383) 2001122',
  '+7‒383‒200‒11‒22',
  'тел.: 8 383 200 11 22',
])('parses %s', (text) => {
  expect(parsePhones(text)).toEqual({
    phones: [{ number: '+73832001122', extension: null, kind: 'branch', label: null }],
    errors: [],
  });
});

test.each([';', ', ', ' ', ' / ', '\n', ' или '])(
  'splits two numbers joined by %j',
  (separator) => {
    expect(parseNumbers(`+7 383 2001122${separator}8 913 2003344`)).toEqual([
      '+73832001122',
      '+79132003344',
    ]);
  },
);

test.each([' доб. 5659', ', доб.5659', ' (доб. 5659)', '-5659', ' вн. 5659', ';ext=5659'])(
  'separates the extension "%s"',
  (suffix) => {
    expect(parsePhones(`+7 383 2001122${suffix}`).phones).toMatchObject([
      { number: '+73832001122', extension: '5659', label: null },
    ]);
  },
);

test('keeps a note in brackets as the label', () => {
  const { phones } = parsePhones('8 383 2001122 (рецептурный отдел, 2 этаж)');
  expect(phones[0].label).toBe('рецептурный отдел, 2 этаж');
});

test('orders the branch before a call centre and a free line', () => {
  const { phones } = parsePhones('8 800 2001122, 8 383 2003344 (справочная), 8 383 2005566');
  expect(phones.map((phone) => phone.kind)).toEqual(['branch', 'call-centre', 'toll-free']);
});

test.each([
  ['8 809 200-11-22', 'платный'],
  ['200-11-22', 'нет кода города'],
  ['8 000 200-11-22', 'не существует'],
  ['факс: 8 383 200-11-22', 'факс'],
  ['8,3832E+10', 'Excel'],
  ['8 3452 12345', 'Не удалось'],
  ['347-32-07 223-13-17', 'Не удалось'],
])('reports %s', (text, expectedText) => {
  expect(parsePhones(text)).toEqual({
    phones: [],
    errors: [expect.stringContaining(expectedText)],
  });
});

const prefixes = fc.constantFrom('+7', '8', '7');
const separators = fc.constantFrom('', ' ', '-', '‒', '—', '\u00A0');
const subscriberNumbers = fc.integer({ min: 2_000_000, max: 9_999_999 }).map(String);

test('parses a number with any prefix and separator', () => {
  fc.assert(
    fc.property(prefixes, separators, subscriberNumbers, (prefix, separator, digits) => {
      const groups = [prefix, '383', digits.slice(0, 3), digits.slice(3, 5), digits.slice(5)];
      expect(parseNumbers(groups.join(separator))).toEqual([`+7383${digits}`]);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('never accepts a number with a digit missing', () => {
  fc.assert(
    fc.property(prefixes, separators, subscriberNumbers, (prefix, separator, digits) => {
      expect(parseNumbers([prefix, '345', digits.slice(1)].join(separator))).toEqual([]);
    }),
    { seed: 5, numRuns: 500 },
  );
});
