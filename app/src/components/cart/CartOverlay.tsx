import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGutter } from '../../hooks/useGutter';
import { spacing } from '../../theme';
import { useFloatingOffset } from '../layout/useFloatingOffset';
import { CartCapsule } from './CartCapsule';

/** Floats the cart at the foot of a stack screen whose content uses `useScrollProps('cart')`. */
export function CartOverlay(): ReactElement {
  const sideOffset = useGutter() - spacing.xs;
  const position = { left: sideOffset, right: sideOffset, bottom: useFloatingOffset() };
  return (
    <View style={[styles.overlay, position]}>
      <CartCapsule />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
});
