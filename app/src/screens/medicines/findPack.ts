import type { Pack } from '@medunitsa/domain/contract/catalogue';

export function findPack(packs: readonly Pack[], medicineId: string): Pack | undefined {
  return packs.find(({ makers }) => makers.some((maker) => maker.medicineId === medicineId));
}
