import type { Pack } from '@medunitsa/domain/contract/catalogue';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { Kopecks } from '@medunitsa/domain/money/kopecks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { textStyles } from '../../theme';
import { Text } from '../common/Text';
import { formatUnitPrice } from '../medicines/packText';

export function OfferPrice({ price, pack }: { price: Kopecks; pack: Pack }): ReactElement {
  const unitPrice = formatUnitPrice(price, pack);
  return (
    <View>
      <Text testID="offer-price" variant="section" align="right" style={styles.price}>
        {formatRoubles(price)}
      </Text>
      {unitPrice !== null && (
        <Text variant="caption" color="textSecondary" align="right">
          {unitPrice}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Level with the pharmacy's name beside it.
  price: { lineHeight: textStyles.cardTitle.lineHeight },
});
