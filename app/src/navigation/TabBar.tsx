import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { CartCapsule } from '../components/cart/CartCapsule';
import { useFloatingOffset } from '../components/layout/useFloatingOffset';
import { useGutter } from '../hooks/useGutter';
import { useTransitionValue } from '../hooks/useTransitionValue';
import { useTabBarStore } from '../store/tabBarStore';
import { gradients, palette, shadows, spacing, TAB_BAR_HEIGHT } from '../theme';
import type { TabRoutes } from './routes';
import { TabButton } from './TabButton';

const CART_OFFSET = TAB_BAR_HEIGHT + spacing.md;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const isHidden = useTabBarStore((tabBar) => tabBar.isHidden);
  const bottomOffset = useFloatingOffset();
  // The cart takes the place of the hidden bar, which also has to clear the bottom inset.
  const cartOffset = useTransitionValue(isHidden ? CART_OFFSET : 0);
  const barOffset = useTransitionValue(isHidden ? CART_OFFSET + bottomOffset : 0);
  const padding = {
    paddingHorizontal: useGutter() - spacing.xs,
    paddingBottom: bottomOffset,
  };
  const barTransform = { transform: [{ translateY: barOffset }] };
  return (
    <View style={[styles.container, padding]}>
      <Animated.View style={[styles.fade, { height: TAB_BAR_HEIGHT + bottomOffset }, barTransform]}>
        <LinearGradient colors={gradients.pageFade} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View style={{ transform: [{ translateY: cartOffset }] }}>
        <CartCapsule />
      </Animated.View>
      <Animated.View role="tablist" style={[styles.bar, barTransform]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeName={route.name as keyof TabRoutes}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.md,
    paddingTop: spacing.md,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: TAB_BAR_HEIGHT / 2,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
  },
});
