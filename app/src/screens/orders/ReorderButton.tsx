import type { ReorderMode } from '@medunitsa/domain/cart/reorder';
import type { Order } from '@medunitsa/domain/contract/orders';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useOpenCart } from '../../hooks/useOpenCart';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useServices } from '../../services/servicesContext';
import { showSnackbar } from '../../store/snackbarStore';
import { repeatOrder } from './orderActions';

interface Props {
  order: Order;
  mode: ReorderMode;
  variant?: 'primary' | 'tinted';
}

export function ReorderButton({ order, mode, variant }: Props): ReactElement {
  const { t } = useTranslation('orders');
  const { backend } = useServices();
  const openCart = useOpenCart();
  const reorder = useMutation({
    async mutationFn() {
      if (await repeatOrder(backend, order, mode)) openCart();
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
  return (
    <Button
      variant={variant}
      label={t(`reorder.actions.${mode}`)}
      isBusy={reorder.isPending}
      onPress={reorder.mutate}
    />
  );
}
