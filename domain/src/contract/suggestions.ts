import { z } from 'zod';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from './limits';
import { medicineIdSchema } from './primitives';

const TOO_SHORT_MESSAGE = `Введите не меньше ${MIN_QUERY_LENGTH} символов`;

export const suggestionsQuerySchema = z.object({
  q: z
    .string(TOO_SHORT_MESSAGE)
    .trim()
    .min(MIN_QUERY_LENGTH, TOO_SHORT_MESSAGE)
    .max(MAX_QUERY_LENGTH, `Введите не больше ${MAX_QUERY_LENGTH} символов`),
});

/** UTF-16 indexes; `end` is exclusive. */
const textRangeSchema = z.object({ start: z.int(), end: z.int() });
export type TextRange = z.infer<typeof textRangeSchema>;

const suggestionSchema = z.object({
  medicineId: medicineIdSchema,
  tradeName: z.string(),
  tradeNameRanges: z.array(textRangeSchema),
  ingredientText: z.string(),
  ingredientRanges: z.array(textRangeSchema),
  /** True when the match is a guess: another spelling, ending or layout, or a word ignored. */
  isCorrected: z.boolean(),
  isInStock: z.boolean(),
  /** One id for each pack that has the strength or form named in the query. */
  preferredMedicineIds: z.array(medicineIdSchema),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const suggestionsResponseSchema = z.object({ suggestions: z.array(suggestionSchema) });
