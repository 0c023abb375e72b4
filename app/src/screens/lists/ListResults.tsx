import type { MedList } from '@medunitsa/domain/contract/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartOverlay } from '../../components/cart/CartOverlay';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { SavedDataBanner } from '../../components/feedback/SavedDataBanner';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useListOffersQuery } from '../../hooks/useListOffersQuery';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useCity } from '../../store/preferencesStore';
import { ResultList } from './ResultList';

export function ListResults({ list }: { list: MedList }): ReactElement {
  const { t } = useTranslation('lists');
  const city = useCity();
  const query = useListOffersQuery(city.id, list.items);
  useRefetchOnReturn(query.refetch);
  return (
    <Screen>
      <ScreenHeader title={list.name} subtitle={city.name} />
      {query.data ? (
        <>
          <SavedDataBanner query={query} savedAt={query.dataUpdatedAt} />
          <ResultList listId={list.id} items={query.data.items} refetch={query.refetch} />
        </>
      ) : (
        <ScrollContent overlay="cart">
          {list.items.length > 0 ? (
            <QueryFallback query={query} />
          ) : (
            <StatusMessage
              icon="medkit-outline"
              title={t('detail.emptyTitle')}
              description={t('detail.emptyDescription')}
            />
          )}
        </ScrollContent>
      )}
      <CartOverlay />
    </Screen>
  );
}
