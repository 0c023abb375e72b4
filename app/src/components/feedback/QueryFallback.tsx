import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { QueryStatus } from '../../services/queryClient';
import { useIsOffline } from '../../store/connectivityStore';
import { Button } from '../common/Button';
import { LoadingBlocks } from './LoadingBlocks';
import { StatusMessage } from './StatusMessage';

/** Shown in place of data that `query` does not have: loading, or an error with a retry. */
export function QueryFallback({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (query.error === null) return <LoadingBlocks />;
  return (
    <StatusMessage
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t('errors.loadFailed')}
      description={getErrorMessage(query.error)}
    >
      <Button label={t('retry')} icon="refresh" isBusy={query.isFetching} onPress={query.refetch} />
    </StatusMessage>
  );
}
