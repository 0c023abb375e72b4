import type { ListItemOffers } from '@medunitsa/domain/contract/listSearch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { usePosition } from '../../store/locationStore';
import { updatePreferences, usePreferencesStore } from '../../store/preferencesStore';
import { UncoveredItems } from './UncoveredItems';

function resetFilters(): void {
  updatePreferences({ only24h: false, onlyOpenNow: false, reachKm: null });
}

export function NoPlans({ items }: { items: ListItemOffers[] }): ReactElement {
  const { t } = useTranslation('plans');
  const { only24h, onlyOpenNow, reachKm } = usePreferencesStore();
  const position = usePosition();
  const isFiltered = only24h || onlyOpenNow || (position !== null && reachKm !== null);
  return (
    <>
      <StatusMessage
        icon="storefront-outline"
        title={t('noPlans.title')}
        description={t(isFiltered ? 'noPlans.filtered' : 'noPlans.unavailable')}
      >
        {isFiltered && <Button label={t('noPlans.reset')} onPress={resetFilters} />}
      </StatusMessage>
      {!isFiltered && <UncoveredItems text={t('noPlans.items')} items={items} />}
    </>
  );
}
