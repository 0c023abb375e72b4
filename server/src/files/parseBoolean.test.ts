import { expect, test } from 'vitest';
import { parseBoolean } from './parseBoolean';

test.each([
  ['Да', true],
  ['ИСТИНА', true],
  ['1', true],
  ['нет', false],
  ['FALSE', false],
  ['', null],
  ['иногда', null],
])('parses "%s" as %s', (text, expected) => {
  expect(parseBoolean(text)).toBe(expected);
});
