import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Wraps with no row gap: each pill's touch target already has space above and below it. */
export function PillRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    // The three filters of Offers fit on one line of a phone 360 wide.
    columnGap: 6,
    maxWidth: '100%',
  },
});
