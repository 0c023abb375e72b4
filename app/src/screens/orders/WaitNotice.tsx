import type { Order } from '@medunitsa/domain/contract/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';

/** Shown while any of `orders` is live but not ready. */
export function WaitNotice({ orders }: { orders: readonly Order[] }): ReactElement | null {
  const { t } = useTranslation('orders');
  const isWaiting = orders.some(({ status }) => status === 'submitted' || status === 'confirmed');
  return isWaiting ? <Notice icon="chatbubble-ellipses-outline" text={t('waitForReady')} /> : null;
}
