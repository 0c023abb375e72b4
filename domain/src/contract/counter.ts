import { z } from 'zod';
import { MAX_COMMENT_LENGTH, MAX_LINE_COUNT } from './limits';
import { orderSchema, orderStateSchema } from './orders';
import { medicineIdSchema, pharmacyIdSchema, textSchema, timestampSchema } from './primitives';

/** Accepts a number as people write it down: «№ 123 456». */
export const orderNumberSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s№#-]/g, ''))
  .regex(/^\d{6}$/, 'Номер заказа состоит из шести цифр');

export const statusRequestSchema = z.object({
  status: orderStateSchema.extract(['confirmed', 'rejected', 'ready', 'completed']),
  /** With `ready`: confirms a `submitted` order first, in the same transaction. */
  confirm: z.boolean().optional(),
  /** With `rejected`: shown to the shopper. */
  reason: textSchema
    .max(MAX_COMMENT_LENGTH, `Причина — не длиннее ${MAX_COMMENT_LENGTH} символов`)
    .optional(),
  /** With `rejected`: these offers are sold out until the next upload. */
  missingMedicineIds: z.array(medicineIdSchema).max(MAX_LINE_COUNT).optional(),
});
export type StatusRequest = z.infer<typeof statusRequestSchema>;

const counterOrderSchema = orderSchema.extend({
  /** The lines of a live order for which the pharmacy has fewer packs than all orders hold. */
  shortages: z.array(z.object({ medicineId: medicineIdSchema, onHand: z.int(), held: z.int() })),
});
export type CounterOrder = z.infer<typeof counterOrderSchema>;

export const counterOrdersQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'Передайте cursor из предыдущего ответа')
    .optional(),
});

export const counterOrdersResponseSchema = z.object({
  orders: z.array(counterOrderSchema),
  /** Pass it to the next request to get the orders that changed after this reply. */
  cursor: z.string(),
  /** True when further changes can be fetched at once. */
  hasMore: z.boolean(),
});
export type CounterOrdersResponse = z.infer<typeof counterOrdersResponseSchema>;

export const orderSearchQuerySchema = z.object({ number: orderNumberSchema });
export const orderSearchResponseSchema = counterOrdersResponseSchema.pick({ orders: true });

export const counterPharmacySchema = z.object({
  id: pharmacyIdSchema,
  name: z.string(),
  cityName: z.string(),
  address: z.string(),
  utcOffsetMinutes: z.int(),
  /** True when the pharmacy has been taken out of the directory. */
  isClosed: z.boolean(),
  areOrdersPaused: z.boolean(),
  pricesUpdatedAt: timestampSchema.nullable(),
});
export type CounterPharmacy = z.infer<typeof counterPharmacySchema>;

export const counterPharmaciesResponseSchema = z.object({
  pharmacies: z.array(counterPharmacySchema),
});
export const counterPharmacyUpdateSchema = counterPharmacySchema.pick({ areOrdersPaused: true });
