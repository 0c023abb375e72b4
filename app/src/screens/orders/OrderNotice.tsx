import type { Order } from '@medunitsa/domain/contract/orders';
import { getOrderDelay } from '@medunitsa/domain/orders/orderDelay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../components/call/CallButton';
import { Notice } from '../../components/feedback/Notice';
import { describeResponseTime } from '../../components/orders/responseTimeText';
import { useNow } from '../../hooks/useNow';
import { CancelOrderButton } from './CancelOrderButton';
import { DeadlineNotice } from './DeadlineNotice';
import { RejectionNotice } from './RejectionNotice';

/** What needs the shopper's attention: a deadline, a rejection, a delay or a closed pharmacy. */
export function OrderNotice({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('orders');
  const now = useNow();
  const { status, pharmacy, number: orderNumber } = order;
  if (status === 'ready') return <DeadlineNotice order={order} />;
  if (status === 'rejected') return <RejectionNotice order={order} />;

  const delay = getOrderDelay(order, now);
  if (delay) {
    return (
      <Notice tone="warning" icon="time-outline" title={t(`delay.${delay}`)} text={t('delay.text')}>
        <CallButton
          variant="primary"
          pharmacy={pharmacy}
          subject={{ kind: 'order', orderNumber }}
        />
        <CancelOrderButton order={order} reordersElsewhere />
      </Notice>
    );
  }
  const responseTime = status === 'submitted' ? describeResponseTime(pharmacy, now) : null;
  if (responseTime === null) return null;
  return <Notice tone="warning" icon="moon-outline" text={responseTime} />;
}
