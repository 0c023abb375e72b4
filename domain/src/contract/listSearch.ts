import { z } from 'zod';
import { convertToKopecks } from '../money/kopecks';
import { packSchema, type Pack } from './catalogue';
import { MAX_LINE_COUNT } from './limits';
import type { Offer } from './offers';
import { lineQuantitySchema, medicineIdSchema, timestampSchema } from './primitives';

const listItemSchema = z.object({ medicineId: medicineIdSchema, qty: lineQuantitySchema });
export type ListItem = z.infer<typeof listItemSchema>;

export const listItemsSchema = z
  .array(listItemSchema)
  .max(MAX_LINE_COUNT, `В списке может быть не больше ${MAX_LINE_COUNT} лекарств`);

export const listSearchRequestSchema = z.object({
  items: listItemsSchema.min(1, 'В списке нет ни одного лекарства'),
});

/** Parallel arrays, which are several times smaller than objects. */
const offerColumnsSchema = z.object({
  /** Indexes into `pharmacyIds`. */
  pharmacyIndexes: z.array(z.number()),
  /** Indexes into the makers of all items, concatenated in order. */
  makerIndexes: z.array(z.number()),
  pricesInRoubles: z.array(z.number()),
  quantities: z.array(z.number()),
});

export const listSearchResponseSchema = z.object({
  directoryVersion: z.int(),
  pharmacyIds: z.array(z.string()),
  /** Parallel to `pharmacyIds`. */
  pharmacyUpdatedAt: z.array(timestampSchema),
  offers: offerColumnsSchema,
  /** One entry for each distinct pack, in request order; lines of one pack are summed. */
  items: z.array(z.object({ medicineId: medicineIdSchema, qty: z.int(), pack: packSchema })),
});
export type ListSearchResponse = z.infer<typeof listSearchResponseSchema>;

/** A requested pack with all its offers in the city, including those with too small a quantity. */
export interface ListItemOffers extends ListItem {
  pack: Pack;
  offers: Offer[];
}

export interface ListOffers {
  directoryVersion: number;
  items: ListItemOffers[];
}

export function decodeListOffers(response: ListSearchResponse): ListOffers {
  const items = response.items.map((item): ListItemOffers => ({ ...item, offers: [] }));
  const makers = items.flatMap((item) =>
    item.pack.makers.map(({ medicineId }) => ({ medicineId, item })),
  );
  const { pharmacyIndexes, makerIndexes, pricesInRoubles, quantities } = response.offers;
  pharmacyIndexes.forEach((pharmacyIndex, offerIndex) => {
    const { medicineId, item } = makers[makerIndexes[offerIndex]];
    item.offers.push({
      pharmacyId: response.pharmacyIds[pharmacyIndex],
      medicineId,
      price: convertToKopecks(pricesInRoubles[offerIndex]),
      quantity: quantities[offerIndex],
      updatedAt: response.pharmacyUpdatedAt[pharmacyIndex],
    });
  });
  return { directoryVersion: response.directoryVersion, items };
}
