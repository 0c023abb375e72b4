import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { OfferRow } from '@medunitsa/domain/offers/offerRows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CallButton } from '../call/CallButton';
import { AddToCartControl } from '../cart/AddToCartControl';
import { Text } from '../common/Text';
import { Row } from '../layout/Row';

interface Props {
  row: OfferRow;
  pack: Pack;
  rows: readonly OfferRow[];
}

export function OfferActions({ row: { pharmacy, offer }, pack, rows }: Props): ReactElement {
  const { t } = useTranslation('offers');
  const isCallOnly = pack.restricted || !pharmacy.acceptsOrders;
  return (
    <Row style={styles.actions}>
      <CallButton variant="icon" pharmacy={pharmacy} subject={{ kind: 'offer', pack, rows }} />
      {isCallOnly ? (
        <Text variant="caption" color="textSecondary" style={styles.reason}>
          {t(pack.restricted ? 'row.restricted' : 'row.ordersNotAccepted')}
        </Text>
      ) : (
        <AddToCartControl pharmacy={pharmacy} pack={pack} offer={offer} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { maxWidth: '100%' },
  // As wide as the add button, so that the call buttons line up.
  reason: { flexShrink: 1, minWidth: 106 },
});
