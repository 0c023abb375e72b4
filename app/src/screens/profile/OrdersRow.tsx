import { isLiveState } from '@medunitsa/domain/orders/orderStates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedOrders } from '../../store/ordersStore';
import { MenuRow } from './MenuRow';

export function OrdersRow(): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const liveOrderCount = useSavedOrders().filter(({ status }) => isLiveState(status)).length;
  return (
    <MenuRow
      icon="receipt-outline"
      title={t('orders.title')}
      description={liveOrderCount > 0 ? t('orders.live', { count: liveOrderCount }) : undefined}
      onPress={() => navigation.navigate('MyOrders')}
    />
  );
}
