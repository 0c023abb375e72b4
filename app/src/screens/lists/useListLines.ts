import type { MedList } from '@medunitsa/domain/contract/sync';
import { buildListLines, type ListLine } from '@medunitsa/domain/lists/listLines';
import { useMemo } from 'react';
import { usePackEntries } from '../../store/collectionPacksStore';

export function useListLines({ items }: MedList): ListLine[] {
  const medicineIds = useMemo(() => items.map(({ medicineId }) => medicineId), [items]);
  const entries = usePackEntries(medicineIds);
  return useMemo(() => {
    const packs = entries.map(({ pack }) => pack);
    return buildListLines(items, packs);
  }, [items, entries]);
}
