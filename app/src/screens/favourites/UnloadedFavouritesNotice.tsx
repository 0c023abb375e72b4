import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { ListGap } from '../../components/layout/ListGap';

/** `count` is the number of favourites whose packs are not saved on this device. */
export function UnloadedFavouritesNotice({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation('favourites');
  if (count === 0) return null;
  return (
    <>
      <ListGap />
      <Notice icon="cloud-offline-outline" text={t('notLoaded', { count })} />
    </>
  );
}
