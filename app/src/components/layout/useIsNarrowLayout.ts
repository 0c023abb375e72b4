import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 250;

/** True when large text leaves room for only a word or two on a line. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
