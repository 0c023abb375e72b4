import {
  packSchema,
  pricedPackSchema,
  type Pack,
  type PricedPack,
} from '@medunitsa/domain/contract/catalogue';
import {
  getPackMedicineIds,
  getReferencedMedicineIds,
} from '@medunitsa/domain/sync/documentQueries';
import { useMemo } from 'react';
import { z } from 'zod';
import { useCollectionsStore } from './collectionsStore';
import { createPersistedStore } from './persistedStore';

/** Cyrillic takes two bytes a character, so the value stays under 1 MB of Android's 2 MB. */
const MAX_STORED_CHARACTER_COUNT = 500_000;

const packEntrySchema = z.object({
  pack: packSchema,
  /** Null until the server has priced the pack. */
  pricing: pricedPackSchema
    .pick({ lowestPrice: true, pharmacyCount: true })
    .extend({ cityId: z.string() })
    .nullable(),
});
export type PackEntry = z.infer<typeof packEntrySchema>;

function limitEntries(entries: PackEntry[]): PackEntry[] {
  let characterCount = 0;
  for (const [index, entry] of entries.entries()) {
    characterCount += JSON.stringify(entry).length;
    if (characterCount > MAX_STORED_CHARACTER_COUNT) return entries.slice(0, index);
  }
  return entries;
}

/** Memory holds every entry; storage, the leading ones that fit. */
const entriesSchema = z.codec(z.array(packEntrySchema), z.custom<PackEntry[]>(), {
  decode: (entries) => entries,
  encode: limitEntries,
});

/** The packs that favourites and lists refer to by id, kept so that both can be read offline. */
export const useCollectionPacksStore = createPersistedStore({
  name: 'collection-packs',
  version: 1,
  scope: 'account',
  schema: z.object({ entries: entriesSchema, savedAt: z.number().nullable() }),
  initialState: { entries: [], savedAt: null },
});

/** Of two entries with the same medicine id, the later wins. */
function indexEntries(entries: readonly PackEntry[]): Map<string, PackEntry> {
  return new Map(
    entries.flatMap((entry) => getPackMedicineIds(entry.pack).map((id) => [id, entry] as const)),
  );
}

/** One entry for each distinct saved pack, in the order of `medicineIds`. */
function selectEntries(entries: readonly PackEntry[], medicineIds: readonly string[]): PackEntry[] {
  const entriesByMedicineId = indexEntries(entries);
  return [...new Set(medicineIds.flatMap((id) => entriesByMedicineId.get(id) ?? []))];
}

/** Omits the ids whose pack is not saved. `medicineIds` must keep its identity between renders. */
export function usePackEntries(medicineIds: readonly string[]): PackEntry[] {
  const entries = useCollectionPacksStore((state) => state.entries);
  return useMemo(() => selectEntries(entries, medicineIds), [entries, medicineIds]);
}

/** Saves a pack that was just starred or listed, so that it has a name without the server. */
export function saveUnpricedPack(pack: Pack): void {
  const { entries, savedAt } = useCollectionPacksStore.getState();
  if (indexEntries(entries).has(pack.medicineId)) return;
  useCollectionPacksStore.setState({
    // Parsing drops the price fields of a `PricedPack`.
    entries: [{ pack: packSchema.parse(pack), pricing: null }, ...entries],
    savedAt: savedAt ?? Date.now(),
  });
}

/** Also evicts the packs that no favourite or list refers to any more. */
export function savePricedPacks(cityId: string, packs: readonly PricedPack[]): void {
  const receivedEntries = packs.map(({ lowestPrice, pharmacyCount, ...pack }) => ({
    pack,
    pricing: { cityId, lowestPrice, pharmacyCount },
  }));
  const referencedIds = getReferencedMedicineIds(useCollectionsStore.getState().document);
  useCollectionPacksStore.setState(({ entries }) => ({
    entries: selectEntries([...entries, ...receivedEntries], referencedIds),
    savedAt: Date.now(),
  }));
}
