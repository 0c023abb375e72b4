import type { Order } from '@medunitsa/domain/contract/orders';
import { isTransitionAllowed } from '@medunitsa/domain/orders/orderStates';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { useOpenCart } from '../../hooks/useOpenCart';
import { invalidateOrders } from '../../hooks/useOrdersQuery';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useServices } from '../../services/servicesContext';
import { useSignedInAccount } from '../../store/sessionStore';
import { showSnackbar } from '../../store/snackbarStore';
import { cancelOrder, moveOrder } from './orderActions';

interface Props {
  order: Order;
  /** Also puts the order's lines in the cart, from other pharmacies. */
  reordersElsewhere?: boolean;
}

/** Renders nothing unless the shopper can cancel `order`. */
export function CancelOrderButton({ order, reordersElsewhere }: Props): ReactElement | null {
  const { t } = useTranslation('orders');
  const { backend } = useServices();
  const openCart = useOpenCart();
  const isSignedIn = useSignedInAccount() !== null;
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useMutation({
    async mutationFn() {
      if (!reordersElsewhere) await cancelOrder(backend, order);
      else if (await moveOrder(backend, order)) openCart();
    },
    onError(error) {
      showSnackbar(getErrorMessage(error));
      // The order may have become ready, or been cancelled with the reply lost.
      invalidateOrders();
    },
    onSettled: () => setIsConfirming(false),
  });
  if (!isSignedIn || !isTransitionAllowed(order.status, 'cancelled', 'shopper')) return null;

  const label = t(reordersElsewhere ? 'delay.moveOrder' : 'cancel.action');
  return (
    <>
      <Button
        isCompact
        variant={reordersElsewhere ? 'plain' : 'destructiveTinted'}
        label={label}
        accessibilityLabel={`${label}: ${order.number}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="close-circle-outline"
          title={t('cancel.title', { number: order.number })}
          description={t(reordersElsewhere ? 'cancel.moveDescription' : 'cancel.description')}
          confirmLabel={t('cancel.confirm')}
          cancelLabel={t('cancel.keep')}
          isBusy={cancellation.isPending}
          onConfirm={cancellation.mutate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
