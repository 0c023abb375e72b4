import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import { getOpenState } from '@medunitsa/domain/hours/openState';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Notice } from '../feedback/Notice';
import { formatNextOpening, formatOpenState } from '../pharmacies/openStateLabel';

/** For a pharmacy that is closed or on a break. */
export function ClosedNotice({ pharmacy }: { pharmacy: Pharmacy }): ReactElement {
  const { t } = useTranslation('call', { keyPrefix: 'closed' });
  const now = useNow();
  const state = getOpenState(pharmacy, now);
  const title =
    state.kind === 'closed' && state.opensAt
      ? t('title', { time: formatNextOpening(state.opensAt, now, pharmacy.utcOffsetMinutes) })
      : formatOpenState(pharmacy, now, state);
  return <Notice tone="warning" icon="time-outline" title={title} text={t('text')} />;
}
