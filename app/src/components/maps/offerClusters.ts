import type { Coordinates } from '@medunitsa/domain/geo/distance';
import { compareByPrice, sortOfferRows, type OfferRow } from '@medunitsa/domain/offers/offerRows';
import Supercluster from 'supercluster';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, type MapViewport } from '../../services/mapView';

const TILE_SIZE_PX = 256;
/** About the width of a price pin. */
const CLUSTER_RADIUS_PX = 80;
/** The share of the viewport added on each side, so that pins are in place before a pan ends. */
const VIEWPORT_MARGIN_RATIO = 0.5;

type OfferIndex = Supercluster<{ row: OfferRow }, object>;

/** One pin: a pharmacy, or several that are too close to draw apart. */
export interface OfferCluster extends Coordinates {
  /** The id of the cheapest pharmacy. */
  id: string;
  /** Cheapest first. */
  rows: OfferRow[];
  /** The zoom at which the cluster splits. Null when it never does. */
  expansionZoom: number | null;
}

export function createOfferIndex(rows: readonly OfferRow[]): OfferIndex {
  const index: OfferIndex = new Supercluster({
    extent: TILE_SIZE_PX,
    radius: CLUSTER_RADIUS_PX,
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
  });
  // Clusters depend on the input order, and must not change with the list's sort.
  return index.load(
    sortOfferRows(rows, 'price').map((row) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [row.pharmacy.lon, row.pharmacy.lat] },
      properties: { row },
    })),
  );
}

export function listOfferClusters(
  index: OfferIndex,
  { bounds, zoom }: MapViewport,
): OfferCluster[] {
  const { west, south, east, north } = bounds;
  const lonMargin = (east - west) * VIEWPORT_MARGIN_RATIO;
  const latMargin = (north - south) * VIEWPORT_MARGIN_RATIO;
  const features = index.getClusters(
    [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin],
    zoom,
  );
  return features.map(({ geometry, properties }) => {
    if ('row' in properties) {
      const { id, lat, lon } = properties.row.pharmacy;
      return { id, lat, lon, rows: [properties.row], expansionZoom: null };
    }
    const [lon, lat] = geometry.coordinates;
    const rows = index
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties.row)
      .sort(compareByPrice);
    const splitZoom = index.getClusterExpansionZoom(properties.cluster_id);
    const expansionZoom = splitZoom <= MAX_MAP_ZOOM ? splitZoom : null;
    return { id: rows[0].pharmacy.id, lat, lon, rows, expansionZoom };
  });
}
