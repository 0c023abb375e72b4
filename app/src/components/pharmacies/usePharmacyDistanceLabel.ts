import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import { calculatePharmacyDistanceKm } from '@medunitsa/domain/offers/pharmacyCandidates';
import { useDistanceFormatter } from '../../hooks/useDistanceFormatter';
import { usePosition } from '../../store/locationStore';
import { useCity } from '../../store/preferencesStore';

/** `pharmacy` may be in another city; it then has a distance only from the shopper's position. */
export function usePharmacyDistanceLabel(pharmacy: Pharmacy): string | undefined {
  const city = useCity();
  const position = usePosition();
  const formatDistanceLabel = useDistanceFormatter();
  if (position === null && pharmacy.cityId !== city.id) return undefined;
  return formatDistanceLabel(calculatePharmacyDistanceKm(pharmacy, { position, cityCentre: city }));
}
