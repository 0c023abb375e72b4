import { z } from 'zod';
import { contactPhoneSchema, customerNameSchema } from './accounts';
import { packDescriptionSchema } from './catalogue';
import { MAX_COMMENT_LENGTH, MAX_LINE_COUNT } from './limits';
import { pharmacySchema } from './pharmacies';
import {
  lineQuantitySchema,
  medicineIdSchema,
  moneySchema,
  pharmacyIdSchema,
  priceSchema,
  textSchema,
  timestampSchema,
  uuidSchema,
} from './primitives';

export const ORDER_STATES = [
  'submitted',
  'confirmed',
  'ready',
  'completed',
  'rejected',
  'cancelled',
  'expired',
] as const;
export const orderStateSchema = z.enum(ORDER_STATES);
export type OrderState = z.infer<typeof orderStateSchema>;

export const orderContactSchema = z.object({
  customerName: customerNameSchema,
  customerPhone: contactPhoneSchema,
  comment: textSchema
    .max(MAX_COMMENT_LENGTH, `Комментарий — не длиннее ${MAX_COMMENT_LENGTH} символов`)
    .optional(),
});
export type OrderContact = z.infer<typeof orderContactSchema>;

/** `price` is the unit price that the shopper saw. */
const requestedLineSchema = z.object({
  medicineId: medicineIdSchema,
  qty: lineQuantitySchema,
  price: priceSchema,
});
export type RequestedLine = z.infer<typeof requestedLineSchema>;

export const orderRequestSchema = orderContactSchema.extend({
  id: uuidSchema,
  /** Shared by orders that were submitted together. */
  checkoutId: uuidSchema.optional(),
  pharmacyId: pharmacyIdSchema,
  items: z
    .array(requestedLineSchema)
    .min(1, 'В заказе нет ни одного лекарства')
    .max(MAX_LINE_COUNT, `В заказе может быть не больше ${MAX_LINE_COUNT} позиций`),
});
export type OrderRequest = z.infer<typeof orderRequestSchema>;

export const orderLineSchema = packDescriptionSchema.extend({
  medicineId: medicineIdSchema,
  manufacturer: z.string(),
  qty: z.int(),
  price: moneySchema,
  /** True when the pharmacy rejected the order for lack of this line. */
  isMissing: z.boolean(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderSchema = z.object({
  id: uuidSchema,
  /** Six digits, to say at the counter. */
  number: z.string(),
  checkoutId: uuidSchema.nullable(),
  /** Null after account deletion, which also empties the name, phone and comment. */
  userId: z.string().nullable(),
  pharmacyId: pharmacyIdSchema,
  /** The pharmacy as it was when the order was placed. */
  pharmacy: pharmacySchema,
  items: z.array(orderLineSchema),
  total: moneySchema,
  customerName: z.string(),
  customerPhone: z.string(),
  comment: z.string(),
  status: orderStateSchema,
  rejectionReason: z.string().nullable(),
  createdAt: timestampSchema,
  pickupBy: timestampSchema.nullable(),
  statusUpdatedAt: timestampSchema,
  /** Oldest first. */
  history: z.array(z.object({ status: orderStateSchema, changedAt: timestampSchema })),
});
export type Order = z.infer<typeof orderSchema>;

export const orderParamsSchema = z.object({ id: uuidSchema });
export const ordersResponseSchema = z.object({ orders: z.array(orderSchema) });
export const settlementResponseSchema = z.object({ order: orderSchema.nullable() });
