import type { Pack } from '@medunitsa/domain/contract/catalogue';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { OfferSummary } from '@medunitsa/domain/offers/offerSummary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { PillRow } from '../../components/filters/PillRow';
import { AnaloguesPill } from '../../components/medicines/AnaloguesPill';
import { PrescriptionTag } from '../../components/medicines/PrescriptionTag';
import { spacing } from '../../theme';

export function OfferSummaryLine({
  pack,
  summary,
}: {
  pack: Pack;
  summary: OfferSummary;
}): ReactElement {
  const { t } = useTranslation('offers', { keyPrefix: 'summary' });
  const { nearestOpen, pharmacyCount } = summary;
  const lowest = formatRoubles(summary.lowestPrice);
  const highest = formatRoubles(summary.highestPrice);
  const prices = lowest === highest ? lowest : t('priceRange', { lowest, highest });
  return (
    <PillRow>
      <View style={styles.text}>
        <Text weight="semibold">{t('prices', { prices, count: pharmacyCount })}</Text>
        {nearestOpen && pharmacyCount > 1 && (
          <Text variant="caption" color="textSecondary">
            {nearestOpen.extraCost > 0
              ? t('nearestCostsMore', { price: formatRoubles(nearestOpen.extraCost) })
              : t('nearestCostsSame')}
          </Text>
        )}
        <PrescriptionTag pack={pack} />
      </View>
      <AnaloguesPill medicineId={pack.medicineId} />
    </PillRow>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexBasis: 180, paddingVertical: spacing.xs },
});
