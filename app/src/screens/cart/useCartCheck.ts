import { isGroupLocked, listLines } from '@medunitsa/domain/cart/cart';
import { buildOfferQuery, type CityOffers } from '@medunitsa/domain/cart/cartOffers';
import { groupItems } from '@medunitsa/domain/catalogue/collections';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchListOffers } from '../../hooks/useListOffersQuery';
import { useServices } from '../../services/servicesContext';
import { saveCartOffers, useCartStore } from '../../store/cartStore';

/** Updates the editable groups from their cities' offers, on focus and when their medicines change. */
export function useCartCheck(): UseQueryResult<CityOffers[]> {
  const { backend } = useServices();
  const isFocused = useIsFocused();
  const editableGroups = useCartStore((cart) => cart.groups).filter(
    (group) => !isGroupLocked(group),
  );
  const searches = [...groupItems(editableGroups, (group) => group.pharmacy.cityId)].map(
    ([cityId, groups]) => ({ cityId, items: buildOfferQuery(listLines(groups)) }),
  );
  return useQuery({
    queryKey: ['cart-check', searches],
    enabled: isFocused && searches.length > 0,
    queryFn: () =>
      Promise.all(
        searches.map(async ({ cityId, items }) => {
          const cityOffers = await fetchListOffers(backend, cityId, items);
          saveCartOffers(cityOffers);
          return cityOffers;
        }),
      ),
  });
}
