import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radii, spacing, type PaletteColor } from '../../theme';
import { Decoration } from '../layout/Decoration';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'brand', content: 'textInverse' },
  tinted: { background: 'brandTint', content: 'brand' },
  plain: { background: 'transparent', content: 'brand' },
  destructive: { background: 'dangerSolid', content: 'textInverse' },
  destructiveTinted: { background: 'dangerTint', content: 'danger' },
} satisfies Record<string, { background: PaletteColor; content: PaletteColor }>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.regular,
        { backgroundColor: palette[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[content]} />}
      {icon && !isBusy && (
        <Decoration>
          <Icon name={icon} size={18} color={content} />
        </Decoration>
      )}
      <Text
        variant={isCompact ? 'body' : 'cardTitle'}
        weight="semibold"
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  regular: { minHeight: 50, paddingHorizontal: spacing.xl },
  label: { flexShrink: 1 },
});
