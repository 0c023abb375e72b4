import {
  findFirstToOpen,
  type PharmacyCandidate,
} from '@medunitsa/domain/offers/pharmacyCandidates';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useOfferFilters } from '../../hooks/useOfferFilters';
import { updatePreferences } from '../../store/preferencesStore';
import { Button } from '../common/Button';
import { StatusMessage } from '../feedback/StatusMessage';
import { formatNextOpening } from '../pharmacies/openStateLabel';

interface Props {
  /** The pharmacies before filtering. */
  candidates: readonly PharmacyCandidate[];
  /** Further buttons, below the reset. */
  children?: ReactNode;
}

/** Shown when the opening-hours filters leave no pharmacy. */
export function NoOpenPharmacies({ candidates, children }: Props): ReactElement {
  const { t } = useTranslation('offers', { keyPrefix: 'filters' });
  const { only24h } = useOfferFilters();
  const now = useNow();

  function describeFirstOpening(): string {
    const firstOpening = findFirstToOpen(candidates, now);
    if (!firstOpening) return t('resetHint');
    const { name, address, utcOffsetMinutes } = firstOpening.candidate.pharmacy;
    if (firstOpening.opensAt <= now) return t('alreadyOpen', { name, address });
    const time = formatNextOpening(firstOpening.opensAt, now, utcOffsetMinutes);
    return t('firstToOpen', { name, address, time });
  }

  return (
    <StatusMessage
      icon="moon-outline"
      tone="warning"
      title={t(only24h ? 'none24h' : 'noneOpen')}
      description={describeFirstOpening()}
    >
      <Button
        label={t('reset')}
        onPress={() => updatePreferences({ only24h: false, onlyOpenNow: false })}
      />
      {children}
    </StatusMessage>
  );
}
