import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PackSummary } from '../../components/collections/PackSummary';
import { ActionCard } from '../../components/common/ActionCard';
import { Text } from '../../components/common/Text';
import { FavouriteButton } from '../../components/favourites/FavouriteButton';
import { FormIcon } from '../../components/medicines/FormIcon';
import { PackCard } from '../../components/medicines/PackCard';
import type { PackEntry } from '../../store/collectionPacksStore';
import { useCity } from '../../store/preferencesStore';

/** Shows a price only if it was saved for the current city. */
export function FavouriteCard({ entry: { pack, pricing } }: { entry: PackEntry }): ReactElement {
  const { t } = useTranslation('favourites');
  const navigation = useNavigation();
  const city = useCity();
  const starButton = <FavouriteButton showsUndo pack={pack} />;

  function openOffers(): void {
    navigation.navigate('Offers', { medicineId: pack.medicineId });
  }

  if (pricing?.cityId === city.id)
    return <PackCard pack={{ ...pack, ...pricing }} onPress={openOffers} action={starButton} />;
  return (
    <ActionCard icon={<FormIcon form={pack.form} />} action={starButton} onPress={openOffers}>
      <PackSummary pack={pack}>
        <Text variant="caption" color="textSecondary">
          {t('priceUnknown')}
        </Text>
      </PackSummary>
    </ActionCard>
  );
}
