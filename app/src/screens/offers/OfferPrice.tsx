import type { Pack } from '@medunitsa/domain/contract/catalogue';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { Kopecks } from '@medunitsa/domain/money/kopecks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/common/Text';
import { formatUnitPrice } from '../../components/medicines/packText';

export function OfferPrice({ price, pack }: { price: Kopecks; pack: Pack }): ReactElement {
  const unitPrice = formatUnitPrice(price, pack);
  return (
    <View>
      <Text testID="offer-price" variant="section" align="right">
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
