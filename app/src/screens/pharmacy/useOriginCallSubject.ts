import { buildCartLine, findGroup } from '@medunitsa/domain/cart/cart';
import { filterOffersByMakers } from '@medunitsa/domain/offers/makers';
import { compareOffers } from '@medunitsa/domain/offers/offerRows';
import { useNavigationState } from '@react-navigation/native';
import type { CallSubject } from '../../components/call/callSubject';
import type { StackRoutes } from '../../navigation/routes';
import { useCartStore } from '../../store/cartStore';
import { useMakerFilter } from '../../store/makerFilterStore';
import { useSavedOrders } from '../../store/ordersStore';
import { useCity } from '../../store/preferencesStore';
import { findSavedOffers } from '../../store/savedOffersStore';

type OriginParams = Partial<StackRoutes['Offers'] & StackRoutes['Order'] & StackRoutes['Pickup']>;

/** The offer, cart group or order on the screen that opened this one. */
export function useOriginCallSubject(pharmacyId: string): CallSubject | undefined {
  const origin = useNavigationState((state) => state.routes.at(-2));
  const { medicineId, orderId, checkoutId }: OriginParams = origin?.params ?? {};
  const cityId = useCity().id;
  const cartGroup = useCartStore((cart) => findGroup(cart, pharmacyId));
  const order = useSavedOrders()
    .filter((savedOrder) => savedOrder.pharmacyId === pharmacyId)
    .find((savedOrder) => savedOrder.id === orderId || savedOrder.checkoutId === checkoutId);
  const savedOffers = medicineId ? findSavedOffers(cityId, medicineId) : undefined;
  const manufacturers = useMakerFilter(savedOffers?.pack.medicineId ?? '');

  if (order) return { kind: 'order', orderNumber: order.number };
  if (cartGroup && origin?.name === 'Cart') return { kind: 'items', lines: cartGroup.lines };
  if (!savedOffers) return undefined;

  const { pack } = savedOffers;
  const offers = savedOffers.offers
    .filter((offer) => offer.pharmacyId === pharmacyId)
    .sort(compareOffers);
  const offer = filterOffersByMakers(offers, pack, manufacturers).at(0) ?? offers.at(0);
  return offer && { kind: 'items', lines: [buildCartLine({ pack, offer, qty: 1 })] };
}
