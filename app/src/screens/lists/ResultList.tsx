import type { ListItemOffers } from '@medunitsa/domain/contract/listSearch';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FilterPills } from '../../components/filters/FilterPills';
import { NoOpenPharmacies } from '../../components/filters/NoOpenPharmacies';
import { SortPills } from '../../components/filters/SortPills';
import { Column } from '../../components/layout/Column';
import { ListGap } from '../../components/layout/ListGap';
import { MedicalDisclaimer } from '../../components/medicines/MedicalDisclaimer';
import { PlansCard } from '../../components/plans/PlansCard';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScrollProps } from '../../hooks/useScrollProps';
import { spacing } from '../../theme';
import { NoListOffers } from './NoListOffers';
import { ResultCard } from './ResultCard';
import { useListRows } from './useListRows';

interface Props {
  listId: string;
  items: ListItemOffers[];
  refetch: () => Promise<unknown>;
}

export function ResultList({ listId, items, refetch }: Props): ReactElement {
  const { candidateRows, rows } = useListRows(items);
  const scrollProps = useScrollProps('cart');
  const pullToRefresh = usePullToRefresh(refetch);
  const hasOffers = candidateRows.length > 0;
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.pharmacy.id}
      renderItem={({ item: row }) => <ResultCard row={row} rows={rows} items={items} />}
      // By default the list follows its first visible row through a re-sort.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ListGap}
      ListHeaderComponent={
        hasOffers ? (
          <Column gap="sm" style={styles.header}>
            <Column>
              <SortPills />
              <FilterPills />
            </Column>
            {rows.length > 0 && <PlansCard items={items} listId={listId} />}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        hasOffers ? <NoOpenPharmacies candidates={candidateRows} /> : <NoListOffers items={items} />
      }
      ListFooterComponent={MedicalDisclaimer}
      {...scrollProps}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
