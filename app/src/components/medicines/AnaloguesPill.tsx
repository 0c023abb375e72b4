import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../filters/Pill';

export function AnaloguesPill({ medicineId }: { medicineId: string }): ReactElement {
  const { t } = useTranslation('medicine');
  const navigation = useNavigation();
  return (
    <Pill
      variant="analogue"
      icon="swap-horizontal"
      label={t('analogues.title')}
      onPress={() => navigation.navigate('Analogues', { medicineId })}
    />
  );
}
