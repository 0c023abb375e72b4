import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../feedback/Notice';

export function SearchOfflineNotice(): ReactElement {
  const { t } = useTranslation('search');
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t('offline.title')}
      text={t('offline.description')}
    />
  );
}
