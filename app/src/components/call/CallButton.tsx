import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestCall } from '../../store/callHistoryStore';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import type { CallSubject } from './callSubject';
import { usePharmacyCall } from './usePharmacyCall';

interface Props {
  pharmacy: Pharmacy;
  subject?: CallSubject;
  variant?: 'icon' | 'button' | 'primary';
}

/** The app's one call control. It needs neither an account nor the server. */
export function CallButton({ pharmacy, subject, variant = 'icon' }: Props): ReactElement {
  const { t } = useTranslation('call');
  const { startCall } = usePharmacyCall(pharmacy, subject);
  const wasCalled = useLatestCall(pharmacy.id) !== undefined;
  const { name, address } = pharmacy;
  const accessibilityLabel = t(wasCalled ? 'callAgainLabel' : 'callLabel', { name, address });
  if (variant === 'icon')
    return <IconButton isTinted icon="call" label={accessibilityLabel} onPress={startCall} />;
  return (
    <Button
      icon="call"
      variant={variant === 'primary' ? 'primary' : 'tinted'}
      isCompact={variant === 'button'}
      label={t('call')}
      accessibilityLabel={accessibilityLabel}
      onPress={startCall}
    />
  );
}
