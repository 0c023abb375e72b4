import { z } from 'zod';
import { MAX_CUSTOMER_NAME_LENGTH } from './limits';
import { textSchema, uuidSchema } from './primitives';

export const SIGN_IN_CODE_LENGTH = 6;

/** Rewrites "8 (913) 123-45-67" and similar spellings as E.164. */
function normalisePhone(text: string): string {
  return text.replace(/[\s().\u2010-\u2015-]/g, '').replace(/^[78]?(\d{10})$/, '+7$1');
}

const mobilePhoneSchema = z
  .string()
  .overwrite(normalisePhone)
  .regex(/^\+79\d{9}$/, 'Введите российский мобильный номер: +7 9XX XXX-XX-XX');

/** An order's contact number, which may be a landline. */
export const contactPhoneSchema = z
  .string()
  .overwrite(normalisePhone)
  .regex(/^\+7[3489]\d{9}$/, 'Введите номер с кодом: +7 XXX XXX-XX-XX');

export const customerNameSchema = textSchema
  .min(1, 'Введите имя')
  .max(MAX_CUSTOMER_NAME_LENGTH, `Имя — не длиннее ${MAX_CUSTOMER_NAME_LENGTH} символов`);

export const codeRequestSchema = z.object({
  phone: mobilePhoneSchema,
  consent: z.literal(true, 'Нужно согласие на обработку персональных данных'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const signInChallengeSchema = z.object({
  challengeId: uuidSchema,
  resendAfterSeconds: z.int(),
});
export type SignInChallenge = z.infer<typeof signInChallengeSchema>;

export const tokenRequestSchema = z.object({
  challengeId: uuidSchema,
  code: z.string().regex(/^\d{6}$/, 'Код состоит из шести цифр'),
});
export type TokenRequest = z.infer<typeof tokenRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), accountId: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export const accountSchema = z.object({
  id: z.string(),
  phone: z.string(),
  name: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountUpdateSchema = z.object({ name: customerNameSchema });
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
