import { z } from 'zod';
import { createPersistedStore } from './persistedStore';

/** The text typed into the order form. A null field is untouched and shows the account's value. */
export const useOrderDraftStore = createPersistedStore({
  name: 'order-draft',
  version: 1,
  scope: 'account',
  schema: z.object({
    customerName: z.string().nullable(),
    customerPhone: z.string().nullable(),
    comment: z.string(),
  }),
  initialState: { customerName: null, customerPhone: null, comment: '' },
});
