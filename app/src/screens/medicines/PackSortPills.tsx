import type { PackSortOrder } from '@medunitsa/domain/offers/packSections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioPills } from '../../components/filters/RadioPills';
import { updatePreferences, usePreferencesStore } from '../../store/preferencesStore';

const SORT_ORDERS: PackSortOrder[] = ['pack-price', 'unit-price'];

export function PackSortPills(): ReactElement {
  const { t } = useTranslation('medicine');
  const selectedSort = usePreferencesStore((state) => state.packSort);
  return (
    <RadioPills
      label={t('sort.label')}
      options={SORT_ORDERS}
      selectedOption={selectedSort}
      getOptionLabel={(packSort) => t(`sort.${packSort}`)}
      onSelect={(packSort) => updatePreferences({ packSort })}
    />
  );
}
