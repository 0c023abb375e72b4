import {
  getFavouriteMedicineIds,
  getPackMedicineIds,
} from '@medunitsa/domain/sync/documentQueries';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { SavedCollectionsBanner } from '../../components/collections/SavedCollectionsBanner';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { ListGap } from '../../components/layout/ListGap';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useCollectionPacksQuery } from '../../hooks/useCollectionPacksQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useScrollProps } from '../../hooks/useScrollProps';
import { usePackEntries } from '../../store/collectionPacksStore';
import { useCollectionsStore } from '../../store/collectionsStore';
import { useCity } from '../../store/preferencesStore';
import { FavouriteCard } from './FavouriteCard';
import { NoFavourites } from './NoFavourites';
import { UnloadedFavouritesNotice } from './UnloadedFavouritesNotice';

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation('favourites');
  const city = useCity();
  const medicineIds = useCollectionsStore(
    useShallow(({ document }) => getFavouriteMedicineIds(document)),
  );
  const entries = usePackEntries(medicineIds);
  const query = useCollectionPacksQuery();
  const scrollProps = useScrollProps('tabBar');
  const pullToRefresh = usePullToRefresh(query.refetch);
  useRefetchOnReturn(query.refetch);

  const loadedIds = new Set(entries.flatMap(({ pack }) => getPackMedicineIds(pack)));
  const unloadedCount = query.isSuccess ? 0 : medicineIds.filter((id) => !loadedIds.has(id)).length;
  const hasEntries = entries.length > 0;
  return (
    <Screen>
      <ScreenHeader
        isRoot
        title={t('title')}
        subtitle={hasEntries ? t('pricesIn', { city: city.namePrepositional }) : undefined}
      />
      {hasEntries && <SavedCollectionsBanner />}
      <FlashList
        data={entries}
        keyExtractor={({ pack }) => pack.medicineId}
        renderItem={({ item }) => <FavouriteCard entry={item} />}
        // By default a row added at the top would be out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={unloadedCount > 0 ? <QueryFallback query={query} /> : <NoFavourites />}
        ListFooterComponent={
          hasEntries && query.isError ? <UnloadedFavouritesNotice count={unloadedCount} /> : null
        }
        {...scrollProps}
        {...pullToRefresh}
      />
    </Screen>
  );
}
