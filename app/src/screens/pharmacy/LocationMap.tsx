import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateBounds } from '../../components/maps/calculateBounds';
import { STREET_MAP_ZOOM } from '../../services/mapView';
import { useServices } from '../../services/servicesContext';
import { palette, radii } from '../../theme';

export function LocationMap({ pharmacy }: { pharmacy: Pharmacy }): ReactElement {
  const { t } = useTranslation('map');
  const { MapView } = useServices();
  const { id, name, address, lat, lon } = pharmacy;
  return (
    <View style={styles.frame}>
      <MapView
        isStatic
        accessibilityLabel={t('pharmacyLabel', { name, address })}
        camera={{
          key: `${lat},${lon}`,
          bounds: calculateBounds([pharmacy]),
          maxZoom: STREET_MAP_ZOOM,
        }}
        markers={[{ id, lat, lon, label: name, tone: 'brand', isSelected: true }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 168,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.card,
    backgroundColor: palette.recess,
  },
});
