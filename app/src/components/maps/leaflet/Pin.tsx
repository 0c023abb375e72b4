import type { CSSProperties, ReactElement } from 'react';
import type { MapMarker } from '../../../services/mapView';
import { palette } from '../../../theme';

interface Props {
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

export function Pin({ marker, onPress }: Props): ReactElement {
  const { id, label, caption, accessibilityLabel, tone, isSelected } = marker;
  const bubble = (
    <span
      className="map-pin-bubble"
      data-selected={isSelected}
      style={{ '--tone': palette[tone] } as CSSProperties}
    >
      <span className="map-pin-label">{label}</span>
      {caption && <span className="map-pin-caption">{caption}</span>}
    </span>
  );
  if (!onPress)
    return (
      <div className="map-pin" data-testid="map-marker">
        {bubble}
      </div>
    );
  return (
    <button
      type="button"
      className="map-pin"
      data-testid="map-marker"
      aria-label={accessibilityLabel}
      aria-current={isSelected}
      onClick={() => onPress(id)}
    >
      {bubble}
    </button>
  );
}
