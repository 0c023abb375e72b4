import { buildPack } from '@medunitsa/test/support/domainFixtures';
import { expect, test } from 'vitest';
import { buildListLines } from './listLines';

const pack = buildPack({
  makers: [
    { medicineId: '1', manufacturer: 'Синтез' },
    { medicineId: '2', manufacturer: 'Озон' },
  ],
});

test('sums the items of one pack', () => {
  const items = [
    { medicineId: '2', qty: 2 },
    { medicineId: '1', qty: 3 },
  ];
  expect(buildListLines(items, [pack])).toEqual([{ medicineId: '2', qty: 5, pack }]);
});

test('keeps an item whose pack is not loaded', () => {
  expect(buildListLines([{ medicineId: '9', qty: 1 }], [pack])).toEqual([
    { medicineId: '9', qty: 1, pack: null },
  ]);
});
