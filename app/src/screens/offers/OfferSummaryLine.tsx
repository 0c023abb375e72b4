import type { Pack } from '@medunitsa/domain/contract/catalogue';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { OfferSummary } from '@medunitsa/domain/offers/offerSummary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { PillRow } from '../../components/filters/PillRow';
import { useTextColumnStyle } from '../../components/layout/useTextColumnStyle';
import { AnaloguesPill } from '../../components/medicines/AnaloguesPill';
import { PrescriptionTag } from '../../components/medicines/PrescriptionTag';
import { spacing } from '../../theme';
import { PriceRangeText } from './PriceRangeText';

interface Props {
  pack: Pack;
  summary: OfferSummary;
}

export function OfferSummaryLine({ pack, summary }: Props): ReactElement {
  const { t } = useTranslation('offers', { keyPrefix: 'summary' });
  const columnStyle = useTextColumnStyle(180);
  const { nearestOpen, pharmacyCount } = summary;
  return (
    <PillRow style={styles.line}>
      <View style={columnStyle}>
        <PriceRangeText summary={summary} />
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
  line: { paddingBottom: spacing.xs },
});
