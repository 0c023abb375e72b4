import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { Offer } from '@medunitsa/domain/contract/offers';
import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AddToCartControl } from '../../components/cart/AddToCartControl';
import { Text } from '../../components/common/Text';
import { Row } from '../../components/layout/Row';
import { palette, spacing } from '../../theme';
import { formatMakerStock } from './formatMakerStock';
import { OfferPrice } from './OfferPrice';
import { useTextColumnStyle } from './useTextColumnStyle';

interface Props {
  pharmacy: Pharmacy;
  pack: Pack;
  offer: Offer;
}

export function OtherOfferLine({ pharmacy, pack, offer }: Props): ReactElement {
  const makerStyle = useTextColumnStyle(100);
  return (
    <Row testID="other-offer" wraps justify="flex-end" style={styles.line}>
      <Text variant="caption" style={makerStyle}>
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
  purchase: { maxWidth: '100%' },
});
