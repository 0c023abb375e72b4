import type { SortOrder } from '@medunitsa/domain/offers/offerFilters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/servicesContext';
import { requestLocation } from '../../store/locationStore';
import { updatePreferences, usePreferencesStore } from '../../store/preferencesStore';
import { Pill } from './Pill';
import { PillRow } from './PillRow';

const SORT_ORDERS: SortOrder[] = ['price', 'distance'];

export function SortPills(): ReactElement {
  const { t } = useTranslation('offers');
  const { locator } = useServices();
  const selectedSort = usePreferencesStore((state) => state.sort);

  function selectSort(sort: SortOrder): void {
    updatePreferences({ sort });
    if (sort === 'distance') void requestLocation(locator);
  }

  return (
    <PillRow role="radiogroup" aria-label={t('sort.label')}>
      {SORT_ORDERS.map((sort) => (
        <Pill
          key={sort}
          variant="sort"
          role="radio"
          label={t(`sort.${sort}`)}
          isSelected={sort === selectedSort}
          onPress={() => selectSort(sort)}
        />
      ))}
    </PillRow>
  );
}
