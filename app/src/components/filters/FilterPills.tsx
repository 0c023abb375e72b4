import type { OfferFilters } from '@medunitsa/domain/offers/offerFilters';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfferFilters } from '../../hooks/useOfferFilters';
import { updatePreferences } from '../../store/preferencesStore';
import { Pill } from './Pill';
import { PillRow } from './PillRow';

const FILTER_NAMES: (keyof OfferFilters)[] = ['only24h', 'onlyOpenNow'];

/** `children` are further pills for the same row. */
export function FilterPills({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('offers');
  const filters = useOfferFilters();
  return (
    <PillRow>
      {FILTER_NAMES.map((name) => (
        <Pill
          key={name}
          variant="filter"
          role="checkbox"
          label={t(`filters.${name}`)}
          isSelected={filters[name]}
          onPress={() => updatePreferences({ [name]: !filters[name] })}
        />
      ))}
      {children}
    </PillRow>
  );
}
