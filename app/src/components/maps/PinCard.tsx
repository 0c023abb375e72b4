import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { OfferRow } from '@medunitsa/domain/offers/offerRows';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDistanceFormatter } from '../../hooks/useDistanceFormatter';
import { palette, radii, shadows, spacing } from '../../theme';
import { IconButton } from '../common/IconButton';
import { OfferListRow } from '../offers/OfferListRow';

interface Props {
  pack: Pack;
  row: OfferRow;
  /** The whole list, from which a call offers the next pharmacy. */
  rows: readonly OfferRow[];
  isCheapest: boolean;
  onClose: () => void;
  /** Shown at the foot of the card. */
  children?: ReactNode;
}

/** The list's own row for the tapped pin, with a close button above it. */
export function PinCard({ onClose, children, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation('map');
  const formatDistanceLabel = useDistanceFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <View style={styles.closeButton}>
        <IconButton icon="close" color="text" label={t('closeCard')} onPress={onClose} />
      </View>
      <View testID="pin-card" style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <OfferListRow
            {...rowProps}
            distanceLabel={formatDistanceLabel(rowProps.row.distanceKm)}
            isNearest={false}
            isExpanded={isExpanded}
            onToggle={() => setIsExpanded(!isExpanded)}
          />
        </ScrollView>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  closeButton: {
    alignSelf: 'flex-start',
    borderRadius: radii.pill,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
  },
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
  },
  // The negative margin hides the row's top separator.
  content: { marginTop: -1, paddingBottom: spacing.xs },
});
