import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { Offer } from '@medunitsa/domain/contract/offers';
import { getManufacturer } from '@medunitsa/domain/offers/makers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DOT_SEPARATOR } from '../../i18n/textFormat';
import { Text } from '../common/Text';

interface Props {
  pack: Pack;
  offer: Offer;
}

/** «Синтез · 12 уп.» on one line. A maker's name can be 200 characters long, so it is truncated. */
export function MakerStock({ pack, offer: { medicineId, quantity } }: Props): ReactElement {
  const { t } = useTranslation('offers');
  const manufacturer = getManufacturer(pack, medicineId);
  return (
    <View style={styles.line}>
      <Text variant="caption" numberOfLines={1} style={styles.manufacturer}>
        {manufacturer}
      </Text>
      <Text variant="caption" style={styles.quantity}>
        {manufacturer !== '' && DOT_SEPARATOR}
        {t('row.quantity', { quantity })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  manufacturer: { flexShrink: 1 },
  quantity: { flexShrink: 0 },
});
