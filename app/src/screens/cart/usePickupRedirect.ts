import { isGroupLocked } from '@medunitsa/domain/cart/cart';
import { useEffect } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { useCartStore } from '../../store/cartStore';

/** Replaces the visible cart with the pickup view when its last group becomes an order. */
export function usePickupRedirect(navigation: StackScreenProps<'Cart'>['navigation']): void {
  useEffect(
    () =>
      useCartStore.subscribe(({ groups, checkout }, previousCart) => {
        const wasLastGroupPlaced = groups.length === 0 && previousCart.groups.some(isGroupLocked);
        if (wasLastGroupPlaced && checkout && navigation.isFocused())
          navigation.replace('Pickup', { checkoutId: checkout.id, isJustPlaced: true });
      }),
    [navigation],
  );
}
