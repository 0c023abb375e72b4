import { findGroup } from '@medunitsa/domain/cart/cart';
import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import { useCartStore } from '../../store/cartStore';
import { usePharmaciesById } from '../../store/directoryStore';
import { useSavedOrders } from '../../store/ordersStore';
import { useSavedOffers } from '../../store/savedOffersStore';

interface SavedPharmacy {
  pharmacy?: Pharmacy;
  /** From the latest saved offers that include the pharmacy, as is `savedAt`. */
  pricesUpdatedAt?: string;
  savedAt?: number;
}

/** The directory covers the current city; the cart and orders keep copies from other cities. */
export function useSavedPharmacy(pharmacyId: string): SavedPharmacy {
  const directoryPharmacy = usePharmaciesById().get(pharmacyId);
  const cartPharmacy = useCartStore((cart) => findGroup(cart, pharmacyId)?.pharmacy);
  const matchesPharmacy = (record: { pharmacyId: string }): boolean =>
    record.pharmacyId === pharmacyId;
  const orderPharmacy = useSavedOrders().find(matchesPharmacy)?.pharmacy;
  const savedOffers = useSavedOffers().find(({ offers }) => offers.some(matchesPharmacy));
  return {
    pharmacy: directoryPharmacy ?? cartPharmacy ?? orderPharmacy,
    pricesUpdatedAt: savedOffers?.offers.find(matchesPharmacy)?.updatedAt,
    savedAt: savedOffers?.savedAt,
  };
}
