import { sumLineTotals } from '@medunitsa/domain/money/kopecks';
import { isLiveState } from '@medunitsa/domain/orders/orderStates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { TotalWithAction } from '../../components/cart/TotalWithAction';
import { Button } from '../../components/common/Button';
import { BottomBar } from '../../components/layout/BottomBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import { useOrdersQuery } from '../../hooks/useOrdersQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { StackScreenProps } from '../../navigation/routes';
import { useSavedOrders } from '../../store/ordersStore';
import { OrdersBanner } from './OrdersBanner';
import { OrdersFallback } from './OrdersFallback';
import { PickupCard } from './PickupCard';
import { PlacedHeading } from './PlacedHeading';
import { WaitNotice } from './WaitNotice';

/** The orders that were placed together. */
export function PickupScreen({ route }: StackScreenProps<'Pickup'>): ReactElement {
  const { t } = useTranslation('orders');
  const { checkoutId, isJustPlaced } = route.params;
  const query = useOrdersQuery();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const openSearch = useOpenSearch();
  const orders = useSavedOrders()
    .filter((order) => order.checkoutId === checkoutId)
    .reverse();
  const liveOrders = orders.filter((order) => isLiveState(order.status));
  const areAllLive = orders.length > 0 && liveOrders.length === orders.length;
  return (
    <Screen>
      <ScreenHeader title={t('pickup.title')} />
      <OrdersBanner query={query} />
      <ScrollContent refreshControl={<RefreshControl {...pullToRefresh} />}>
        {orders.length === 0 && <OrdersFallback query={query} />}
        {isJustPlaced && areAllLive && <PlacedHeading orderCount={orders.length} />}
        <WaitNotice orders={orders} />
        {orders.map((order) => (
          <PickupCard key={order.id} order={order} />
        ))}
      </ScrollContent>
      {liveOrders.length > 0 && (
        <BottomBar>
          <TotalWithAction
            label={t('pickup.totalDue')}
            total={sumLineTotals(liveOrders.flatMap((order) => order.items))}
          >
            <Button label={t('pickup.done')} onPress={openSearch} />
          </TotalWithAction>
        </BottomBar>
      )}
    </Screen>
  );
}
