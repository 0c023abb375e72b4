import type { Coordinates } from '@medunitsa/domain/geo/distance';
import type { ComponentType } from 'react';

/** Zoom levels are those of 256-pixel Web Mercator tiles. */
export const MIN_MAP_ZOOM = 4;
export const STREET_MAP_ZOOM = 16;
export const MAX_MAP_ZOOM = 18;

/** All strings are plain text, never markup. */
export interface MapMarker extends Coordinates {
  id: string;
  label: string;
  caption?: string;
  accessibilityLabel?: string;
  tone: 'brand' | 'success' | 'warning';
  isSelected: boolean;
}

export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The area to show, at the highest zoom that fits it, up to `maxZoom`. */
export interface MapCamera {
  /** The map moves only when this changes, so a re-render keeps the shopper's own panning. */
  key: string;
  bounds: MapBounds;
  maxZoom: number;
}

export interface MapViewport {
  bounds: MapBounds;
  zoom: number;
}

export interface MapViewProps {
  accessibilityLabel: string;
  camera: MapCamera;
  markers: MapMarker[];
  /** Drawn only. Centring on it would reveal it to the tile server. */
  position?: Coordinates | null;
  /** A static map has no controls and leaves every gesture to its parent. */
  isStatic?: boolean;
  /** The height that is covered at the bottom. The selected marker is kept above it. */
  bottomInset?: number;
  onMarkerPress?: (markerId: string) => void;
  /** Called with the first viewport and after each movement. */
  onViewportChange?: (viewport: MapViewport) => void;
}

/** Fills its parent and draws the markers as given: clustering is the caller's. */
export type MapView = ComponentType<MapViewProps>;
