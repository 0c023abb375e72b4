import { z } from 'zod';
import { medicineIdSchema } from './primitives';

/** UTF-16 indexes; `end` is exclusive. */
const textRangeSchema = z.object({ start: z.int(), end: z.int() });
export type TextRange = z.infer<typeof textRangeSchema>;

const suggestionSchema = z.object({
  medicineId: medicineIdSchema,
  tradeName: z.string(),
  tradeNameRanges: z.array(textRangeSchema),
  ingredientText: z.string(),
  ingredientRanges: z.array(textRangeSchema),
  /** True when the query matched only after a spelling correction. */
  isCorrected: z.boolean(),
  isInStock: z.boolean(),
  /** One id for each pack that has the strength or form named in the query. */
  preferredMedicineIds: z.array(medicineIdSchema),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const suggestionsResponseSchema = z.object({ suggestions: z.array(suggestionSchema) });
