import { listPendingOrderIds } from '@medunitsa/domain/cart/checkout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { useServices } from '../../services/servicesContext';
import { signOut } from '../../services/signOut';
import { useCartStore } from '../../store/cartStore';
import { useHasUnsyncedEdits } from '../../store/collectionsStore';
import { useEndSessionMutation } from './useEndSessionMutation';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'signOut' });
  const services = useServices();
  const hasUnsyncedEdits = useHasUnsyncedEdits();
  // Includes the orders still in flight, whose replies are discarded after signing out.
  const hasPendingOrders = useCartStore((cart) => listPendingOrderIds(cart).length > 0);
  const { mutate, isPending } = useEndSessionMutation(() => signOut(services), onClose);

  const warnings: string[] = [];
  if (hasUnsyncedEdits) warnings.push(t('unsyncedEdits'));
  if (hasPendingOrders) warnings.push(t('unknownOrders'));
  const hasWarnings = warnings.length > 0;
  return (
    <ConfirmDialog
      icon={hasWarnings ? 'warning-outline' : 'log-out-outline'}
      title={t('title')}
      description={[...warnings, t('description')].join('\n\n')}
      confirmLabel={t(hasWarnings ? 'confirmAnyway' : 'confirm')}
      cancelLabel={t('cancel')}
      isBusy={isPending}
      onConfirm={mutate}
      onCancel={() => {
        if (!isPending) onClose();
      }}
    />
  );
}
