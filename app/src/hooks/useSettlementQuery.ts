import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { settleOrder } from '../services/checkout';
import { useServices } from '../services/servicesContext';
import { useUnknownOrderIds } from '../store/inFlightStore';
import { useSignedInAccount } from '../store/sessionStore';

/** Settles each order as soon as its outcome is unknown, at launch, and on reconnecting. */
export function useSettlementQuery(refetchInterval: number | false = false): UseQueryResult {
  const { backend } = useServices();
  const accountId = useSignedInAccount()?.id;
  const orderIds = useUnknownOrderIds();
  return useQuery({
    queryKey: ['settlement', accountId, orderIds],
    enabled: accountId !== undefined && orderIds.length > 0,
    refetchInterval,
    queryFn: () => Promise.all(orderIds.map((orderId) => settleOrder(backend, orderId))),
  });
}
