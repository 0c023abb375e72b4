import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill } from '../../components/filters/Pill';
import { PillRow } from '../../components/filters/PillRow';
import { SortPills } from '../../components/filters/SortPills';
import { useIsNarrowLayout } from '../../components/layout/useIsNarrowLayout';
import { AnaloguesPill } from '../../components/medicines/AnaloguesPill';
import { spacing } from '../../theme';

interface Props {
  medicineId: string;
  isMapShown: boolean;
  onToggleMap: () => void;
}

export function OffersToolbar({ medicineId, isMapShown, onToggleMap }: Props): ReactElement {
  const { t } = useTranslation('offers');
  const isNarrow = useIsNarrowLayout();
  return (
    <PillRow style={styles.toolbar}>
      {/* Order has no meaning on the map. */}
      {isMapShown ? <AnaloguesPill medicineId={medicineId} /> : <SortPills />}
      <Pill
        variant="action"
        isIconOnly={isNarrow && !isMapShown}
        icon={isMapShown ? 'reorder-three' : 'map-outline'}
        label={t(isMapShown ? 'view.list' : 'view.map')}
        onPress={onToggleMap}
      />
    </PillRow>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between', columnGap: spacing.xs, paddingTop: spacing.xs },
});
