import { useWindowDimensions, type FlexStyle } from 'react-native';

/**
 * For a text column in a wrapping row. Its siblings move to the next line when the column would
 * be narrower than `minWidth`, which grows with the system font scale.
 */
export function useTextColumnStyle(minWidth: number): FlexStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
}
