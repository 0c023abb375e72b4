import { z } from 'zod';
import { cityIdSchema } from './primitives';

export const citySchema = z.object({
  id: cityIdSchema,
  regionId: z.string(),
  name: z.string(),
  /** The form that follows «в»: «Томске». */
  namePrepositional: z.string(),
  lat: z.number(),
  lon: z.number(),
  utcOffsetMinutes: z.int(),
});
export type City = z.infer<typeof citySchema>;

const regionSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Ordered by population, descending. */
  cities: z.array(citySchema),
});
export type Region = z.infer<typeof regionSchema>;

export const regionsResponseSchema = z.object({ regions: z.array(regionSchema) });
