import { calculateDistanceKm, type Coordinates } from '@medunitsa/domain/geo/distance';

const MIN_POINT_COUNT = 10;

function calculateMedian(values: readonly number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

/**
 * The half of `points` nearest to their median, or all of a few. A view that also fits the
 * outlying districts merges the rest of a city into a few clusters.
 */
export function selectCentralPoints(points: readonly Coordinates[]): Coordinates[] {
  const centre = {
    lat: calculateMedian(points.map((point) => point.lat)),
    lon: calculateMedian(points.map((point) => point.lon)),
  };
  return points
    .map((point) => ({ point, distanceKm: calculateDistanceKm(centre, point) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, Math.max(MIN_POINT_COUNT, Math.ceil(points.length / 2)))
    .map(({ point }) => point);
}
