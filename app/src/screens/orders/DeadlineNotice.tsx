import type { Order } from '@medunitsa/domain/contract/orders';
import { getPickupWarning } from '@medunitsa/domain/orders/orderDelay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useNow } from '../../hooks/useNow';
import { formatOrderTime } from './orderTimeText';

export function DeadlineNotice({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('orders');
  const warning = getPickupWarning(order, useNow());
  if (order.pickupBy === null) return null;

  const time = formatOrderTime(order, order.pickupBy);
  if (warning?.kind === 'closed-until-deadline') {
    return (
      <Notice
        tone="warning"
        icon="alarm-outline"
        title={t('deadline.closedTitle')}
        text={t('deadline.closedText', { time })}
      />
    );
  }
  if (warning?.kind === 'closes-before-deadline') {
    return (
      <Notice
        tone="warning"
        icon="alarm-outline"
        title={t('deadline.title', { time: formatOrderTime(order, warning.closesAt) })}
        text={t('deadline.closesEarlier', { time })}
      />
    );
  }
  return (
    <Notice
      tone="success"
      icon="bag-check-outline"
      title={t('deadline.title', { time })}
      text={t('deadline.text')}
    />
  );
}
