import type { CartGroup } from '@medunitsa/domain/cart/cart';
import { removeGroup } from '@medunitsa/domain/cart/cartEdits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTradeNames } from '../../components/cart/lineText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { editCartWithUndo } from '../../store/cartStore';
import { PendingOrderNotice } from './PendingOrderNotice';

/** What stops the whole of `group` from being ordered, if anything. */
export function GroupNotice({ group }: { group: CartGroup }): ReactElement | null {
  const { t } = useTranslation('cart');
  const { pharmacy, lines, pendingRequest, failureMessage } = group;

  function removeLines(): void {
    const message = t('removed', { name: formatTradeNames(lines) });
    editCartWithUndo((cart) => removeGroup(cart, pharmacy.id), message);
  }

  if (pendingRequest) return <PendingOrderNotice orderId={pendingRequest.id} />;
  if (!pharmacy.acceptsOrders) {
    return (
      <Notice tone="danger" icon="alert-circle-outline" text={t('group.callOnly')}>
        <Button isCompact label={t('group.remove')} onPress={removeLines} />
      </Notice>
    );
  }
  if (failureMessage === null) return null;
  return <Notice tone="danger" icon="alert-circle-outline" text={failureMessage} />;
}
