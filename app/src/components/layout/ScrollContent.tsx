import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useScrollProps, type BottomOverlay } from '../../hooks/useScrollProps';
import { spacing } from '../../theme';

interface Props extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  overlay?: BottomOverlay;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling body. A `FlashList` takes `useScrollProps` directly. */
export function ScrollContent({ overlay, ...scrollViewProps }: Props): ReactElement {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(overlay);
  return (
    <ScrollView
      contentContainerStyle={[contentContainerStyle, styles.content]}
      {...scrollProps}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
