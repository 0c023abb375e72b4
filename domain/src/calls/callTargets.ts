import type { OfferSelection } from '../cart/cart';
import type { Pharmacy, PharmacyPhone } from '../contract/pharmacies';
import { isOpenAt } from '../hours/openState';
import { findNearestOpen, type PharmacyCandidate } from '../offers/pharmacyCandidates';
import { buildTelUrl } from '../phones/phoneFormats';
import type { CallRecord } from './callHistory';

/** A pharmacy of the list that a call started from. */
export interface CallCandidate extends PharmacyCandidate {
  /** The packs to ask about. A `qty` may exceed its offer's quantity. */
  selections: OfferSelection[];
}

export function listCoveredSelections({ selections }: CallCandidate): OfferSelection[] {
  return selections.filter(({ offer, qty }) => offer.quantity >= qty);
}

/** The nearest other open pharmacy that covers every pack that `current` covers. */
export function findOpenAlternative(
  candidates: readonly CallCandidate[],
  current: CallCandidate,
  now: Date,
): CallCandidate | null {
  const requiredPackIds = listCoveredSelections(current).map(({ pack }) => pack.medicineId);
  const alternatives = candidates.filter((candidate) => {
    const packIds = listCoveredSelections(candidate).map(({ pack }) => pack.medicineId);
    return candidate !== current && requiredPackIds.every((packId) => packIds.includes(packId));
  });
  return findNearestOpen(alternatives, now);
}

/** The number to dial on the first tap. Null when there are several or the pharmacy is closed. */
export function getDirectDialPhone(pharmacy: Pharmacy, now: Date): PharmacyPhone | null {
  return pharmacy.phones.length === 1 && isOpenAt(pharmacy, now) ? pharmacy.phones[0] : null;
}

/**
 * The first open pharmacy after `currentPharmacyId`, wrapping around, that has a new number. Every
 * number of a called pharmacy counts as dialled: a chain's branches often share several.
 */
export function findNextToCall<Candidate extends PharmacyCandidate>(
  candidates: readonly Candidate[],
  currentPharmacyId: string,
  calls: readonly CallRecord[],
  now: Date,
): Candidate | null {
  const calledPharmacyIds = new Set(calls.map((call) => call.pharmacyId));
  const dialledUrls = new Set([
    ...calls.map((call) => call.telUrl),
    ...candidates
      .filter(({ pharmacy }) => calledPharmacyIds.has(pharmacy.id))
      .flatMap(({ pharmacy }) => pharmacy.phones.map(buildTelUrl)),
  ]);

  function isEligible({ pharmacy }: Candidate): boolean {
    const hasNewNumber = pharmacy.phones.some((phone) => !dialledUrls.has(buildTelUrl(phone)));
    return pharmacy.id !== currentPharmacyId && hasNewNumber && isOpenAt(pharmacy, now);
  }

  const currentIndex = candidates.findIndex(({ pharmacy }) => pharmacy.id === currentPharmacyId);
  return candidates.slice(currentIndex + 1).find(isEligible) ?? candidates.find(isEligible) ?? null;
}
