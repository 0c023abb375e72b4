import { findLine } from '@medunitsa/domain/cart/cart';
import { getMaxQuantity } from '@medunitsa/domain/cart/cartEdits';
import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { Offer } from '@medunitsa/domain/contract/offers';
import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import { getManufacturer } from '@medunitsa/domain/offers/makers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { playTapFeedback } from '../../services/haptics';
import { ensureCartLines, setCartQuantity, useCartStore } from '../../store/cartStore';
import { radii } from '../../theme';
import { Button } from '../common/Button';
import { Stepper } from '../controls/Stepper';

interface Props {
  pharmacy: Pharmacy;
  pack: Pack;
  offer: Offer;
}

/** Renders nothing for an offer that cannot be ordered. */
export function AddToCartControl({ pharmacy, pack, offer }: Props): ReactElement | null {
  const { t } = useTranslation('cart');
  const qty = useCartStore((cart) => findLine(cart, offer)?.qty ?? 0);
  if (pack.restricted || !pharmacy.acceptsOrders) return null;

  function changeQuantity(newQty: number): void {
    if (newQty < qty) setCartQuantity(offer, newQty, pack.tradeName);
    else if (ensureCartLines(pharmacy, [{ pack, offer, qty: newQty }])) playTapFeedback();
  }

  const manufacturer = getManufacturer(pack, offer.medicineId);
  const itemName = [pack.tradeName, pharmacy.name, pharmacy.address, manufacturer]
    .filter(Boolean)
    .join(', ');
  if (qty > 0) {
    return (
      <Stepper
        value={qty}
        maxValue={getMaxQuantity(offer.quantity)}
        itemName={itemName}
        onChange={changeQuantity}
      />
    );
  }
  return (
    <Button
      isCompact
      variant="tinted"
      label={t('add')}
      accessibilityLabel={t('addLabel', { itemName })}
      onPress={() => changeQuantity(1)}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  // As wide as the stepper that replaces it, so that the row does not shift.
  pill: { minWidth: 106, borderRadius: radii.pill },
});
