import { isOpenAt } from '@medunitsa/domain/hours/openState';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { Kopecks } from '@medunitsa/domain/money/kopecks';
import type { OfferRow } from '@medunitsa/domain/offers/offerRows';
import { i18n } from '../../i18n/i18n';
import type { MapMarker } from '../../services/mapView';
import type { OfferCluster } from './offerClusters';

const t = i18n.getFixedT(null, 'map', 'pin');

interface MarkerContext {
  lowestPrice: Kopecks;
  selectedPharmacyId: string | undefined;
  now: Date;
}

function describeRows(
  rows: readonly OfferRow[],
  { lowestPrice, now }: MarkerContext,
): Pick<MapMarker, 'label' | 'caption' | 'tone'> {
  const [{ pharmacy, offer }] = rows;
  const price = formatRoubles(offer.price);
  const isCheapest = offer.price === lowestPrice;
  const tone = isCheapest ? 'success' : 'brand';
  if (rows.length > 1)
    return {
      label: t('priceFrom', { price }),
      caption: t('pharmacyCount', { count: rows.length }),
      tone,
    };
  if (!isOpenAt(pharmacy, now)) return { label: price, caption: t('closed'), tone: 'warning' };
  return { label: price, caption: isCheapest ? t('cheapest') : undefined, tone };
}

export function buildOfferMarker(
  { id, lat, lon, rows }: OfferCluster,
  context: MarkerContext,
): MapMarker {
  const { label, caption, tone } = describeRows(rows, context);
  const { name, address } = rows[0].pharmacy;
  const labelParts = rows.length > 1 ? [caption, label] : [label, name, address, caption];
  return {
    id,
    lat,
    lon,
    label,
    caption,
    tone,
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
    isSelected: rows.some(({ pharmacy }) => pharmacy.id === context.selectedPharmacyId),
  };
}
