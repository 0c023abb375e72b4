import type { DayHours, Weekday } from '@medunitsa/domain/contract/pharmacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { palette, radii, spacing } from '../../theme';

interface Props {
  weekday: Weekday;
  dayHours: DayHours | null;
  isToday: boolean;
}

export function WeekdayRow({ weekday, dayHours, isToday }: Props): ReactElement {
  const { t } = useTranslation('pharmacy');

  function describeHours(): string {
    if (dayHours === null) return t('hours.dayOff');
    const { open, close } = dayHours;
    return open === '00:00' && close === '24:00' ? t('state.alwaysOpen') : `${open}–${close}`;
  }

  const weekdayName = t(`weekdays.${weekday}`);
  const textProps = isToday ? ({ weight: 'semibold', color: 'brand' } as const) : {};
  return (
    <Column accessible testID="weekday-row" style={[styles.row, isToday && styles.today]}>
      <Row wraps justify="space-between">
        <Text {...textProps}>
          {isToday ? t('hours.today', { weekday: weekdayName }) : weekdayName}
        </Text>
        <Text {...textProps}>{describeHours()}</Text>
      </Row>
      {dayHours?.breaks?.map(({ start, end }) => (
        <Text key={start} variant="caption" color="textSecondary" align="right">
          {t('hours.break', { start, end })}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.sm, padding: spacing.sm, borderRadius: radii.field },
  today: { backgroundColor: palette.brandSelected },
});
