import { formatCityDateTime } from '@medunitsa/domain/time/formatCityTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import type { QueryStatus } from '../../services/queryClient';
import { useIsOffline } from '../../store/connectivityStore';
import { useCity } from '../../store/preferencesStore';
import { IconButton } from '../common/IconButton';
import { Banner } from './Banner';

/** Older data is marked even while its refresh is in flight. */
const MAX_CURRENT_AGE_MS = 10 * 60_000;

interface Props {
  query: QueryStatus;
  /** Epoch milliseconds at which the shown data was received, if known. */
  savedAt?: number;
}

/** Goes under the header of a screen that shows data. Visible while that data cannot be refreshed. */
export function SavedDataBanner({ query, savedAt }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { utcOffsetMinutes } = useCity();
  const isOffline = useIsOffline();
  const now = useNow();
  const isOutdated =
    query.isFetching && savedAt !== undefined && now.getTime() - savedAt > MAX_CURRENT_AGE_MS;
  if (!isOffline && query.error === null && !isOutdated) return null;

  const text =
    savedAt === undefined
      ? t('savedData')
      : t('savedDataFrom', { time: formatCityDateTime(new Date(savedAt), utcOffsetMinutes) });
  return (
    <Banner icon="cloud-offline-outline" text={text}>
      <IconButton
        icon="refresh"
        color="warning"
        label={t('retry')}
        isDisabled={query.isFetching}
        onPress={query.refetch}
      />
    </Banner>
  );
}
