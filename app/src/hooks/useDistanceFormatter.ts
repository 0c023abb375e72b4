import { formatDistanceKm } from '@medunitsa/domain/geo/distance';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePosition } from '../store/locationStore';
import { usePreferencesStore } from '../store/preferencesStore';

/**
 * Returns a function that gives a row's distance label. Without a position, a distance starts at
 * the city centre and has a label only under the distance sort.
 */
export function useDistanceFormatter(): (distanceKm: number) => string | undefined {
  const { t } = useTranslation('offers');
  const hasPosition = usePosition() !== null;
  const isSortedByDistance = usePreferencesStore((state) => state.sort === 'distance');
  return useCallback(
    (distanceKm) => {
      const distance = formatDistanceKm(distanceKm);
      if (hasPosition) return distance;
      return isSortedByDistance ? t('distanceFromCentre', { distance }) : undefined;
    },
    [hasPosition, isSortedByDistance, t],
  );
}
