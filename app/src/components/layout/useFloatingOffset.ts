import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

/** The distance from the bottom of the screen to a floating bar. */
export function useFloatingOffset(): number {
  const { bottom } = useSafeAreaInsets();
  // The inset on iOS includes a margin above the home indicator; Android's ends at its system bar.
  return Platform.OS === 'android' ? bottom + spacing.md : Math.max(bottom, spacing.md);
}
