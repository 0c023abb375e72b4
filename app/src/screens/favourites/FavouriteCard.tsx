import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PackSummary } from '../../components/collections/PackSummary';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { FavouriteButton } from '../../components/favourites/FavouriteButton';
import { Column } from '../../components/layout/Column';
import { FormIcon } from '../../components/medicines/FormIcon';
import { PackCard } from '../../components/medicines/PackCard';
import type { PackEntry } from '../../store/collectionPacksStore';
import { useCity } from '../../store/preferencesStore';
import { spacing } from '../../theme';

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
    <Card style={styles.card}>
      <Touchable onPress={openOffers} style={styles.button}>
        <FormIcon form={pack.form} />
        <Column fills>
          <PackSummary pack={pack}>
            <Text variant="caption" color="textSecondary">
              {t('priceUnknown')}
            </Text>
          </PackSummary>
        </Column>
      </Touchable>
      {starButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  button: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md },
});
