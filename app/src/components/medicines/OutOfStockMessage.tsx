import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCity } from '../../store/preferencesStore';
import { Button } from '../common/Button';
import { StatusMessage } from '../feedback/StatusMessage';

/** For a medicine that is in the catalogue but in none of the city's pharmacies. */
export function OutOfStockMessage({ medicineId }: { medicineId: string }): ReactElement {
  const { t } = useTranslation('medicine');
  const navigation = useNavigation();
  const city = useCity();
  return (
    <StatusMessage
      icon="swap-horizontal"
      tone="analogue"
      title={t('unavailable.title', { city: city.namePrepositional })}
      description={t('unavailable.description')}
    >
      <Button
        label={t('unavailable.showAnalogues')}
        onPress={() => navigation.navigate('Analogues', { medicineId })}
      />
    </StatusMessage>
  );
}
