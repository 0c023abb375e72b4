import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGutter } from '../../hooks/useGutter';
import { palette, shadows, spacing } from '../../theme';

/** Holds a screen's main action, below its scrolling body. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = { paddingHorizontal: useGutter(), paddingBottom: insets.bottom + spacing.md };
  return <View style={[styles.bar, padding]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
  },
});
