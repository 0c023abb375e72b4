import { z } from 'zod';
import { convertToKopecks, convertToRoubles } from '../money/kopecks';
import { MAX_LINE_QUANTITY, MAX_PRICE_KOPECKS } from './limits';

// PostgreSQL rejects NUL in text and lone surrogates in jsonb.
const STORABLE_TEXT_PATTERN = /^[^\0\p{Surrogate}]*$/u;

export const textSchema = z
  .string()
  .trim()
  .refine((text) => STORABLE_TEXT_PATTERN.test(text), 'В тексте есть недопустимый символ');

export const medicineIdSchema = textSchema.min(1).max(64);
export const pharmacyIdSchema = textSchema.min(1).max(64);
export const cityIdSchema = textSchema.min(1).max(64);
export const uuidSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });

export const lineQuantitySchema = z
  .int()
  .min(1, 'Количество — не меньше 1')
  .max(MAX_LINE_QUANTITY, `Количество — не больше ${MAX_LINE_QUANTITY}`);

const roublesSchema = z
  .number()
  .nonnegative()
  .refine(
    (roubles) => Math.abs(roubles * 100 - convertToKopecks(roubles)) < 0.001,
    'В цене не может быть долей копейки',
  );

/** Roubles on the wire, integer kopecks once parsed. `z.encode` converts back. */
export const moneySchema = z.codec(roublesSchema, z.int(), {
  decode: convertToKopecks,
  encode: convertToRoubles,
});

export const priceSchema = moneySchema.refine(
  (kopecks) => kopecks > 0 && kopecks <= MAX_PRICE_KOPECKS,
  'Цена должна быть больше нуля и не больше 10 млн рублей',
);
