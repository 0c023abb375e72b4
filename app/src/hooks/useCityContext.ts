import type { CityContext } from '@medunitsa/domain/offers/pharmacyCandidates';
import { useMemo } from 'react';
import { usePharmaciesById } from '../store/directoryStore';
import { usePosition } from '../store/locationStore';
import { useCity } from '../store/preferencesStore';

export function useCityContext(): CityContext {
  const cityCentre = useCity();
  const pharmaciesById = usePharmaciesById();
  const position = usePosition();
  return useMemo(
    () => ({ pharmaciesById, cityCentre, position }),
    [pharmaciesById, cityCentre, position],
  );
}
