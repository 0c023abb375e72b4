import type { MapView } from '../../services/mapView';

export function createLeafletMapView(tiles: { urlTemplate: string; attribution: string }): MapView {
  return () => null;
}
