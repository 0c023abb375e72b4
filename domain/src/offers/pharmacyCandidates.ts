import type { Pharmacy } from '../contract/pharmacies';
import { calculateDistanceKm, type Coordinates } from '../geo/distance';
import { findFirstOpenTime, isOpenAt } from '../hours/openState';

/** The city's pharmacies and the shopper's location among them. */
export interface CityContext {
  pharmaciesById: ReadonlyMap<string, Pharmacy>;
  cityCentre: Coordinates;
  /** Null when the device's position is unknown; distances then start at `cityCentre`. */
  position: Coordinates | null;
}

export interface PharmacyCandidate {
  pharmacy: Pharmacy;
  distanceKm: number;
}

export function calculatePharmacyDistanceKm(
  pharmacy: Coordinates,
  { position, cityCentre }: Pick<CityContext, 'position' | 'cityCentre'>,
): number {
  return calculateDistanceKm(position ?? cityCentre, pharmacy);
}

/** A tie-breaker by UTF-16 code units; `localeCompare` is slow and differs between engines. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function compareByDistance(first: PharmacyCandidate, second: PharmacyCandidate): number {
  return (
    first.distanceKm - second.distanceKm || compareStrings(first.pharmacy.id, second.pharmacy.id)
  );
}

export function findNearestOpen<Candidate extends PharmacyCandidate>(
  candidates: readonly Candidate[],
  now: Date,
  compare: (first: Candidate, second: Candidate) => number = compareByDistance,
): Candidate | null {
  let nearest: Candidate | null = null;
  for (const candidate of candidates) {
    const isNearer = nearest === null || compare(candidate, nearest) < 0;
    if (isNearer && isOpenAt(candidate.pharmacy, now)) nearest = candidate;
  }
  return nearest;
}

export interface FirstOpening<Candidate> {
  candidate: Candidate;
  /** Equals `now` when the pharmacy is already open. */
  opensAt: Date;
}

/** The candidate that is open soonest; the nearest one on a tie. Null when none ever opens. */
export function findFirstToOpen<Candidate extends PharmacyCandidate>(
  candidates: readonly Candidate[],
  now: Date,
): FirstOpening<Candidate> | null {
  let firstOpening: FirstOpening<Candidate> | null = null;
  for (const candidate of [...candidates].sort(compareByDistance)) {
    // The search ends at the earliest opening so far, so only an earlier one is returned.
    const opensAt = findFirstOpenTime(candidate.pharmacy, now, firstOpening?.opensAt);
    if (opensAt) firstOpening = { candidate, opensAt };
  }
  return firstOpening;
}
