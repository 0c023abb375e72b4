import { WEEKDAYS, type Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import { getCityWeekday } from '@medunitsa/domain/time/cityTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { useNow } from '../../hooks/useNow';
import { WeekdayRow } from './WeekdayRow';

export function HoursCard({ pharmacy }: { pharmacy: Pharmacy }): ReactElement {
  const { t } = useTranslation('pharmacy', { keyPrefix: 'hours' });
  const today = getCityWeekday(useNow(), pharmacy.utcOffsetMinutes);
  return (
    <Card>
      <Column>
        <Text role="heading" variant="header">
          {t('title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('localTime')}
        </Text>
      </Column>
      <Column>
        {WEEKDAYS.map((weekday) => (
          <WeekdayRow
            key={weekday}
            weekday={weekday}
            dayHours={pharmacy.hours[weekday]}
            isToday={weekday === today}
          />
        ))}
      </Column>
    </Card>
  );
}
