import { z } from 'zod';
import { cityIdSchema, pharmacyIdSchema, timestampSchema } from './primitives';

const clockTimeSchema = z.string().regex(/^\d\d:\d\d$/);

/** `close` is "24:00" for midnight; a `close` at or before `open` falls on the next day. */
const dayHoursSchema = z.object({
  open: clockTimeSchema,
  close: clockTimeSchema,
  breaks: z.array(z.object({ start: clockTimeSchema, end: clockTimeSchema })).optional(),
});
export type DayHours = z.infer<typeof dayHoursSchema>;

/** ISO weekdays: "1" is Monday. */
export const WEEKDAYS = ['1', '2', '3', '4', '5', '6', '7'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const weeklyHoursSchema = z.record(z.enum(WEEKDAYS), dayHoursSchema.nullable());
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;

const pharmacyPhoneSchema = z.object({
  /** E.164, without the extension. */
  number: z.string(),
  extension: z.string().nullable(),
  kind: z.enum(['branch', 'call-centre', 'toll-free']),
  /** The pharmacy's own note on the number, such as «справочная». */
  label: z.string().nullable(),
});
export type PharmacyPhone = z.infer<typeof pharmacyPhoneSchema>;

export const pharmacySchema = z.object({
  id: pharmacyIdSchema,
  cityId: cityIdSchema,
  name: z.string(),
  address: z.string(),
  /** Equals `phones[0].number`. */
  phone: z.string(),
  /** The branch's own numbers come first. */
  phones: z.array(pharmacyPhoneSchema).min(1),
  lat: z.number(),
  lon: z.number(),
  hours: weeklyHoursSchema,
  is24h: z.boolean(),
  /** The city's offset, in which `hours` are given. */
  utcOffsetMinutes: z.int(),
  /** False when the pharmacy has no key or has paused orders. */
  acceptsOrders: z.boolean(),
});
export type Pharmacy = z.infer<typeof pharmacySchema>;

export const pharmacyDetailsSchema = pharmacySchema.extend({
  pricesUpdatedAt: timestampSchema.nullable(),
});
export type PharmacyDetails = z.infer<typeof pharmacyDetailsSchema>;

export const pharmacyDirectorySchema = z.object({
  version: z.int(),
  pharmacies: z.array(pharmacySchema),
});
export type PharmacyDirectory = z.infer<typeof pharmacyDirectorySchema>;
