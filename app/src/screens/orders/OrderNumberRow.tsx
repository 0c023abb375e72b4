import type { Order } from '@medunitsa/domain/contract/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { OrderStateTag } from './OrderStateTag';

interface Props {
  order: Order;
  /** For a dark background. */
  isInverse?: boolean;
}

export function OrderNumberRow({ order, isInverse }: Props): ReactElement {
  const { t } = useTranslation('orders');
  return (
    <Row wraps justify="space-between">
      <Column>
        <Text variant="caption" color={isInverse ? 'textInverse' : 'textSecondary'}>
          {t('numberCaption')}
        </Text>
        <Text
          selectable
          variant={isInverse ? 'pageTitle' : 'title'}
          color={isInverse ? 'textInverse' : 'brand'}
        >
          {order.number}
        </Text>
      </Column>
      <OrderStateTag status={order.status} />
    </Row>
  );
}
