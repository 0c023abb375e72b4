import type { MapViewProps } from '@medunitsa/app/services/mapView';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

/** A stand-in for the map that lists its markers with their coordinates. */
export function CoordinateListMapView({ markers, onMarkerPress }: MapViewProps): ReactElement {
  return (
    <View>
      {markers.map(({ id, label, lat, lon }) => (
        <Text key={id} role="button" onPress={() => onMarkerPress?.(id)}>
          {`${label}: ${lat}, ${lon}`}
        </Text>
      ))}
    </View>
  );
}
