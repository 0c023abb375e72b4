import type { Pack } from '@medunitsa/domain/contract/catalogue';
import { containsMedicine } from '@medunitsa/domain/offers/makers';

export function findPack(packs: readonly Pack[], medicineId: string): Pack | undefined {
  return packs.find((pack) => containsMedicine(pack, medicineId));
}
