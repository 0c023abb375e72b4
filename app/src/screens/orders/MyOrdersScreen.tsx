import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { ListGap } from '../../components/layout/ListGap';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { FindMedicineButton } from '../../components/search/FindMedicineButton';
import { useOrdersQuery } from '../../hooks/useOrdersQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useOrdersStore, useSavedOrders } from '../../store/ordersStore';
import { getDefaultCategory, selectCategoryOrders, type OrderCategory } from './orderCategories';
import { OrderRow } from './OrderRow';
import { OrdersBanner } from './OrdersBanner';
import { OrdersFallback } from './OrdersFallback';
import { OrderTabs } from './OrderTabs';

export function MyOrdersScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const query = useOrdersQuery();
  const orders = useSavedOrders();
  const savedAt = useOrdersStore((state) => state.savedAt);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const scrollProps = useScrollProps();
  const [chosenCategory, setChosenCategory] = useState<OrderCategory | null>(null);
  const category = chosenCategory ?? getDefaultCategory(orders);

  if (savedAt === null) {
    return (
      <Screen>
        <ScreenHeader title={t('title')} />
        <ScrollContent>
          <OrdersFallback query={query} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <OrderTabs orders={orders} selectedCategory={category} onSelect={setChosenCategory} />
      <OrdersBanner query={query} />
      <FlashList
        key={category}
        data={selectCategoryOrders(orders, category)}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => <OrderRow order={item} />}
        ItemSeparatorComponent={ListGap}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <StatusMessage
            icon="receipt-outline"
            title={t(`empty.${category}`)}
            description={t('empty.description')}
          >
            <FindMedicineButton />
          </StatusMessage>
        }
        {...scrollProps}
        {...pullToRefresh}
      />
    </Screen>
  );
}
