import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestCall } from '../../store/callHistoryStore';
import { CalledMark } from '../call/CalledMark';
import { Touchable } from '../common/Touchable';
import { PharmacySummary } from './PharmacySummary';

interface Props {
  pharmacy: Pharmacy;
  distanceLabel?: string;
}

/** Opens the Pharmacy screen. Marks a pharmacy that was called today. */
export function PharmacyHeading({ pharmacy, distanceLabel }: Props): ReactElement {
  const { t } = useTranslation('pharmacy');
  const navigation = useNavigation();
  const latestCall = useLatestCall(pharmacy.id);
  return (
    <Touchable
      accessibilityHint={t('openHint')}
      onPress={() => navigation.navigate('Pharmacy', { pharmacyId: pharmacy.id })}
    >
      <PharmacySummary pharmacy={pharmacy} distanceLabel={distanceLabel} />
      {latestCall && (
        <CalledMark calledAt={latestCall.calledAt} utcOffsetMinutes={pharmacy.utcOffsetMinutes} />
      )}
    </Touchable>
  );
}
