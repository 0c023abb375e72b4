import { z } from 'zod';
import { MAX_FAVOURITE_COUNT } from './limits';
import { medicineIdSchema, moneySchema } from './primitives';

export const AMOUNT_UNITS = ['piece', 'ml', 'g', 'dose'] as const;
export type AmountUnit = (typeof AMOUNT_UNITS)[number];

/** The fields that describe a pack to a shopper. Order lines keep a copy of them. */
export const packDescriptionSchema = z.object({
  tradeName: z.string(),
  form: z.string(),
  /** Empty when the strength is unknown. */
  dosage: z.string(),
  /** The pack's contents for display: «№ 20», «100 мл», «2 мл, № 10». */
  packLabel: z.string(),
  prescriptionRequired: z.boolean(),
  prescriptionKnown: z.boolean(),
});
export type PackDescription = z.infer<typeof packDescriptionSchema>;

/** A product in one form, strength and amount, across all its makers. */
export const packSchema = packDescriptionSchema.extend({
  /** The lowest id in `makers`. Any id in `makers` stands for the pack in a request. */
  medicineId: medicineIdSchema,
  makers: z.array(z.object({ medicineId: medicineIdSchema, manufacturer: z.string() })),
  activeIngredients: z.array(z.string()),
  packSize: z.int(),
  /** The whole pack's contents in `unit`, the divisor of the unit price. Null when unknown. */
  amount: z.number().nullable(),
  unit: z.enum(AMOUNT_UNITS),
  restricted: z.boolean(),
});
export type Pack = z.infer<typeof packSchema>;

export const pricedPackSchema = packSchema.extend({
  /** Null when no pharmacy in the city has the pack. */
  lowestPrice: moneySchema.nullable(),
  pharmacyCount: z.int(),
});
export type PricedPack = z.infer<typeof pricedPackSchema>;

const productPackSchema = pricedPackSchema.extend({ openPharmacyCount: z.int() });
export type ProductPack = z.infer<typeof productPackSchema>;

/** One row for each product, described by its pack that is closest to the source. */
const analogueSchema = pricedPackSchema.extend({ hasSameFormAndStrength: z.boolean() });
export type Analogue = z.infer<typeof analogueSchema>;

export const packsResponseSchema = z.object({ packs: z.array(productPackSchema) });
export const analoguesResponseSchema = z.object({ analogues: z.array(analogueSchema) });
export const cheaperEquivalentResponseSchema = z.object({ pack: pricedPackSchema.nullable() });

export const lowestPricesRequestSchema = z.object({
  medicineIds: z
    .array(medicineIdSchema)
    .max(MAX_FAVOURITE_COUNT, `Не больше ${MAX_FAVOURITE_COUNT} лекарств в одном запросе`),
});
/** One entry for each distinct pack; unknown ids are omitted. */
export const lowestPricesResponseSchema = z.object({ packs: z.array(pricedPackSchema) });
