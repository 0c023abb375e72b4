import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { PackCard } from '../../components/medicines/PackCard';
import { useSavedPacks } from '../../hooks/useSavedPacks';

export function SavedPackList(): ReactElement | null {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const savedPacks = useSavedPacks();
  if (savedPacks.length === 0) return null;
  return (
    <Column gap="md">
      <Text role="heading" variant="section">
        {t('offline.savedOffers')}
      </Text>
      {savedPacks.map((pack) => (
        <PackCard
          key={pack.medicineId}
          pack={pack}
          onPress={() => navigation.navigate('Offers', { medicineId: pack.medicineId })}
        />
      ))}
    </Column>
  );
}
