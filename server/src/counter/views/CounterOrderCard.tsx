import type { CounterOrder } from '@medunitsa/domain/contract/counter';
import type { Order, OrderState } from '@medunitsa/domain/contract/orders';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import { getOrderDelay, type OrderDelay } from '@medunitsa/domain/orders/orderDelay';
import { buildTelUrl, formatPhone } from '@medunitsa/domain/phones/phoneFormats';
import { formatCityDateTime } from '@medunitsa/domain/time/formatCityTime';
import type { FC } from 'hono/jsx';
import { OrderActions } from './OrderActions';
import { OrderLineRow } from './OrderLineRow';

const STATE_BADGES: Record<OrderState, { label: string; className: string }> = {
  submitted: { label: 'Ждёт подтверждения', className: 'badge accent' },
  confirmed: { label: 'Подтверждён', className: 'badge information' },
  ready: { label: 'Готов к выдаче', className: 'badge success' },
  completed: { label: 'Получен', className: 'badge' },
  rejected: { label: 'Отклонён', className: 'badge danger' },
  cancelled: { label: 'Отменён', className: 'badge warning' },
  expired: { label: 'Срок брони истёк', className: 'badge warning' },
};

const DELAY_WARNINGS: Record<OrderDelay, string> = {
  unanswered: 'Покупатель ждёт ответа больше 10 минут.',
  'not-ready': 'Заказ подтверждён больше суток назад и всё ещё не готов.',
};

const ShopperContact: FC<{ order: Order }> = ({ order }) => {
  if (order.userId === null) return <p class="secondary">Покупатель удалил свой аккаунт.</p>;
  const phone = { number: order.customerPhone, extension: null };
  return (
    <div>
      <p class="split">
        <span>{order.customerName}</span>
        <a class="phone" href={buildTelUrl(phone)}>
          {formatPhone(phone)}
        </a>
      </p>
      {order.comment && <p class="notice comment">Комментарий: {order.comment}</p>}
    </div>
  );
};

interface CounterOrderCardProps {
  order: CounterOrder;
  showsPharmacy: boolean;
  now: Date;
}

export const CounterOrderCard: FC<CounterOrderCardProps> = ({ order, showsPharmacy, now }) => {
  const { pharmacy, status } = order;
  const delay = getOrderDelay(order, now);
  const formatTime = (timestamp: string): string =>
    formatCityDateTime(new Date(timestamp), pharmacy.utcOffsetMinutes);
  return (
    <article id={`order-${order.id}`} class="card stack" data-status={status}>
      <div class="stack order-summary">
        <div>
          <div class="split">
            <h3>№ {order.number}</h3>
            <span class={STATE_BADGES[status].className}>{STATE_BADGES[status].label}</span>
          </div>
          <p class="secondary">Оформлен {formatTime(order.createdAt)}</p>
          {showsPharmacy && (
            <p>
              {pharmacy.name}, {pharmacy.address}
            </p>
          )}
        </div>
        {delay && <p class="notice warning">{DELAY_WARNINGS[delay]}</p>}
        {status === 'ready' && order.pickupBy && (
          <p class="notice success">Бронь до {formatTime(order.pickupBy)}</p>
        )}
        {order.rejectionReason && <p class="notice danger">Причина: {order.rejectionReason}</p>}
        <ul class="stack order-lines">
          {order.items.map((line) => (
            <OrderLineRow
              line={line}
              shortage={order.shortages.find(({ medicineId }) => medicineId === line.medicineId)}
            />
          ))}
        </ul>
        <div>
          <p class="split">
            <span class="secondary">Сумма</span>
            <span class="total">{formatRoubles(order.total)}</span>
          </p>
          <ShopperContact order={order} />
        </div>
      </div>
      <OrderActions order={order} />
    </article>
  );
};
