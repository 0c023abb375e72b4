import { z } from 'zod';
import { MAX_LIST_NAME_LENGTH } from './limits';
import { listItemsSchema } from './listSearch';
import { medicineIdSchema, textSchema, timestampSchema, uuidSchema } from './primitives';

const EMPTY_LIST_NAME_MESSAGE = 'Введите название списка';

const storedListNameSchema = textSchema.max(
  MAX_LIST_NAME_LENGTH,
  `Название — не длиннее ${MAX_LIST_NAME_LENGTH} символов`,
);
export const listNameSchema = storedListNameSchema.min(1, EMPTY_LIST_NAME_MESSAGE);

/** `isDeleted` records an un-starring; a later `updatedAt` can star the medicine again. */
const favouriteSchema = z.object({
  medicineId: medicineIdSchema,
  addedAt: timestampSchema,
  updatedAt: timestampSchema,
  isDeleted: z.boolean(),
});
export type Favourite = z.infer<typeof favouriteSchema>;

/** `isDeleted` is final, whatever the `updatedAt` of another version. */
const medListSchema = z
  .object({
    id: uuidSchema,
    /** Empty in a deleted list, as is `items`. */
    name: storedListNameSchema,
    items: listItemsSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    isDeleted: z.boolean(),
  })
  .refine((list) => list.isDeleted || list.name !== '', {
    path: ['name'],
    error: EMPTY_LIST_NAME_MESSAGE,
  });
export type MedList = z.infer<typeof medListSchema>;

/** The request and the response of `PUT /v1/sync`. */
export const syncDocumentSchema = z.object({
  favourites: z.array(favouriteSchema),
  lists: z.array(medListSchema),
});
export type SyncDocument = z.infer<typeof syncDocumentSchema>;
