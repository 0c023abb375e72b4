import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radii, shadows, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button; it must then contain no other control. */
  onPress?: () => void;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, isHighlighted, style, ...viewProps }: Props): ReactElement {
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  if (onPress) return <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.card,
    backgroundColor: palette.card,
    boxShadow: shadows.card,
  },
  highlighted: { borderColor: palette.brand },
});
