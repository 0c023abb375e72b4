import type { Coordinates } from '@medunitsa/domain/geo/distance';
import type { MapBounds } from '../../services/mapView';

/** `points` must not be empty. */
export function calculateBounds(points: readonly Coordinates[]): MapBounds {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lon);
  return {
    west: Math.min(...longitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    north: Math.max(...latitudes),
  };
}
