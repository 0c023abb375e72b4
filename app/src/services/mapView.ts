import type { Coordinates } from '@medunitsa/domain/geo/distance';
import type { ComponentType } from 'react';

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
}

export interface MapViewProps {
  markers: MapMarker[];
  onMarkerPress?: (markerId: string) => void;
}

export type MapView = ComponentType<MapViewProps>;
