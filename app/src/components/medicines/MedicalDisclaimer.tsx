import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../common/Text';

export function MedicalDisclaimer(): ReactElement {
  const { t } = useTranslation('medicine');
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.text}>
      {t('disclaimer')}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xs, paddingVertical: spacing.lg },
});
