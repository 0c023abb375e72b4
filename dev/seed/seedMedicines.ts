import { readFileSync } from 'node:fs';
import type { CatalogueRow } from '@medunitsa/domain/catalogue/catalogueRow';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { hashToInteger } from './seededRandom';

const listSchema = z.string().transform((text) => text.split('|'));

/** A line of catalogue.csv, which stands for each of its packs from each of its makers. */
const catalogueLineSchema = z.object({
  tradeName: z.string(),
  activeIngredients: z.string(),
  form: z.string(),
  dosage: z.string(),
  /** Contents and price in roubles: "20=39", "100 мл=95" or "3 мл x 5=55". */
  packs: listSchema,
  dispensing: z.enum(['otc', 'prescription', 'restricted']),
  availability: z.enum(['common', 'usual', 'rare', 'absent']),
  makers: listSchema,
});
type CatalogueLine = z.infer<typeof catalogueLineSchema>;

export interface SeedMedicine {
  row: CatalogueRow & { barcode: string };
  typicalPriceRoubles: number;
  availability: CatalogueLine['availability'];
}

/** Each further maker of a pack is this much dearer than the previous one. */
const MAKER_PRICE_STEP = 0.12;

function parseContents(contents: string): Pick<CatalogueRow, 'packSize' | 'packText'> {
  if (/^\d+$/.test(contents)) return { packSize: Number(contents), packText: '' };
  const [packText, packSize = '1'] = contents.split(' x ');
  return { packSize: Number(packSize), packText };
}

/** An EAN-13 with the prefix 20, which GS1 reserves for internal use, so no real pack has it. */
function generateBarcode(...keys: string[]): string {
  const digits = `20${String(hashToInteger(0, 9_999_999_999, ...keys)).padStart(10, '0')}`;
  const checksum = [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return `${digits}${(10 - (checksum % 10)) % 10}`;
}

function expandLine(line: CatalogueLine): SeedMedicine[] {
  const { packs, makers, dispensing, availability, ...fields } = line;
  return packs.flatMap((pack) => {
    const [contents, price] = pack.split('=');
    return makers.map((manufacturer, makerIndex) => ({
      row: {
        ...fields,
        ...parseContents(contents),
        manufacturer,
        barcode: generateBarcode(
          fields.tradeName,
          fields.form,
          fields.dosage,
          contents,
          manufacturer,
        ),
        prescriptionRequired: dispensing !== 'otc',
        restricted: dispensing === 'restricted',
      },
      availability,
      typicalPriceRoubles: Number(price) * (1 + makerIndex * MAKER_PRICE_STEP),
    }));
  });
}

export function readSeedMedicines(): SeedMedicine[] {
  const records = parse(readFileSync(new URL('catalogue.csv', import.meta.url)), {
    columns: true,
    delimiter: ';',
  });
  return z.array(catalogueLineSchema).parse(records).flatMap(expandLine);
}
