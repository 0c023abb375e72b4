import { useRef } from 'react';
import {
  Keyboard,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setTabBarHidden } from '../store/tabBarStore';
import { CART_CAPSULE_HEIGHT, spacing, TAB_BAR_HEIGHT } from '../theme';
import { useGutter } from './useGutter';

const OVERLAY_HEIGHTS = {
  none: 0,
  cart: CART_CAPSULE_HEIGHT + spacing.md,
  tabBar: CART_CAPSULE_HEIGHT + TAB_BAR_HEIGHT + 2 * spacing.md,
};

/** What floats over the bottom of the screen. The tab bar carries the cart above it. */
export type BottomOverlay = keyof typeof OVERLAY_HEIGHTS;

type ScrollProps = Pick<
  ScrollViewProps,
  | 'contentContainerStyle'
  | 'keyboardShouldPersistTaps'
  | 'onScroll'
  | 'onScrollBeginDrag'
  | 'scrollEventThrottle'
>;

const DIRECTION_THRESHOLD = 24;

/** Props for a `ScrollView` or `FlashList` that keep its content clear of `overlay`. */
export function useScrollProps(overlay: BottomOverlay = 'none'): ScrollProps {
  const insets = useSafeAreaInsets();
  const previousOffset = useRef(0);

  function updateTabBar({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = Math.max(0, nativeEvent.contentOffset.y);
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const isAtEdge = offset === 0 || offset >= maxOffset - 1;
    if (!isAtEdge && Math.abs(offset - previousOffset.current) < DIRECTION_THRESHOLD) return;
    setTabBarHidden(!isAtEdge && offset > previousOffset.current);
    previousOffset.current = offset;
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    onScrollBeginDrag: () => Keyboard.dismiss(),
    scrollEventThrottle: 16,
    onScroll: overlay === 'tabBar' ? updateTabBar : undefined,
    contentContainerStyle: {
      paddingTop: spacing.lg,
      paddingHorizontal: useGutter(),
      paddingBottom: insets.bottom + spacing.lg + OVERLAY_HEIGHTS[overlay],
    },
  };
}
