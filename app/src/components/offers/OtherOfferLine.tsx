import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { Offer } from '@medunitsa/domain/contract/offers';
import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, spacing } from '../../theme';
import { AddToCartControl } from '../cart/AddToCartControl';
import { Text } from '../common/Text';
import { Row } from '../layout/Row';
import { formatMakerStock } from './formatMakerStock';
import { OfferPrice } from './OfferPrice';

interface Props {
  pharmacy: Pharmacy;
  pack: Pack;
  offer: Offer;
}

export function OtherOfferLine({ pharmacy, pack, offer }: Props): ReactElement {
  return (
    <Row testID="other-offer" wraps justify="flex-end" style={styles.line}>
      <Text variant="caption" style={styles.maker}>
        {formatMakerStock(pack, offer)}
      </Text>
      <Row wraps justify="flex-end" style={styles.purchase}>
        <OfferPrice price={offer.price} pack={pack} />
        <AddToCartControl pharmacy={pharmacy} pack={pack} offer={offer} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    marginTop: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderColor: palette.brandBorder,
  },
  maker: { flexGrow: 1, maxWidth: '100%' },
  purchase: { maxWidth: '100%' },
});
