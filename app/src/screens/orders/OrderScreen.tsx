import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useOrdersQuery } from '../../hooks/useOrdersQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { StackScreenProps } from '../../navigation/routes';
import { useSavedOrders } from '../../store/ordersStore';
import { OrderDetail } from './OrderDetail';
import { OrdersBanner } from './OrdersBanner';
import { OrdersFallback } from './OrdersFallback';

export function OrderScreen({ route }: StackScreenProps<'Order'>): ReactElement {
  const { t } = useTranslation('orders');
  const query = useOrdersQuery();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const order = useSavedOrders().find(({ id }) => id === route.params.orderId);
  return (
    <Screen>
      <ScreenHeader title={t('orderTitle')} />
      <OrdersBanner query={query} />
      <ScrollContent refreshControl={<RefreshControl {...pullToRefresh} />}>
        {order ? <OrderDetail order={order} /> : <OrdersFallback query={query} />}
      </ScrollContent>
    </Screen>
  );
}
