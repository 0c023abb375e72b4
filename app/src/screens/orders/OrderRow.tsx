import type { Order } from '@medunitsa/domain/contract/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import { formatTradeNames } from '../../components/cart/lineText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Separator } from '../../components/common/Separator';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { DeadlineNotice } from './DeadlineNotice';
import { OrderStateTag } from './OrderStateTag';
import { formatOrderTime } from './orderTimeText';

export function OrderRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  return (
    <Card testID="order-row" onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Column gap="xs">
        <Row wraps gap="xs" justify="space-between">
          <Text variant="header">{t('number', { number: order.number })}</Text>
          <OrderStateTag status={order.status} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('createdAt', { time: formatOrderTime(order, order.createdAt) })}
        </Text>
      </Column>
      <Separator />
      <Column>
        <Text weight="medium">{order.pharmacy.name}</Text>
        <Text variant="caption" color="textSecondary">
          {order.pharmacy.address}
        </Text>
      </Column>
      <Text>{formatTradeNames(order.items)}</Text>
      {order.status === 'ready' && <DeadlineNotice order={order} />}
      <Row justify="space-between">
        <Text variant="section" color="brand">
          {formatRoubles(order.total)}
        </Text>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}
