import type { Order } from '@medunitsa/domain/contract/orders';
import { isLiveState } from '@medunitsa/domain/orders/orderStates';
import { formatPhone } from '@medunitsa/domain/phones/phoneFormats';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { PharmacyContact } from '../../components/pharmacies/PharmacyContact';
import { useSavedOrders } from '../../store/ordersStore';
import { palette } from '../../theme';
import { CancelOrderButton } from './CancelOrderButton';
import { OrderContents } from './OrderContents';
import { OrderNotice } from './OrderNotice';
import { OrderNumberRow } from './OrderNumberRow';
import { ReorderButton } from './ReorderButton';
import { Timeline } from './Timeline';
import { WaitNotice } from './WaitNotice';

export function OrderDetail({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { checkoutId, status } = order;
  const orderCount = useSavedOrders().filter((saved) => saved.checkoutId === checkoutId).length;
  return (
    <>
      <Card testID="order-number" style={styles.numberCard}>
        <OrderNumberRow isInverse order={order} />
      </Card>
      <OrderNotice order={order} />
      <WaitNotice orders={[order]} />
      <Card>
        <PharmacyContact
          pharmacy={order.pharmacy}
          callSubject={{ kind: 'order', orderNumber: order.number }}
        />
      </Card>
      <Timeline order={order} />
      <OrderContents order={order} />
      {!isLiveState(status) && (
        <ReorderButton
          order={order}
          mode="same-pharmacy"
          variant={status === 'rejected' ? 'tinted' : 'primary'}
        />
      )}
      <Card>
        <Text role="heading" variant="header">
          {t('recipient')}
        </Text>
        <Column>
          <Text>{order.customerName}</Text>
          <Text>{formatPhone({ number: order.customerPhone })}</Text>
        </Column>
        {order.comment !== '' && <Text color="textSecondary">{order.comment}</Text>}
      </Card>
      {checkoutId !== null && orderCount > 1 && (
        <Button
          isCompact
          variant="tinted"
          label={t('placedTogether', { orderCount })}
          onPress={() => navigation.navigate('Pickup', { checkoutId }, { pop: true })}
        />
      )}
      <CancelOrderButton order={order} />
    </>
  );
}

const styles = StyleSheet.create({
  numberCard: { borderColor: palette.brand, backgroundColor: palette.brand },
});
