import { expect, test } from 'vitest';
import { buildTelUrl, formatPhone } from './phoneFormats';

test.each([
  ['+73832239865', null, '+7 (383) 223-98-65'],
  ['+79131234567', null, '+7 (913) 123-45-67'],
  ['+78007004455', null, '8 800 700-44-55'],
  ['+78043334455', null, '8 804 333-44-55'],
  ['+78127004455', null, '+7 (812) 700-44-55'],
  ['+73832239865', '12', '+7 (383) 223-98-65 доб. 12'],
  ['+375171234567', null, '+375171234567'],
])('formats %s with extension %s as %s', (number, extension, expectedText) => {
  expect(formatPhone({ number, extension })).toBe(expectedText);
});

test.each([
  ['+73832239865', null, 'tel:+73832239865'],
  ['+78007004455', null, 'tel:88007004455'],
  ['+73833120106', '5659', 'tel:+73833120106,5659'],
  ['+78007004455', '12', 'tel:88007004455,12'],
])('dials %s with extension %s as %s', (number, extension, expectedUrl) => {
  expect(buildTelUrl({ number, extension })).toBe(expectedUrl);
});
