import type { DOMProps } from 'expo/dom';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapView, MapViewProps } from '../../services/mapView';
import LeafletMap from './leaflet/LeafletMap';

interface TileSource {
  /** With `{z}`, `{x}` and `{y}` placeholders. */
  urlTemplate: string;
  /** Plain text. */
  attribution: string;
}

const WEB_VIEW_PROPS: DOMProps = {
  scrollEnabled: false,
  bounces: false,
  contentInsetAdjustmentBehavior: 'never',
};

export function createLeafletMapView(tileSource: TileSource): MapView {
  return function LeafletMapView(props: MapViewProps): ReactElement {
    const { t } = useTranslation('map');
    const labels = { zoomIn: t('zoomIn'), zoomOut: t('zoomOut'), position: t('position') };
    return (
      <View style={[styles.container, props.isStatic && styles.static]}>
        <LeafletMap {...props} {...tileSource} labels={labels} dom={WEB_VIEW_PROPS} />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  static: { pointerEvents: 'none' },
});
