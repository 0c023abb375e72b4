import type { PackSortOrder } from '@medunitsa/domain/offers/packSections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/filters/Pill';
import { PillRow } from '../../components/filters/PillRow';
import { updatePreferences, usePreferencesStore } from '../../store/preferencesStore';

const SORT_ORDERS: PackSortOrder[] = ['pack-price', 'unit-price'];

export function PackSortPills(): ReactElement {
  const { t } = useTranslation('medicine');
  const selectedSort = usePreferencesStore((state) => state.packSort);
  return (
    <PillRow role="radiogroup" aria-label={t('sort.label')}>
      {SORT_ORDERS.map((packSort) => (
        <Pill
          key={packSort}
          variant="sort"
          role="radio"
          label={t(`sort.${packSort}`)}
          isSelected={packSort === selectedSort}
          onPress={() => updatePreferences({ packSort })}
        />
      ))}
    </PillRow>
  );
}
