import { map as createMap, tileLayer, type Map as LeafletInstance } from 'leaflet';
import { useEffect, useState, type RefObject } from 'react';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../../../services/mapView';

/** Null until the container has a size: a web view can load before its native layout. */
export function useLeafletInstance(
  containerRef: RefObject<HTMLDivElement | null>,
  urlTemplate: string,
  isStatic: boolean,
): LeafletInstance | null {
  const [sizedMap, setSizedMap] = useState<LeafletInstance | null>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const map = createMap(container, {
      minZoom: MIN_MAP_ZOOM,
      maxZoom: MAX_MAP_ZOOM,
      keyboard: !isStatic,
      trackResize: false,
      zoomControl: false,
      attributionControl: false,
    });
    tileLayer(urlTemplate).addTo(map);

    const resizeObserver = new ResizeObserver(() => {
      if (container.clientHeight === 0) return;
      map.invalidateSize();
      setSizedMap(map);
    });
    resizeObserver.observe(container);
    return () => {
      resizeObserver.disconnect();
      map.remove();
    };
  }, [containerRef, urlTemplate, isStatic]);

  return sizedMap;
}
