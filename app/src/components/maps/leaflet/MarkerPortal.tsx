import type { Coordinates } from '@medunitsa/domain/geo/distance';
import { divIcon, marker as createMarker, type Map as LeafletInstance } from 'leaflet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

interface Props extends Coordinates {
  map: LeafletInstance;
  isInteractive: boolean;
  zIndexOffset: number;
  children: ReactNode;
}

/** Places `children` at a point. React renders them, because Leaflet treats strings as HTML. */
export function MarkerPortal({
  map,
  lat,
  lon,
  isInteractive,
  zIndexOffset,
  children,
}: Props): ReactElement {
  const [container] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    createMarker([lat, lon], {
      icon: divIcon({ html: container, className: '', iconSize: [0, 0] }),
      interactive: isInteractive,
      keyboard: false,
    }),
  );

  useEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker]);

  useEffect(() => {
    marker.setLatLng([lat, lon]).setZIndexOffset(zIndexOffset);
  }, [marker, lat, lon, zIndexOffset]);

  return createPortal(children, container);
}
