import { isLiveState } from '@medunitsa/domain/orders/orderStates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { useSavedOrders } from '../../store/ordersStore';
import { palette } from '../../theme';

/** The numbers of the groups that have already left the cart as orders. */
export function PlacedOrdersNotice({ checkoutId }: { checkoutId: string }): ReactElement | null {
  const { t } = useTranslation('cart');
  const navigation = useNavigation();
  const orderTexts = useSavedOrders()
    .filter((order) => order.checkoutId === checkoutId && isLiveState(order.status))
    .map(({ number, pharmacy }) =>
      t('placed.order', { number, pharmacy: pharmacy.name, address: pharmacy.address }),
    );
  if (orderTexts.length === 0) return null;
  return (
    <Notice
      tone="success"
      icon="checkmark-circle"
      title={t('placed.title')}
      text={orderTexts.join('\n')}
    >
      <Button
        isCompact
        variant="plain"
        label={t('placed.open')}
        onPress={() => navigation.navigate('Pickup', { checkoutId })}
        style={styles.button}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: palette.card },
});
