import type { Order } from '@medunitsa/domain/contract/orders';
import { isLiveState } from '@medunitsa/domain/orders/orderStates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatTradeNames } from '../../components/cart/lineText';
import { PrescriptionReminder } from '../../components/cart/PrescriptionReminder';
import { TotalRow } from '../../components/cart/TotalRow';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Separator } from '../../components/common/Separator';
import { Text } from '../../components/common/Text';
import { Row } from '../../components/layout/Row';
import { PharmacyContact } from '../../components/pharmacies/PharmacyContact';
import { CancelOrderButton } from './CancelOrderButton';
import { OrderNotice } from './OrderNotice';
import { OrderNumberRow } from './OrderNumberRow';

export function PickupCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const isLive = isLiveState(order.status);
  return (
    <Card testID="pickup-order">
      <OrderNumberRow order={order} />
      <Separator />
      <PharmacyContact
        pharmacy={order.pharmacy}
        callSubject={{ kind: 'order', orderNumber: order.number }}
      />
      <OrderNotice order={order} />
      <Separator />
      <Text>{formatTradeNames(order.items)}</Text>
      {isLive && <PrescriptionReminder lines={order.items} />}
      <TotalRow label={t(isLive ? 'totalDue' : 'total')} total={order.total} />
      <Row wraps justify="flex-end">
        <Button
          isCompact
          variant="tinted"
          label={t('details')}
          accessibilityLabel={`${t('details')}: ${order.number}`}
          onPress={() => navigation.navigate('Order', { orderId: order.id })}
          style={styles.details}
        />
        <CancelOrderButton order={order} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1 },
});
