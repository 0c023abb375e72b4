import { z } from 'zod';
import { packSchema, type Pack } from './catalogue';
import { MAX_LINE_COUNT } from './limits';
import type { Offer } from './offers';
import { lineQuantitySchema, medicineIdSchema } from './primitives';

const listItemSchema = z.object({ medicineId: medicineIdSchema, qty: lineQuantitySchema });
export type ListItem = z.infer<typeof listItemSchema>;

export const listItemsSchema = z
  .array(listItemSchema)
  .max(MAX_LINE_COUNT, `В списке может быть не больше ${MAX_LINE_COUNT} лекарств`);

export const listSearchRequestSchema = z.object({
  items: listItemsSchema.min(1, 'В списке нет ни одного лекарства'),
});

/** One maker's offers as arrays of small integers, which gzip to about 3 bytes an offer. */
const makerOffersSchema = z.object({
  medicineId: medicineIdSchema,
  /** Parallel to `pharmacyIds`; 0 where the pharmacy has no offer. */
  quantities: z.array(z.number()),
  lowestKopecks: z.int(),
  /** The price above `lowestKopecks` for each quantity that is not 0. */
  extraKopecks: z.array(z.number()),
});
export type MakerOffers = z.infer<typeof makerOffersSchema>;

export const listSearchResponseSchema = z.object({
  directoryVersion: z.int(),
  pharmacyIds: z.array(z.string()),
  /** Parallel to `pharmacyIds`. The running sum is the Unix time of each one's last upload. */
  updatedAtDeltasMs: z.array(z.number()),
  /** One entry for each distinct pack, in request order; lines of one pack are summed. */
  items: z.array(
    z.object({
      medicineId: medicineIdSchema,
      qty: z.int(),
      pack: packSchema,
      offersByMaker: z.array(makerOffersSchema),
    }),
  ),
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

function decodeMakerOffers(
  { medicineId, quantities, lowestKopecks, extraKopecks }: MakerOffers,
  pharmacyIds: string[],
  updateTimes: string[],
): Offer[] {
  const offers: Offer[] = [];
  quantities.forEach((quantity, pharmacyIndex) => {
    if (quantity === 0) return;
    offers.push({
      pharmacyId: pharmacyIds[pharmacyIndex],
      medicineId,
      price: lowestKopecks + extraKopecks[offers.length],
      quantity,
      updatedAt: updateTimes[pharmacyIndex],
    });
  });
  return offers;
}

export function decodeListOffers(response: ListSearchResponse): ListOffers {
  let updatedAtMs = 0;
  const updateTimes = response.updatedAtDeltasMs.map((deltaMs) => {
    updatedAtMs += deltaMs;
    return new Date(updatedAtMs).toISOString();
  });
  const items = response.items.map(({ offersByMaker, ...item }) => ({
    ...item,
    offers: offersByMaker.flatMap((makerOffers) =>
      decodeMakerOffers(makerOffers, response.pharmacyIds, updateTimes),
    ),
  }));
  return { directoryVersion: response.directoryVersion, items };
}
