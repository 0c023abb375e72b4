import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, palette, radii } from '../../theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface Props {
  value: number;
  maxValue: number;
  /** Called with 0 when the bin is pressed at a `value` of 1. */
  onChange: (value: number) => void;
  /** Tells screen readers what is being counted. */
  itemName: string;
  isDisabled?: boolean;
}

export function Stepper({ value, maxValue, onChange, itemName, isDisabled }: Props): ReactElement {
  const { t } = useTranslation();
  const isLastUnit = value === 1;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={isLastUnit ? 'trash-outline' : 'remove'}
        label={t(isLastUnit ? 'stepper.remove' : 'stepper.decrease', { itemName })}
        isDisabled={isDisabled}
        onPress={() => onChange(value - 1)}
      />
      <View aria-live="polite">
        <Text
          variant="cardTitle"
          color="brand"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.value}
        >
          {value}
        </Text>
      </View>
      <IconButton
        icon="add"
        label={t('stepper.increase', { itemName })}
        isDisabled={isDisabled || value >= maxValue}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.brandTint,
  },
  value: { minWidth: 18 },
});
