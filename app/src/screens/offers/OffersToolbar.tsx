import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/filters/Pill';
import { PillRow } from '../../components/filters/PillRow';
import { SortPills } from '../../components/filters/SortPills';
import { useGutter } from '../../hooks/useGutter';
import { spacing } from '../../theme';

interface Props {
  isMapShown: boolean;
  onToggleMap: () => void;
  children?: ReactNode;
}

export function OffersToolbar({ isMapShown, onToggleMap, children }: Props): ReactElement {
  const { t } = useTranslation('offers');
  const gutter = useGutter();
  return (
    <View style={[styles.toolbar, { paddingHorizontal: gutter }]}>
      <PillRow style={styles.sortRow}>
        <SortPills />
        <Pill
          variant="action"
          icon={isMapShown ? 'list' : 'map-outline'}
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
  sortRow: { justifyContent: 'space-between', columnGap: spacing.xs },
});
