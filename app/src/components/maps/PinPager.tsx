import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, palette } from '../../theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Row } from '../layout/Row';

interface Props {
  index: number;
  total: number;
  onChange: (index: number) => void;
}

/** Steps through the pharmacies that share one pin. */
export function PinPager({ index, total, onChange }: Props): ReactElement {
  const { t } = useTranslation('map', { keyPrefix: 'pager' });
  return (
    <Row justify="space-between" style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={t('previous')}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <View aria-live="polite">
        <Text weight="medium" color="brand" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('position', { position: index + 1, total })}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('next')}
        isDisabled={index === total - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { backgroundColor: palette.brandSelected },
});
