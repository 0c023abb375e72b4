import { findAnaloguePacks, rankAnalogues } from '@medunitsa/domain/catalogue/analogues';
import {
  chooseCheaperEquivalent,
  findEquivalentPacks,
} from '@medunitsa/domain/catalogue/equivalents';
import type { Analogue, PricedPack, ProductPack } from '@medunitsa/domain/contract/catalogue';
import type { Database } from '../db/database';
import type { CityScope } from '../offers/cityScope';
import { createOpenPharmacyLookup } from '../offers/openPharmacyLookup';
import { selectPackPrices } from '../offers/selectPackPrices';

interface PackQueries {
  listProductPacks(scope: CityScope, medicineId: string): Promise<ProductPack[]>;
  listAnalogues(scope: CityScope, medicineId: string): Promise<Analogue[]>;
  findCheaperEquivalent(scope: CityScope, medicineId: string): Promise<PricedPack | null>;
  listLowestPrices(scope: CityScope, medicineIds: string[]): Promise<PricedPack[]>;
}

/** Each query selects packs by a domain rule and adds the city's prices to them. */
export function createPackQueries(db: Database): PackQueries {
  const openPharmacyLookup = createOpenPharmacyLookup(db);
  return {
    async listProductPacks(scope, medicineId) {
      const { packIndex } = scope.catalogue;
      const packs = packIndex.getProductPacks(packIndex.getPack(medicineId));
      const openPharmacyIds = await openPharmacyLookup.getOpenPharmacyIds(scope.cityId, scope.now);
      return selectPackPrices(db, scope, packs, openPharmacyIds);
    },
    async listAnalogues(scope, medicineId) {
      const { packIndex } = scope.catalogue;
      const source = packIndex.getPack(medicineId);
      const packs = findAnaloguePacks(packIndex, source);
      return rankAnalogues(source, await selectPackPrices(db, scope, packs));
    },
    async findCheaperEquivalent(scope, medicineId) {
      const { packIndex } = scope.catalogue;
      const source = packIndex.getPack(medicineId);
      const packs = findEquivalentPacks(packIndex, source);
      return chooseCheaperEquivalent(source, await selectPackPrices(db, scope, packs));
    },
    listLowestPrices: (scope, medicineIds) =>
      selectPackPrices(db, scope, scope.catalogue.packIndex.findPacks(medicineIds)),
  };
}
