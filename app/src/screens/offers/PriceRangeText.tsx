import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { OfferSummary } from '@medunitsa/domain/offers/offerSummary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextProps } from 'react-native';
import { Text } from '../../components/common/Text';

interface Props extends Pick<TextProps, 'maxFontSizeMultiplier'> {
  summary: OfferSummary;
}

/** «90 ₽ – 150 ₽ в 3 аптеках» */
export function PriceRangeText({ summary, ...textProps }: Props): ReactElement {
  const { t } = useTranslation('offers', { keyPrefix: 'summary' });
  const lowest = formatRoubles(summary.lowestPrice);
  const highest = formatRoubles(summary.highestPrice);
  const prices = lowest === highest ? lowest : t('priceRange', { lowest, highest });
  return (
    <Text weight="semibold" {...textProps}>
      {t('prices', { prices, count: summary.pharmacyCount })}
    </Text>
  );
}
