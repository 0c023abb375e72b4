import { findAnaloguePacks, rankAnalogues } from '@medunitsa/domain/catalogue/analogues';
import { buildPacks } from '@medunitsa/domain/catalogue/buildPacks';
import { groupItems } from '@medunitsa/domain/catalogue/collections';
import {
  chooseCheaperEquivalent,
  findEquivalentPacks,
} from '@medunitsa/domain/catalogue/equivalents';
import { mergeListItems } from '@medunitsa/domain/catalogue/mergeListItems';
import { createPackIndex, type PackIndex } from '@medunitsa/domain/catalogue/packIndex';
import type { Analogue, Pack, PricedPack, ProductPack } from '@medunitsa/domain/contract/catalogue';
import type { ListItem, ListOffers } from '@medunitsa/domain/contract/listSearch';
import type { Offer, PackOffers } from '@medunitsa/domain/contract/offers';
import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import type { Suggestion } from '@medunitsa/domain/contract/suggestions';
import { isOpenAt } from '@medunitsa/domain/hours/openState';
import { containsMedicine } from '@medunitsa/domain/offers/makers';
import { createSearchIndex } from '@medunitsa/domain/search/searchIndex';
import { searchProducts } from '@medunitsa/domain/search/searchProducts';
import { createStockLookup } from '@medunitsa/domain/search/stockLookup';
import { getPharmacyRecord } from './memoryPharmacies';
import type { MemoryState } from './memoryState';
import { listCityOffers } from './memoryStock';

function listPacks(state: MemoryState): Pack[] {
  return buildPacks(state.medicines).map(({ pack }) => pack);
}

export function indexPacks(state: MemoryState): PackIndex {
  return createPackIndex(listPacks(state));
}

interface CityCatalogue {
  getSuggestions(query: string): Suggestion[];
  getPacks(medicineId: string): ProductPack[];
  getOffers(medicineId: string): PackOffers;
  getAnalogues(medicineId: string): Analogue[];
  getCheaperEquivalent(medicineId: string): PricedPack | null;
  getLowestPrices(medicineIds: string[]): PricedPack[];
  searchList(items: ListItem[]): ListOffers;
}

/** The catalogue with the offers of `cityId` as they are at the time of the call. */
export function readCityCatalogue(state: MemoryState, cityId: string): CityCatalogue {
  const { directoryVersion } = state;
  const cityOffers = listCityOffers(state, cityId);
  const packIndex = indexPacks(state);

  function listOffers(pack: Pack): Offer[] {
    return cityOffers.filter((offer) => containsMedicine(pack, offer.medicineId));
  }

  function listPharmacies(pack: Pack): Pharmacy[] {
    const pharmacyIds = new Set(listOffers(pack).map(({ pharmacyId }) => pharmacyId));
    return [...pharmacyIds].map((id) => getPharmacyRecord(state, id).pharmacy);
  }

  function addPrice(pack: Pack): PricedPack {
    const lowestPrice = listOffers(pack)[0]?.price ?? null;
    return { ...pack, lowestPrice, pharmacyCount: listPharmacies(pack).length };
  }

  function countOpenPharmacies(pack: Pack): number {
    return listPharmacies(pack).filter((pharmacy) => isOpenAt(pharmacy, state.now())).length;
  }

  return {
    getSuggestions(query) {
      const packGroups = groupItems(listPacks(state), ({ tradeName }) => tradeName);
      const searchIndex = createSearchIndex([...packGroups.values()]);
      const stock = createStockLookup(searchIndex, (pack) => listOffers(pack).length > 0);
      return searchProducts(searchIndex, query, stock);
    },
    getPacks: (medicineId) =>
      packIndex
        .getProductPacks(packIndex.getPack(medicineId))
        .map((pack) => ({ ...addPrice(pack), openPharmacyCount: countOpenPharmacies(pack) })),
    getOffers(medicineId) {
      const pack = packIndex.getPack(medicineId);
      return { directoryVersion, pack, offers: listOffers(pack) };
    },
    getAnalogues(medicineId) {
      const source = packIndex.getPack(medicineId);
      return rankAnalogues(source, findAnaloguePacks(packIndex, source).map(addPrice));
    },
    getCheaperEquivalent(medicineId) {
      const source = packIndex.getPack(medicineId);
      return chooseCheaperEquivalent(source, findEquivalentPacks(packIndex, source).map(addPrice));
    },
    getLowestPrices: (medicineIds) => packIndex.findPacks(medicineIds).map(addPrice),
    searchList: (items) => ({
      directoryVersion,
      items: mergeListItems(packIndex, items).map((item) => ({
        ...item,
        offers: listOffers(item.pack),
      })),
    }),
  };
}
