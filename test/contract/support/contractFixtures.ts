import { randomUUID } from 'node:crypto';
import type { Backend } from '@medunitsa/app/services/backend';
import { createMemoryTokenStore } from '@medunitsa/dev/backend/memoryTokenStore';
import { CODE_RESEND_INTERVAL_SECONDS } from '@medunitsa/domain/accounts/signInLimits';
import type { OrderRequest } from '@medunitsa/domain/contract/orders';
import type { ServerDriver } from './serverDriver';

export const CITY_ID = 'novosibirsk';
export const PHONE = '+79130000001';
export const OTHER_PHONE = '+79130000002';

/** Returns the backend of a new device that is signed in as `phone`. */
export async function signInDevice(server: ServerDriver, phone = PHONE): Promise<Backend> {
  server.clock.advanceTime({ seconds: CODE_RESEND_INTERVAL_SECONDS });
  const tokenStore = createMemoryTokenStore();
  const backend = server.createBackend(tokenStore);
  const { challengeId } = await backend.requestSignInCode({ phone, consent: true });
  const { token } = await backend.createSession({ challengeId, code: server.getLatestCode(phone) });
  await tokenStore.saveToken(token);
  return backend;
}

/** Stocks a new pharmacy with 5 packs at 100 roubles, and returns a request for 2 of them. */
export async function prepareOrderRequest(
  server: ServerDriver,
  { acceptsOrders = true, restricted = false } = {},
): Promise<OrderRequest> {
  const medicine = await server.addMedicine({ tradeName: 'Нурофен', restricted });
  const pharmacy = await server.addPharmacy({ acceptsOrders });
  await server.setStock(pharmacy, [{ medicine, quantity: 5, priceRoubles: 100 }]);
  return {
    id: randomUUID(),
    pharmacyId: pharmacy.id,
    items: [{ medicineId: medicine.id, qty: 2, price: 10_000 }],
    customerName: 'Анна',
    customerPhone: PHONE,
  };
}

/** The quantity that shoppers see for the medicine of a `prepareOrderRequest` result. */
export async function getAvailableQuantity(
  backend: Backend,
  request: OrderRequest,
): Promise<number> {
  const { offers } = await backend.getOffers(CITY_ID, request.items[0].medicineId);
  return offers[0]?.quantity ?? 0;
}

/** The shape of a `ProblemError`, for `rejects.toMatchObject`. */
export function matchProblem(status: number, code: string): object {
  return { name: 'ProblemError', problem: { status, code } };
}
