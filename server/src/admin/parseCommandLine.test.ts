import { expect, test } from 'vitest';
import { parseCommandLine } from './parseCommandLine';

test('parses operands and options in any order', () => {
  expect(
    parseCommandLine(['import-stock', '--confirm', 'stock.csv', '--pharmacy', 'a1']),
  ).toMatchObject({
    command: { name: 'import-stock' },
    operands: ['stock.csv'],
    options: { confirm: true, pharmacy: 'a1' },
  });
});

test.each([
  ['import', 'Неизвестная команда «import»'],
  ['issue-key', 'Не хватает аргумента'],
  ['close-pharmacy a1 a2', 'Лишний аргумент «a2»'],
  ['import-catalogue catalogue.csv --confirm', 'Неизвестный параметр'],
])('refuses "%s"', (commandLine, expectedText) => {
  expect(() => parseCommandLine(commandLine.split(' '))).toThrow(expectedText);
});
