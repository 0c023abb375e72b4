import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGutter } from '../../hooks/useGutter';
import { MAX_BAR_FONT_SCALE, palette, shadows, spacing } from '../../theme';
import { MaxFontScaleContext } from '../common/fontScaleContext';
import { Text } from '../common/Text';

interface Props {
  /** Why the action is unavailable. */
  warning?: string;
  children: ReactNode;
}

/** Holds a screen's main action, below its scrolling body. */
export function BottomBar({ warning, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = { paddingHorizontal: useGutter(), paddingBottom: insets.bottom + spacing.md };
  return (
    <View style={[styles.bar, padding]}>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        {warning !== undefined && (
          <Text role="alert" variant="caption" weight="medium" color="warning">
            {warning}
          </Text>
        )}
        {children}
      </MaxFontScaleContext>
    </View>
  );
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
