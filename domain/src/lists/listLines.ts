import { mergeListItems } from '../catalogue/mergeListItems';
import { createPackIndex } from '../catalogue/packIndex';
import type { Pack } from '../contract/catalogue';
import type { ListItem } from '../contract/listSearch';

export interface ListLine extends ListItem {
  /** Null when the device has not loaded the pack. */
  pack: Pack | null;
}

/** One line for each pack, as in a list search, followed by the items that are not in `packs`. */
export function buildListLines(items: readonly ListItem[], packs: Pack[]): ListLine[] {
  const packIndex = createPackIndex(packs);
  const hasPack = ({ medicineId }: ListItem): boolean =>
    packIndex.findPacks([medicineId]).length > 0;
  return [
    ...mergeListItems(packIndex, items.filter(hasPack)),
    ...items.filter((item) => !hasPack(item)).map((item) => ({ ...item, pack: null })),
  ];
}
