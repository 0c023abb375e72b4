import { z } from 'zod';
import { packSchema } from './catalogue';
import { moneySchema, timestampSchema } from './primitives';

const offerSchema = z.object({
  pharmacyId: z.string(),
  medicineId: z.string(),
  price: moneySchema,
  /** On hand minus held; always above 0. */
  quantity: z.int(),
  /** The pharmacy's last stock upload. */
  updatedAt: timestampSchema,
});
export type Offer = z.infer<typeof offerSchema>;

export const packOffersSchema = z.object({
  directoryVersion: z.int(),
  pack: packSchema,
  /** Every maker's offers in the city, cheapest first. */
  offers: z.array(offerSchema),
});
export type PackOffers = z.infer<typeof packOffersSchema>;
