import type { Order } from '@medunitsa/domain/contract/orders';
import { isLiveState } from '@medunitsa/domain/orders/orderStates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { joinWithDots } from '../../i18n/textFormat';
import { useSavedOrders } from '../../store/ordersStore';
import { palette } from '../../theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Text } from '../common/Text';
import { Column } from '../layout/Column';
import { Decoration } from '../layout/Decoration';
import { Row } from '../layout/Row';

function describeLiveOrders(orders: readonly Order[]): { title: string; caption: string } {
  if (orders.length === 1) {
    const [{ status, number, pharmacy }] = orders;
    return {
      title: i18n.t(`orders:states.${status}`),
      caption: joinWithDots(
        i18n.t('orders:number', { number }),
        `${pharmacy.name}, ${pharmacy.address}`,
      ),
    };
  }
  const readyCount = orders.filter((order) => order.status === 'ready').length;
  return {
    title: i18n.t('orders:live.count', { count: orders.length }),
    caption:
      readyCount > 0
        ? i18n.t('orders:live.readyCount', { readyCount, orderCount: orders.length })
        : i18n.t('orders:live.noneReady'),
  };
}

export function LiveOrderCard(): ReactElement | null {
  const navigation = useNavigation();
  const liveOrders = useSavedOrders().filter((order) => isLiveState(order.status));
  if (liveOrders.length === 0) return null;

  function openLiveOrders(): void {
    const [{ id, checkoutId }] = liveOrders;
    if (liveOrders.length === 1) navigation.navigate('Order', { orderId: id });
    else if (checkoutId !== null && liveOrders.every((order) => order.checkoutId === checkoutId))
      navigation.navigate('Pickup', { checkoutId });
    else navigation.navigate('MyOrders');
  }

  const { title, caption } = describeLiveOrders(liveOrders);
  return (
    <Card testID="live-order" onPress={openLiveOrders} style={styles.card}>
      <Row gap="md">
        <Decoration>
          <IconDisc icon="bag-check-outline" tone="success" />
        </Decoration>
        <Column fills>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: palette.success },
});
