import { latLngBounds, type Map as LeafletInstance, type PanInsideOptions } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import type { MapViewport, MapViewProps } from '../../../services/mapView';

/** Room for a pin, which is drawn above its point. */
const PIN_PADDING_PX = 56;
const BOTTOM_PADDING_PX = 12;

function getPadding(bottomInset: number): PanInsideOptions {
  return {
    paddingTopLeft: [PIN_PADDING_PX, PIN_PADDING_PX],
    paddingBottomRight: [PIN_PADDING_PX, bottomInset + BOTTOM_PADDING_PX],
  };
}

function getViewport(map: LeafletInstance): MapViewport {
  const { lat: south, lng: west } = map.getBounds().getSouthWest();
  const { lat: north, lng: east } = map.getBounds().getNorthEast();
  return { bounds: { west, south, east, north }, zoom: map.getZoom() };
}

/** The effects depend on primitives only: the native bridge recreates every object prop. */
export function useLeafletCamera(
  map: LeafletInstance | null,
  { camera, markers, bottomInset = 0, onViewportChange }: MapViewProps,
): void {
  const reportViewport = useEffectEvent((viewport: MapViewport) => onViewportChange?.(viewport));
  useEffect(() => {
    if (!map) return;
    const handleMoveEnd = (): void => reportViewport(getViewport(map));
    map.on('moveend', handleMoveEnd);
    return () => {
      map.off('moveend', handleMoveEnd);
    };
  }, [map]);

  const applyCamera = useEffectEvent(() => {
    const { west, south, east, north } = camera.bounds;
    const bounds = latLngBounds([south, west], [north, east]);
    map?.fitBounds(bounds, { maxZoom: camera.maxZoom, ...getPadding(bottomInset) });
  });
  useEffect(() => applyCamera(), [map, camera.key]);

  const selectedMarker = markers.find((marker) => marker.isSelected);
  const revealSelectedMarker = useEffectEvent(() => {
    if (selectedMarker)
      map?.panInside([selectedMarker.lat, selectedMarker.lon], getPadding(bottomInset));
  });
  useEffect(() => revealSelectedMarker(), [bottomInset]);
}
