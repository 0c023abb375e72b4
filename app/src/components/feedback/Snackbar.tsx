import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGutter } from '../../hooks/useGutter';
import { useTransitionValue } from '../../hooks/useTransitionValue';
import { hideSnackbar, type SnackbarMessage } from '../../store/snackbarStore';
import { MAX_BAR_FONT_SCALE, palette, radii, shadows, spacing } from '../../theme';
import { Button } from '../common/Button';
import { MaxFontScaleContext } from '../common/fontScaleContext';
import { Text } from '../common/Text';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 7000;

export function Snackbar({ message }: { message: SnackbarMessage }): ReactElement {
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const translateY = useTransitionValue(0, -80);
  const { text, action } = message;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(hideSnackbar, message.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  const position = { top: insets.top + spacing.xs, left: gutter, right: gutter };
  return (
    <Animated.View
      testID="snackbar"
      style={[styles.snackbar, position, { transform: [{ translateY }] }]}
    >
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <View style={styles.text}>
          <Text color="textInverse">{text}</Text>
        </View>
        {action && (
          <Button
            isCompact
            variant="tinted"
            label={action.label}
            onPress={() => {
              hideSnackbar();
              action.onPress();
            }}
          />
        )}
      </MaxFontScaleContext>
    </Animated.View>
  );
}

// Touches pass through to the header underneath.
const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: palette.capsule,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, padding: spacing.md, pointerEvents: 'none' },
});
