import { isPriceStale } from '@medunitsa/domain/offers/staleness';
import { getCityDayDifference } from '@medunitsa/domain/time/cityTime';
import { formatCityDate, formatCityTime } from '@medunitsa/domain/time/formatCityTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/common/Text';
import { useNow } from '../../hooks/useNow';

interface Props {
  /** Null when the pharmacy has never uploaded stock. */
  pricesUpdatedAt: string | null;
  utcOffsetMinutes: number;
}

export function PriceAgeText({ pricesUpdatedAt, utcOffsetMinutes }: Props): ReactElement {
  const { t } = useTranslation('pharmacy', { keyPrefix: 'prices' });
  const now = useNow();
  if (pricesUpdatedAt === null) return <Text>{t('none')}</Text>;

  function describeUpdate(updatedAt: Date): string {
    const time = formatCityTime(updatedAt, utcOffsetMinutes);
    const dayDifference = getCityDayDifference(updatedAt, now, utcOffsetMinutes);
    if (dayDifference === 0) return t('today', { time });
    if (dayDifference === -1) return t('yesterday', { time });
    return t('earlier', { date: formatCityDate(updatedAt, utcOffsetMinutes), time });
  }

  const updateText = describeUpdate(new Date(pricesUpdatedAt));
  if (!isPriceStale(pricesUpdatedAt, now)) return <Text>{updateText}</Text>;
  return <Text color="warning">{t('stale', { updateText })}</Text>;
}
