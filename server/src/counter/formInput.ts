import { ProblemError } from '@medunitsa/domain/contract/problem';
import type { Context } from 'hono';
import type { z } from 'zod';
import { createValidationError } from '../http/router';

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw createValidationError(result.error);
}

export async function readForm(c: Context): Promise<FormData> {
  try {
    return await c.req.formData();
  } catch {
    const detail = 'Не удалось прочитать форму. Отправьте её ещё раз';
    throw new ProblemError({ status: 400, code: 'invalid-request', detail });
  }
}
