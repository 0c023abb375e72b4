import type { CounterPharmacy } from '@medunitsa/domain/contract/counter';
import { isPriceStale } from '@medunitsa/domain/offers/staleness';
import { formatCityDateTime } from '@medunitsa/domain/time/formatCityTime';
import type { FC } from 'hono/jsx';
import { getStockCutoff } from '../../offers/offerVisibility';

interface PharmacyBadgesProps {
  pharmacy: CounterPharmacy;
  now: Date;
}

const OrderingBadge: FC<PharmacyBadgesProps> = ({ pharmacy }) => {
  if (pharmacy.isClosed) return <span class="badge danger">Убрана из справочника</span>;
  if (pharmacy.areOrdersPaused) return <span class="badge warning">Заказы приостановлены</span>;
  return <span class="badge success">Принимает заказы</span>;
};

const PricesBadge: FC<PharmacyBadgesProps> = ({ pharmacy, now }) => {
  const { pricesUpdatedAt, utcOffsetMinutes } = pharmacy;
  if (pricesUpdatedAt === null) return <span class="badge danger">Цены ещё не загружены</span>;

  const text = `Цены получены ${formatCityDateTime(new Date(pricesUpdatedAt), utcOffsetMinutes)}`;
  if (pricesUpdatedAt < getStockCutoff(now)) {
    return <span class="badge danger">{text} — скрыты от покупателей</span>;
  }
  if (isPriceStale(pricesUpdatedAt, now)) {
    return <span class="badge warning">{text} — пора обновить</span>;
  }
  return <span class="badge">{text}</span>;
};

export const PharmacyBadges: FC<PharmacyBadgesProps> = (props) => (
  <p class="row">
    <OrderingBadge {...props} />
    <PricesBadge {...props} />
  </p>
);
