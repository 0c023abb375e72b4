import { formatCityTime } from '@medunitsa/domain/time/formatCityTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Row } from '../layout/Row';

interface Props {
  /** Epoch milliseconds. */
  calledAt: number;
  utcOffsetMinutes: number;
}

export function CalledMark({ calledAt, utcOffsetMinutes }: Props): ReactElement {
  const { t } = useTranslation('call');
  return (
    <Row gap="xs">
      <Icon name="checkmark-done" size={14} />
      <Text variant="caption" weight="medium" color="brand" style={styles.text}>
        {t('calledAt', { time: formatCityTime(new Date(calledAt), utcOffsetMinutes) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
