import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { useServices } from '../../services/servicesContext';
import { useSavedOrders } from '../../store/ordersStore';
import { endSession } from '../../store/sessionStore';
import { showSnackbar } from '../../store/snackbarStore';
import { useOrdersQuery } from '../../hooks/useOrdersQuery';
import { useEndSessionMutation } from './useEndSessionMutation';

export function AccountDeletionDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'deletion' });
  const { backend, tokenStore } = useServices();
  // Refreshes the orders: this dialog is the last place that shows a ready order's number.
  useOrdersQuery();
  const readyOrderLines = useSavedOrders()
    .filter(({ status }) => status === 'ready')
    .map(({ number, pharmacy: { name, address } }) => t('readyOrder', { number, name, address }));

  async function deleteAccount(): Promise<void> {
    await backend.deleteAccount();
    await endSession(tokenStore);
    showSnackbar(t('done'));
  }
  const { mutate, isPending } = useEndSessionMutation(deleteAccount, onClose);

  const paragraphs: string[] = [t('description'), t('liveOrders')];
  if (readyOrderLines.length > 0)
    paragraphs.push([t('readyOrders'), ...readyOrderLines].join('\n'));
  return (
    <ConfirmDialog
      icon="trash-outline"
      title={t('title')}
      description={paragraphs.join('\n\n')}
      confirmLabel={t('confirm')}
      isBusy={isPending}
      onConfirm={mutate}
      onCancel={() => {
        if (!isPending) onClose();
      }}
    />
  );
}
