import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag';

export function StalePriceTag(): ReactElement {
  const { t } = useTranslation('offers');
  return <Tag tone="warning" icon="time-outline" label={t('row.stale')} />;
}
