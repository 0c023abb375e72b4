import { findLine, type OfferSelection } from '@medunitsa/domain/cart/cart';
import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenCart } from '../../hooks/useOpenCart';
import { playTapFeedback } from '../../services/haptics';
import { ensureCartLines, useCartStore } from '../../store/cartStore';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { formatTradeNames } from './lineText';

interface Props {
  pharmacy: Pharmacy;
  /** The covered items. */
  selections: readonly OfferSelection[];
  itemCount: number;
  isPrimary: boolean;
}

/** Adds the covered items that can be ordered, and says why the others cannot. */
export function AddAvailableButton({
  pharmacy,
  selections,
  itemCount,
  isPrimary,
}: Props): ReactElement {
  const { t } = useTranslation('lists', { keyPrefix: 'results' });
  const openCart = useOpenCart();
  const orderableSelections = selections.filter(({ pack }) => !pack.restricted);
  const restrictedPacks = selections.map(({ pack }) => pack).filter((pack) => pack.restricted);
  const isInCart = useCartStore((cart) =>
    orderableSelections.every(({ offer, qty }) => (findLine(cart, offer)?.qty ?? 0) >= qty),
  );

  function addToCart(): void {
    if (ensureCartLines(pharmacy, orderableSelections)) playTapFeedback();
  }

  if (!pharmacy.acceptsOrders) return <Text color="textSecondary">{t('ordersNotAccepted')}</Text>;

  const addLabel = t(orderableSelections.length === itemCount ? 'addAll' : 'addAvailable');
  const button = isInCart ? (
    <Button variant="plain" icon="checkmark" label={t('inCart')} onPress={openCart} />
  ) : (
    <Button
      variant={isPrimary ? 'primary' : 'tinted'}
      label={addLabel}
      accessibilityLabel={t('actionLabel', {
        action: addLabel,
        name: pharmacy.name,
        address: pharmacy.address,
      })}
      onPress={addToCart}
    />
  );
  return (
    <>
      {restrictedPacks.length > 0 && (
        <Text color="textSecondary">
          {t('restricted', { names: formatTradeNames(restrictedPacks) })}
        </Text>
      )}
      {orderableSelections.length > 0 && button}
    </>
  );
}
