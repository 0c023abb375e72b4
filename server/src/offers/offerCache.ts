import { groupItems } from '@medunitsa/domain/catalogue/collections';
import type { Pack } from '@medunitsa/domain/contract/catalogue';
import { LRUCache } from 'lru-cache';
import { getPackId } from '../catalogue/loadCatalogue';
import type { Database } from '../db/database';
import {
  prepareAvailableOffersQuery,
  type AvailableOffer,
  type PackAtPharmacy,
} from './availableOffersQuery';
import type { CityScope } from './cityScope';
import { prepareVisiblePharmaciesQuery, type VisiblePharmacies } from './visiblePharmaciesQuery';

/** Counts offers and revisions, each of which takes less than 100 bytes. */
const MAX_CACHED_ITEM_COUNT = 2_000_000;

type Revisions = VisiblePharmacies['revisionsById'];

/** One pack's offers in one city, with the pharmacy revisions that were read just before them. */
interface CachedPack {
  packId: number;
  revisionsById: Revisions;
  offers: AvailableOffer[];
}

interface CurrentOffers extends VisiblePharmacies {
  /** Parallel to the requested packs; each is sorted cheapest first. */
  offersByPack: AvailableOffer[][];
}

export interface OfferCache {
  getCurrentOffers(scope: CityScope, packs: Pack[]): Promise<CurrentOffers>;
}

function compareByPrice(first: AvailableOffer, second: AvailableOffer): number {
  return (
    first.price - second.price ||
    first.pharmacyId - second.pharmacyId ||
    first.medicineId - second.medicineId
  );
}

function listOutdatedPairs(
  cachedPacks: CachedPack[],
  currentRevisions: Revisions,
): PackAtPharmacy[] {
  const pairs: PackAtPharmacy[] = [];
  for (const { packId, revisionsById } of cachedPacks) {
    currentRevisions.forEach((revision, pharmacyId) => {
      if (revisionsById.get(pharmacyId) !== revision) pairs.push({ packId, pharmacyId });
    });
  }
  return pairs;
}

/** Also drops the offers of pharmacies that are no longer visible, and so have no revision. */
function replaceOutdatedOffers(
  cached: CachedPack,
  currentRevisions: Revisions,
  freshOffers: AvailableOffer[] = [],
): CachedPack {
  const unchangedOffers = cached.offers.filter(
    ({ pharmacyId }) => cached.revisionsById.get(pharmacyId) === currentRevisions.get(pharmacyId),
  );
  return {
    packId: cached.packId,
    revisionsById: currentRevisions,
    offers: unchangedOffers.concat(freshOffers).sort(compareByPrice),
  };
}

/** Omits a maker imported after the catalogue snapshot, which `pack` does not list yet. */
function filterByKnownMakers(offers: AvailableOffer[], pack: Pack): AvailableOffer[] {
  const medicineIds = pack.makers.map((maker) => Number(maker.medicineId));
  return offers.filter((offer) => medicineIds.includes(offer.medicineId));
}

/**
 * A pack's offers lie on one database page for each pharmacy, so reading them all is slow. The
 * cache is never stale: each call reads the pharmacies' revisions, then the offers of those changed.
 */
export function createOfferCache(db: Database): OfferCache {
  const queryVisiblePharmacies = prepareVisiblePharmaciesQuery(db);
  const queryAvailableOffers = prepareAvailableOffersQuery(db);
  const cache = new LRUCache<string, CachedPack>({
    maxSize: MAX_CACHED_ITEM_COUNT,
    sizeCalculation: ({ offers, revisionsById }) => 1 + offers.length + revisionsById.size,
  });

  return {
    async getCurrentOffers({ cityId, catalogue, now }, packs) {
      const visiblePharmacies = await queryVisiblePharmacies(cityId, now);
      const { revisionsById } = visiblePharmacies;
      const cachedPacks = packs.map((pack): CachedPack => {
        const packId = getPackId(catalogue, pack);
        return cache.get(`${cityId}:${packId}`) ?? { packId, revisionsById: new Map(), offers: [] };
      });
      const freshOffers = await queryAvailableOffers(
        cityId,
        listOutdatedPairs(cachedPacks, revisionsById),
      );
      const freshOffersByPackId = groupItems(freshOffers, (offer) => offer.packId);
      const offersByPack = cachedPacks.map((cached, index) => {
        const current = replaceOutdatedOffers(
          cached,
          revisionsById,
          freshOffersByPackId.get(cached.packId),
        );
        cache.set(`${cityId}:${cached.packId}`, current);
        return filterByKnownMakers(current.offers, packs[index]);
      });
      return { ...visiblePharmacies, offersByPack };
    },
  };
}
