import { buildProductPack } from '@medunitsa/test/support/domainFixtures';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildPackSections } from './packSections';

const smallPack = buildProductPack({ medicineId: '1', amount: 10, lowestPrice: 2000 });
const largePack = buildProductPack({ medicineId: '2', amount: 50, lowestPrice: 5000 });
const weakerPack = buildProductPack({
  medicineId: '3',
  dosage: '200 мг',
  amount: 20,
  lowestPrice: 3000,
});
const syrup = buildProductPack({
  medicineId: '4',
  form: 'сироп',
  unit: 'ml',
  amount: 100,
  lowestPrice: 2500,
});
const unavailablePack = buildProductPack({ medicineId: '5', dosage: '325 мг', lowestPrice: null });
const packs = [unavailablePack, syrup, largePack, weakerPack, smallPack];

test('groups packs by form and sorts them by pack price', () => {
  expect(buildPackSections(packs, 'pack-price').formGroups).toEqual([
    { form: 'таблетки', packs: [smallPack, weakerPack, largePack] },
    { form: 'сироп', packs: [syrup] },
  ]);
});

test('the unit price sort keeps strengths apart', () => {
  expect(buildPackSections(packs, 'unit-price').formGroups[0].packs).toEqual([
    largePack,
    smallPack,
    weakerPack,
  ]);
});

test('the unit price sort puts a pack of unknown amount last in its strength', () => {
  const unknownAmountPack = buildProductPack({ medicineId: '6', amount: null, lowestPrice: 100 });
  const { formGroups } = buildPackSections([unknownAmountPack, smallPack], 'unit-price');
  expect(formGroups[0].packs).toEqual([smallPack, unknownAmountPack]);
});

test('packs that no pharmacy has are in the last section', () => {
  expect(buildPackSections(packs, 'pack-price').unavailablePacks).toEqual([unavailablePack]);
});

test('only the available packs among those that the query named are preferred', () => {
  expect(buildPackSections(packs, 'pack-price', ['4', '5']).preferredPacks).toEqual([syrup]);
});

test('an unavailable pack is preferred when the query named no available one', () => {
  expect(buildPackSections(packs, 'pack-price', ['5']).preferredPacks).toEqual([unavailablePack]);
});

const packsArbitrary = fc
  .array(
    fc.record({
      form: fc.constantFrom('таблетки', 'капсулы'),
      dosage: fc.constantFrom('200 мг', '500 мг'),
      amount: fc.integer({ min: 1, max: 100 }),
      lowestPrice: fc.option(fc.integer({ min: 1, max: 100_000 })),
    }),
    { maxLength: 20, size: 'max' },
  )
  .map((records) =>
    records.map((record, index) => buildProductPack({ medicineId: String(index), ...record })),
  );

test('every pack is in exactly one section', () => {
  fc.assert(
    fc.property(packsArbitrary, fc.subarray(['0', '1', '2']), (productPacks, preferredIds) => {
      const { preferredPacks, formGroups, unavailablePacks } = buildPackSections(
        productPacks,
        'unit-price',
        preferredIds,
      );
      const listedPacks = [
        ...preferredPacks,
        ...formGroups.flatMap((group) => group.packs),
        ...unavailablePacks,
      ];
      expect(listedPacks.map((pack) => pack.medicineId).sort()).toEqual(
        productPacks.map((pack) => pack.medicineId).sort(),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('unit prices ascend within each form and strength', () => {
  fc.assert(
    fc.property(packsArbitrary, (productPacks) => {
      const listUnitPrices = (candidates) =>
        candidates
          .filter(
            (pack) =>
              pack.form === 'таблетки' && pack.dosage === '500 мг' && pack.lowestPrice !== null,
          )
          .map((pack) => pack.lowestPrice / pack.amount);
      const { formGroups } = buildPackSections(productPacks, 'unit-price');
      expect(listUnitPrices(formGroups.flatMap((group) => group.packs))).toEqual(
        listUnitPrices(productPacks).sort((first, second) => first - second),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
