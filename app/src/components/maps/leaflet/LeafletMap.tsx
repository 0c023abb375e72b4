'use dom';

import 'leaflet/dist/leaflet.css';
import './leafletMap.css';
import { useFonts } from 'expo-font';
import type { DOMProps } from 'expo/dom';
import { useRef, type CSSProperties, type ReactElement } from 'react';
import mediumFont from '../../../../assets/fonts/Geologica_500Medium.ttf';
import type { MapViewProps } from '../../../services/mapView';
import { fontFamilies, MIN_TOUCH_SIZE, palette, shadows } from '../../../theme';
import { MarkerPortal } from './MarkerPortal';
import { Pin } from './Pin';
import { useLeafletCamera } from './useLeafletCamera';
import { useLeafletInstance } from './useLeafletInstance';

const SELECTED_Z_INDEX_OFFSET = 1000;
const POSITION_Z_INDEX_OFFSET = -1000;

/** On a phone the props cross into a web view, so each is JSON or a top-level function. */
interface Props extends MapViewProps {
  urlTemplate: string;
  attribution: string;
  labels: { zoomIn: string; zoomOut: string; position: string };
  dom?: DOMProps;
}

export default function LeafletMap(props: Props): ReactElement {
  const { markers, position, labels, isStatic = false, onMarkerPress } = props;
  // A web view has no access to the fonts that the app has loaded.
  useFonts({ [fontFamilies.medium]: mediumFont });
  const containerRef = useRef<HTMLDivElement>(null);
  const map = useLeafletInstance(containerRef, props.urlTemplate, isStatic);
  useLeafletCamera(map, props);

  return (
    <div
      className="map-root"
      role={isStatic ? 'img' : 'region'}
      aria-label={props.accessibilityLabel}
      style={themeVariables}
    >
      <div ref={containerRef} className="map-canvas" />
      {map &&
        markers.map((marker) => (
          <MarkerPortal
            key={marker.id}
            map={map}
            lat={marker.lat}
            lon={marker.lon}
            isInteractive={!isStatic}
            zIndexOffset={marker.isSelected ? SELECTED_Z_INDEX_OFFSET : 0}
          >
            <Pin marker={marker} onPress={onMarkerPress} />
          </MarkerPortal>
        ))}
      {map && position && (
        <MarkerPortal
          map={map}
          {...position}
          isInteractive={false}
          zIndexOffset={POSITION_Z_INDEX_OFFSET}
        >
          <div className="map-position" role="img" aria-label={labels.position} />
        </MarkerPortal>
      )}
      {map && !isStatic && (
        <div className="map-zoom">
          <button type="button" aria-label={labels.zoomIn} onClick={() => map.zoomIn()}>
            +
          </button>
          <button type="button" aria-label={labels.zoomOut} onClick={() => map.zoomOut()}>
            −
          </button>
        </div>
      )}
      <div className="map-attribution">{props.attribution}</div>
    </div>
  );
}

const themeVariables = {
  '--brand': palette.brand,
  '--card': palette.card,
  '--recess': palette.recess,
  '--info': palette.info,
  '--info-tint': palette.infoTint,
  '--text-secondary': palette.textSecondary,
  '--shadow': shadows.floating,
  '--font-family': fontFamilies.medium,
  '--touch-size': `${MIN_TOUCH_SIZE}px`,
} as CSSProperties;
