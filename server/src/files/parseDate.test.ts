import { expect, test } from 'vitest';
import { parseDateCandidates } from './parseDate';

test.each([
  '01.06.2039',
  '1.6.39',
  '2039-06-01',
  '20390601',
  '01.06.2039 0:00:00',
  '2039-06-01T00:00:00+07:00',
  '1 июня 2039 г.',
  'Jun 1, 2039',
  '50922',
])('parses %s', (text) => {
  expect(parseDateCandidates(text)).toEqual(['2039-06-01']);
});

test.each(['06.2039', '06/39', '2039-06', 'июн.39'])('takes the last day of %s', (text) => {
  expect(parseDateCandidates(text)).toEqual(['2039-06-30']);
});

test('returns both readings of a date with slashes', () => {
  expect(parseDateCandidates('01/06/2039')).toEqual(['2039-06-01', '2039-01-06']);
});

test.each(['31.02.2039', '13.2039', '2 года', '2039'])('rejects %s', (text) => {
  expect(parseDateCandidates(text)).toEqual([]);
});
