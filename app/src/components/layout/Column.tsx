import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the parent's remaining space. */
  fills?: boolean;
}

export function Column({ gap, fills, style, ...viewProps }: Props): ReactElement {
  return (
    <View style={[gap && { gap: spacing[gap] }, fills && styles.filling, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
});
