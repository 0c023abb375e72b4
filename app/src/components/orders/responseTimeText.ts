import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import { findFirstOpenTime, isOpenAt } from '@medunitsa/domain/hours/openState';
import { i18n } from '../../i18n/i18n';
import { formatNextOpening } from '../pharmacies/openStateLabel';

/** Says when a closed pharmacy will see an order. Null while it is open. */
export function describeResponseTime(pharmacy: Pharmacy, now: Date): string | null {
  if (isOpenAt(pharmacy, now)) return null;
  const opensAt = findFirstOpenTime(pharmacy, now);
  if (opensAt === null) return i18n.t('cart:group.closed');
  const opening = formatNextOpening(opensAt, now, pharmacy.utcOffsetMinutes);
  return i18n.t('cart:group.closedUntil', { opening });
}
