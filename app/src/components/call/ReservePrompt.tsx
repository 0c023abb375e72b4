import { listCoveredSelections, type CallCandidate } from '@medunitsa/domain/calls/callTargets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTextColumnStyle } from '../../screens/offers/useTextColumnStyle';
import { playTapFeedback } from '../../services/haptics';
import { closeCallSheet } from '../../store/callSheetStore';
import { ensureCartLines } from '../../store/cartStore';
import { AddToCartControl } from '../cart/AddToCartControl';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Row } from '../layout/Row';

interface Props {
  candidate: CallCandidate;
  isList: boolean;
}

/** Adds what the call was about to the cart. Renders nothing when none of it can be ordered. */
export function ReservePrompt({ candidate, isList }: Props): ReactElement | null {
  const { t } = useTranslation('call');
  const promptStyle = useTextColumnStyle(160);
  const { pharmacy } = candidate;
  const selections = listCoveredSelections(candidate).filter(({ pack }) => !pack.restricted);
  if (!pharmacy.acceptsOrders || selections.length === 0) return null;

  function addSelections(): void {
    if (!ensureCartLines(pharmacy, selections)) return;
    playTapFeedback();
    closeCallSheet();
  }

  if (isList) return <Button icon="cart-outline" label={t('addAll')} onPress={addSelections} />;
  const [{ pack, offer }] = selections;
  return (
    <Row testID="reserve-prompt" wraps>
      <Text weight="medium" style={promptStyle}>
        {t('inStockPrompt')}
      </Text>
      <AddToCartControl pharmacy={pharmacy} pack={pack} offer={offer} />
    </Row>
  );
}
