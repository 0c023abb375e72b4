import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, palette, radii, spacing, type PaletteColor } from '../../theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface PillColors {
  background: PaletteColor;
  border: PaletteColor;
  content: PaletteColor;
}

const UNSELECTED_COLORS: PillColors = {
  background: 'card',
  border: 'brandBorder',
  content: 'text',
};

const VARIANT_COLORS = {
  sort: { background: 'brand', border: 'brand', content: 'textInverse' },
  filter: { background: 'success', border: 'success', content: 'textInverse' },
  action: { background: 'brandTint', border: 'brandTint', content: 'brand' },
  analogue: { background: 'analogueTint', border: 'analogueTint', content: 'analogue' },
} satisfies Record<string, PillColors>;

interface Props {
  label: string;
  variant: keyof typeof VARIANT_COLORS;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  /** Omitted for a pill that has no selected state. */
  isSelected?: boolean;
  icon?: IconName;
  /** Leaves `label` to screen readers. */
  isIconOnly?: boolean;
}

export function Pill({
  label,
  variant,
  onPress,
  role = 'button',
  isSelected,
  icon,
  isIconOnly,
}: Props): ReactElement {
  const { background, border, content } =
    isSelected === false ? UNSELECTED_COLORS : VARIANT_COLORS[variant];
  const colors = { backgroundColor: palette[background], borderColor: palette[border] };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, variant === 'filter' && styles.filter, colors]}>
        {icon && <Icon name={icon} size={15} color={content} />}
        {!isIconOnly && (
          <Text
            variant="caption"
            weight="medium"
            color={content}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  filter: { borderRadius: radii.field },
});
