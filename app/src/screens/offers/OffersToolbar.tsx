import type { OfferSummary } from '@medunitsa/domain/offers/offerSummary';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/filters/Pill';
import { PillRow } from '../../components/filters/PillRow';
import { SortPills } from '../../components/filters/SortPills';
import { Column } from '../../components/layout/Column';
import { useGutter } from '../../hooks/useGutter';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme';
import { PriceRangeText } from './PriceRangeText';

interface Props {
  /** Replaces the sort on the map, where order has no meaning. */
  summary: OfferSummary | null;
  isMapShown: boolean;
  onToggleMap: () => void;
  children?: ReactNode;
}

export function OffersToolbar({ summary, isMapShown, onToggleMap, children }: Props): ReactElement {
  const { t } = useTranslation('offers');
  const gutter = useGutter();
  return (
    <View style={[styles.toolbar, { paddingHorizontal: gutter }]}>
      <PillRow style={styles.firstRow}>
        {isMapShown ? (
          <Column fills>
            {summary && (
              <PriceRangeText summary={summary} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />
            )}
          </Column>
        ) : (
          <SortPills />
        )}
        <Pill
          variant="action"
          icon={isMapShown ? 'reorder-three' : 'map-outline'}
          label={t(isMapShown ? 'view.list' : 'view.map')}
          onPress={onToggleMap}
        />
      </PillRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: spacing.xs },
  firstRow: { justifyContent: 'space-between', columnGap: spacing.xs },
});
