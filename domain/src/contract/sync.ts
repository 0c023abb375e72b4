import { z } from 'zod';
import { MAX_LIST_NAME_LENGTH } from './limits';
import { listItemsSchema } from './listSearch';
import { medicineIdSchema, textSchema, timestampSchema, uuidSchema } from './primitives';

export const listNameSchema = textSchema
  .min(1, 'Введите название списка')
  .max(MAX_LIST_NAME_LENGTH, `Название — не длиннее ${MAX_LIST_NAME_LENGTH} символов`);

/** `isDeleted` records an un-starring; a later `updatedAt` can star the medicine again. */
export const favouriteSchema = z.object({
  medicineId: medicineIdSchema,
  addedAt: timestampSchema,
  updatedAt: timestampSchema,
  isDeleted: z.boolean(),
});
export type Favourite = z.infer<typeof favouriteSchema>;

/** `isDeleted` is final, whatever the `updatedAt` of another version. */
export const medListSchema = z.object({
  id: uuidSchema,
  name: listNameSchema,
  items: listItemsSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  isDeleted: z.boolean(),
});
export type MedList = z.infer<typeof medListSchema>;

/** The request and the response of `PUT /v1/sync`. */
export const syncDocumentSchema = z.object({
  favourites: z.array(favouriteSchema),
  lists: z.array(medListSchema),
});
export type SyncDocument = z.infer<typeof syncDocumentSchema>;
