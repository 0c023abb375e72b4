import type { OfferSelection } from '@medunitsa/domain/cart/cart';
import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddToCartControl } from '../cart/AddToCartControl';
import { Text } from '../common/Text';
import { Row } from '../layout/Row';
import { useTextColumnStyle } from '../layout/useTextColumnStyle';

interface Props {
  pharmacy: Pharmacy;
  selection: OfferSelection;
}

/** Renders nothing for an offer that cannot be ordered. */
export function ReservePrompt({
  pharmacy,
  selection: { pack, offer },
}: Props): ReactElement | null {
  const { t } = useTranslation('call');
  const promptStyle = useTextColumnStyle(160);
  if (pack.restricted || !pharmacy.acceptsOrders) return null;
  return (
    <Row testID="reserve-prompt" wraps>
      <Text weight="medium" style={promptStyle}>
        {t('inStockPrompt')}
      </Text>
      <AddToCartControl pharmacy={pharmacy} pack={pack} offer={offer} />
    </Row>
  );
}
