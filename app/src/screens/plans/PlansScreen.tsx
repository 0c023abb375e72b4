import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { SavedDataBanner } from '../../components/feedback/SavedDataBanner';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { FindMedicineButton } from '../../components/search/FindMedicineButton';
import { useCartPlanItems } from '../../hooks/useCartPlanItems';
import { useListOffersQuery } from '../../hooks/useListOffersQuery';
import type { StackScreenProps } from '../../navigation/routes';
import { useList } from '../../store/collectionsStore';
import { useCity } from '../../store/preferencesStore';
import { PlanList } from './PlanList';

export function PlansScreen({ route }: StackScreenProps<'Plans'>): ReactElement {
  const { t } = useTranslation('plans');
  const listId = route.params?.listId;
  const isForCart = listId === undefined;
  const list = useList(listId);
  const listQuery = useListOffersQuery(useCity().id, list?.items ?? []);
  const cartSource = useCartPlanItems(isForCart);
  const listSource = { query: listQuery, items: list?.items.length ? listQuery.data?.items : [] };
  const { query, items } = isForCart ? cartSource : listSource;

  function renderContent(): ReactElement {
    if (!items) return <QueryFallback query={query} />;
    if (items.length > 0) return <PlanList items={items} isForCart={isForCart} />;
    return (
      <StatusMessage
        icon="sparkles-outline"
        title={t('noItems.title')}
        description={t('noItems.description')}
      >
        <FindMedicineButton />
      </StatusMessage>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={isForCart ? t('forCart') : list?.name} />
      {query.data && <SavedDataBanner query={query} savedAt={query.dataUpdatedAt} />}
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
}
