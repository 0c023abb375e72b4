import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { OfferRow } from '@medunitsa/domain/offers/offerRows';
import type { OfferSummary } from '@medunitsa/domain/offers/offerSummary';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MedicalDisclaimer } from '../../components/medicines/MedicalDisclaimer';
import { OfferListRow } from '../../components/offers/OfferListRow';
import { useDistanceFormatter } from '../../hooks/useDistanceFormatter';
import { useGutter } from '../../hooks/useGutter';
import { useOfferFilters } from '../../hooks/useOfferFilters';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useMakerFilter } from '../../store/makerFilterStore';
import { usePreferencesStore } from '../../store/preferencesStore';
import { spacing } from '../../theme';

const DRAW_DISTANCE = 250;

interface Props {
  pack: Pack;
  rows: readonly OfferRow[];
  summary: OfferSummary | null;
  header?: ReactElement;
  emptyMessage: ReactElement;
  refetch: () => Promise<unknown>;
}

export function OfferList({
  pack,
  rows,
  summary,
  header,
  emptyMessage,
  refetch,
}: Props): ReactElement {
  const listRef = useRef<FlashListRef<OfferRow>>(null);
  const { contentContainerStyle, ...scrollProps } = useScrollProps('cart');
  const gutter = useGutter();
  const pullToRefresh = usePullToRefresh(refetch);
  const formatDistanceLabel = useDistanceFormatter();
  const sort = usePreferencesStore((state) => state.sort);
  const filters = useOfferFilters();
  const makerFilter = useMakerFilter(pack.medicineId);
  const [expandedIds, setExpandedIds] = useState<string[]>([]);

  useLayoutEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [sort, filters, makerFilter]);

  const toggleRow = useCallback((pharmacyId: string) => {
    setExpandedIds((ids) =>
      ids.includes(pharmacyId) ? ids.filter((id) => id !== pharmacyId) : [...ids, pharmacyId],
    );
  }, []);

  const hasAlternatives = rows.length > 1;
  return (
    <FlashList
      ref={listRef}
      testID="offer-list"
      data={rows}
      keyExtractor={(row) => row.pharmacy.id}
      renderItem={({ item: row }) => (
        <OfferListRow
          row={row}
          pack={pack}
          rows={rows}
          distanceLabel={formatDistanceLabel(row.distanceKm)}
          isCheapest={hasAlternatives && row === summary?.cheapestRow}
          isNearest={hasAlternatives && row === summary?.nearestRow}
          isExpanded={expandedIds.includes(row.pharmacy.id)}
          onToggle={toggleRow}
        />
      )}
      drawDistance={DRAW_DISTANCE}
      // By default the list follows its first visible row through a re-sort.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyMessage}
      ListFooterComponent={MedicalDisclaimer}
      // Rows have their own padding, and reach the edges of a phone.
      contentContainerStyle={[
        contentContainerStyle,
        { paddingTop: 0, paddingHorizontal: gutter - spacing.lg },
      ]}
      ListHeaderComponentStyle={styles.padded}
      ListFooterComponentStyle={styles.padded}
      {...scrollProps}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg },
});
