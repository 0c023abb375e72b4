import { countPacks, sumGroupTotals } from '@medunitsa/domain/cart/cart';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenCart } from '../../hooks/useOpenCart';
import { useCartStore } from '../../store/cartStore';
import {
  CART_CAPSULE_HEIGHT,
  gradients,
  MAX_BAR_FONT_SCALE,
  palette,
  radii,
  shadows,
  spacing,
} from '../../theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Decoration } from '../layout/Decoration';

const TEXT_PROPS = {
  color: 'textInverse',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

export function CartCapsule(): ReactElement | null {
  const { t } = useTranslation('cart');
  const openCart = useOpenCart();
  const groups = useCartStore((cart) => cart.groups);
  if (groups.length === 0) return null;

  const packCount = countPacks(groups);
  const total = formatRoubles(sumGroupTotals(groups));
  const pharmacies = t('inPharmacies', { count: groups.length });
  const packs = t('packCount', { count: packCount });
  return (
    <Touchable
      aria-label={t('capsuleLabel', { packs, pharmacies, total })}
      onPress={openCart}
      style={styles.capsule}
    >
      <View style={styles.total}>
        <Text variant="header" {...TEXT_PROPS}>
          {total}
        </Text>
        <Text variant="caption" {...TEXT_PROPS}>
          {pharmacies}
        </Text>
      </View>
      <LinearGradient colors={gradients.cart} style={styles.action}>
        <Decoration>
          <Icon name="bag-handle" size={22} color="textInverse" />
        </Decoration>
        <View>
          <Text variant="cardTitle" {...TEXT_PROPS}>
            {t('title')}
          </Text>
          <Text variant="caption" {...TEXT_PROPS}>
            {t('shortPackCount', { packCount })}
          </Text>
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    height: CART_CAPSULE_HEIGHT,
    borderRadius: radii.card,
    backgroundColor: palette.capsule,
    boxShadow: shadows.floating,
  },
  total: { flex: 1, justifyContent: 'center', paddingLeft: spacing.lg },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
});
