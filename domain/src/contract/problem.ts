import { z } from 'zod';
import { medicineIdSchema, moneySchema } from './primitives';

const changedLineSchema = z.object({
  medicineId: medicineIdSchema,
  available: z.int(),
  /** Null when the pharmacy no longer lists the medicine. */
  price: moneySchema.nullable(),
});
export type ChangedLine = z.infer<typeof changedLineSchema>;

/** An RFC 9457 problem. `code` is stable; `detail` is Russian text that can be shown as it is. */
export const problemSchema = z.object({
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  /** Present when `code` is `offer-changed`. */
  items: z.array(changedLineSchema).optional(),
  /** Present when `status` is 429. */
  retryAfterSeconds: z.int().optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** A refused request. Rules throw it, the server serialises it, and the app's client rethrows it. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(`Request refused with status=${problem.status}, code=${problem.code}`);
    this.name = 'ProblemError';
    this.problem = problem;
  }
}
