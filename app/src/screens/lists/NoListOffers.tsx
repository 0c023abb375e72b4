import type { ListItemOffers } from '@medunitsa/domain/contract/listSearch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { useCity } from '../../store/preferencesStore';
import { ShortageLine } from './ShortageLine';

export function NoListOffers({ items }: { items: readonly ListItemOffers[] }): ReactElement {
  const { t } = useTranslation('lists', { keyPrefix: 'results' });
  const city = useCity();
  return (
    <>
      <StatusMessage
        icon="search-outline"
        tone="warning"
        title={t('noOffersTitle', { city: city.namePrepositional })}
        description={t('noOffersDescription')}
      />
      <Card>
        {items.map((item) => (
          <ShortageLine key={item.medicineId} item={item} available={0} />
        ))}
      </Card>
    </>
  );
}
