import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncQuery } from '../../hooks/useSyncQuery';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useHasUnsyncedEdits } from '../../store/collectionsStore';
import { useIsOffline } from '../../store/connectivityStore';
import { MenuRow } from './MenuRow';

/** Shows the state of the sync, and starts one when pressed. */
export function SyncRow(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'sync' });
  const { error, isPending, refetch } = useSyncQuery();
  const hasUnsyncedEdits = useHasUnsyncedEdits();
  const isOffline = useIsOffline();
  const isFailing = isOffline || error !== null;

  function describeState(): string {
    if (isOffline) return t('offline');
    if (error) return getErrorMessage(error);
    return t(hasUnsyncedEdits || isPending ? 'pending' : 'synced');
  }

  return (
    <MenuRow
      icon={isFailing ? 'cloud-offline-outline' : 'cloud-done-outline'}
      tone={isFailing ? 'warning' : 'brand'}
      trailingIcon="refresh"
      title={t('title')}
      description={describeState()}
      onPress={() => void refetch({ cancelRefetch: false })}
    />
  );
}
