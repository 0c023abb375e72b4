import type { Pack } from '../contract/catalogue';
import type { ListItem } from '../contract/listSearch';
import { groupItems } from './collections';
import type { PackIndex } from './packIndex';

/** Sums the lines of each pack under the first line's id. Throws a 404 problem for an unknown id. */
export function mergeListItems(
  packIndex: PackIndex,
  items: ListItem[],
): (ListItem & { pack: Pack })[] {
  const itemsByPack = groupItems(items, (item) => packIndex.getPack(item.medicineId));
  return [...itemsByPack].map(([pack, packItems]) => ({
    medicineId: packItems[0].medicineId,
    qty: packItems.reduce((total, item) => total + item.qty, 0),
    pack,
  }));
}
