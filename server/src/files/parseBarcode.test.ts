import { expect, test } from 'vitest';
import { parseBarcode } from './parseBarcode';

test.each([
  '4601234567890',
  '04601234567890',
  "'4601234567890",
  '="4601234567890"',
  '4 601234 567890',
  '4,601,234,567,890',
  '4601234567890,00',
])('parses %s', (text) => {
  expect(parseBarcode(text)).toBe('4601234567890');
});

test.each(['', '0000000000000', '4,60282E+12', '123', '4601234567890 4601234567891'])(
  'rejects "%s"',
  (text) => {
    expect(parseBarcode(text)).toBeNull();
  },
);
