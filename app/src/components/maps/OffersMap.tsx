import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { Coordinates } from '@medunitsa/domain/geo/distance';
import type { OfferRow } from '@medunitsa/domain/offers/offerRows';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import uuid from 'react-native-uuid';
import { useGutter } from '../../hooks/useGutter';
import { useNow } from '../../hooks/useNow';
import { STREET_MAP_ZOOM, type MapCamera, type MapViewport } from '../../services/mapView';
import { useServices } from '../../services/servicesContext';
import { usePosition } from '../../store/locationStore';
import { CART_CAPSULE_HEIGHT, spacing } from '../../theme';
import { useFloatingOffset } from '../layout/useFloatingOffset';
import { buildOfferMarker } from './buildOfferMarker';
import { calculateBounds } from './calculateBounds';
import { createOfferIndex, listOfferClusters } from './offerClusters';
import { PinCard } from './PinCard';
import { PinPager } from './PinPager';
import { selectCentralPoints } from './selectCentralPoints';
import { usePinSelection } from './usePinSelection';

interface Props {
  pack: Pack;
  /** Must not be empty. */
  rows: readonly OfferRow[];
}

function createCamera(points: readonly Coordinates[], maxZoom: number): MapCamera {
  return { key: uuid.v4(), bounds: calculateBounds(points), maxZoom };
}

export function OffersMap({ pack, rows }: Props): ReactElement {
  const { t } = useTranslation('map');
  const { MapView } = useServices();
  const now = useNow();
  const position = usePosition();
  const gutter = useGutter();
  const cartInset = useFloatingOffset() + CART_CAPSULE_HEIGHT + spacing.sm;
  const [cardHeight, setCardHeight] = useState(0);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [camera, setCamera] = useState(() =>
    createCamera(selectCentralPoints(rows.map((row) => row.pharmacy)), STREET_MAP_ZOOM),
  );
  const { pinRows, selectedRow, selectPin } = usePinSelection(rows);

  const index = useMemo(() => createOfferIndex(rows), [rows]);
  const clusters = useMemo(
    () => (viewport ? listOfferClusters(index, viewport) : []),
    [index, viewport],
  );
  const lowestPrice = Math.min(...rows.map((row) => row.offer.price));
  const markerContext = { lowestPrice, selectedPharmacyId: selectedRow?.pharmacy.id, now };

  function handleMarkerPress(markerId: string): void {
    const cluster = clusters.find(({ id }) => id === markerId);
    if (!cluster) return;
    if (cluster.expansionZoom === null) {
      selectPin(cluster.rows);
    } else {
      selectPin([]);
      setCamera(createCamera([cluster], cluster.expansionZoom));
    }
  }

  return (
    <View style={styles.container}>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          accessibilityLabel={t('offersLabel')}
          camera={camera}
          markers={clusters.map((cluster) => buildOfferMarker(cluster, markerContext))}
          position={position}
          bottomInset={selectedRow ? cartInset + cardHeight : cartInset}
          onMarkerPress={handleMarkerPress}
          onViewportChange={setViewport}
        />
      </View>
      {selectedRow && (
        <View
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
          style={[
            styles.overlay,
            { marginHorizontal: gutter - spacing.xs, marginBottom: cartInset },
          ]}
        >
          <PinCard
            pack={pack}
            row={selectedRow}
            rows={rows}
            isCheapest={selectedRow.offer.price === lowestPrice}
            onClose={() => selectPin([])}
          >
            {pinRows.length > 1 && (
              <PinPager
                index={pinRows.indexOf(selectedRow)}
                total={pinRows.length}
                onChange={(rowIndex) => selectPin(pinRows, rowIndex)}
              />
            )}
          </PinCard>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  overlay: { flexShrink: 1, gap: spacing.sm, marginTop: spacing.xxl, pointerEvents: 'box-none' },
});
