import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from '../theme';

/** The horizontal padding of a screen's content, which centres it on wide screens. */
export function useGutter(): number {
  return Math.max(spacing.lg, (useSafeAreaFrame().width - MAX_CONTENT_WIDTH) / 2);
}
