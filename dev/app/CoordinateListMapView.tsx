import type { MapViewProps } from '@medunitsa/app/services/mapView';
import { useEffect, type ReactElement } from 'react';
import { Text, View } from 'react-native';

const WORLD_BOUNDS = { west: -180, south: -85, east: 180, north: 85 };

/** A stand-in for the map that lists every marker at the camera's zoom, with its coordinates. */
export function CoordinateListMapView({
  accessibilityLabel,
  camera,
  markers,
  onMarkerPress,
  onViewportChange,
}: MapViewProps): ReactElement {
  useEffect(() => {
    onViewportChange?.({ bounds: WORLD_BOUNDS, zoom: camera.maxZoom });
  }, [camera.maxZoom, onViewportChange]);

  return (
    <View aria-label={accessibilityLabel}>
      {markers.map((marker) => (
        <Text
          key={marker.id}
          testID="map-marker"
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          {`${marker.label}: ${marker.lat}, ${marker.lon}`}
        </Text>
      ))}
    </View>
  );
}
