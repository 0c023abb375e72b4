import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Order } from '@medunitsa/domain/contract/orders';
import { i18n } from '../i18n/i18n';
import { resolveUnknownOrders } from '../services/checkout';
import { queryClient } from '../services/queryClient';
import { useServices } from '../services/servicesContext';
import { saveOrders, useOrdersStore } from '../store/ordersStore';
import { getDataOwnerId, useSignedInAccount } from '../store/sessionStore';
import { showSnackbar } from '../store/snackbarStore';

function announceStateChanges(receivedOrders: readonly Order[]): void {
  const savedOrders = useOrdersStore.getState().orders;
  const changedOrders = receivedOrders.filter(({ id, status }) =>
    savedOrders.some((saved) => saved.id === id && saved.status !== status),
  );
  // A rejection comes last, so its message is the one that stays.
  for (const status of ['ready', 'rejected'] as const) {
    const order = changedOrders.find((changedOrder) => changedOrder.status === status);
    if (order) showSnackbar(i18n.t(`orders:stateChanged.${status}`, { number: order.number }));
  }
}

/** Refreshes the orders store, which is where screens read orders. */
export function useOrdersQuery(refetchInterval: number | false = false): UseQueryResult<null> {
  const { backend } = useServices();
  const accountId = useSignedInAccount()?.id;
  return useQuery({
    queryKey: ['orders', accountId],
    enabled: accountId !== undefined,
    refetchInterval,
    async queryFn() {
      const orders = await backend.getOrders();
      if (getDataOwnerId() === accountId) {
        announceStateChanges(orders);
        saveOrders(orders);
        resolveUnknownOrders(orders);
      }
      return null;
    },
  });
}

export function invalidateOrders(): void {
  void queryClient.invalidateQueries({ queryKey: ['orders'] });
}
