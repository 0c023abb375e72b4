import type { SortOrder } from '@medunitsa/domain/offers/offerFilters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/servicesContext';
import { requestLocation } from '../../store/locationStore';
import { updatePreferences, usePreferencesStore } from '../../store/preferencesStore';
import { RadioPills } from './RadioPills';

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
    <RadioPills
      label={t('sort.label')}
      options={SORT_ORDERS}
      selectedOption={selectedSort}
      getOptionLabel={(sort) => t(`sort.${sort}`)}
      onSelect={selectSort}
    />
  );
}
