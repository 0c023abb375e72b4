import type { Backend } from '@medunitsa/app/services/backend';
import type { TokenStore } from '@medunitsa/app/services/tokenStore';
import type { CatalogueRow } from '@medunitsa/domain/catalogue/catalogueRow';
import type { Session } from '@medunitsa/domain/contract/accounts';
import type { StatusRequest } from '@medunitsa/domain/contract/counter';
import type { Order } from '@medunitsa/domain/contract/orders';
import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import { getLatestCode, startSession } from './memoryAccounts';
import { createMemoryBackend } from './memoryBackend';
import {
  addMedicine,
  addPharmacy,
  setStock,
  updatePharmacy,
  type StockLine,
} from './memoryFixtures';
import { changeOrderState } from './memoryOrders';
import { createMemoryState } from './memoryState';

export interface MemoryServer {
  /** One device's connection. Devices share the server's data, but not a `tokenStore`. */
  createBackend(tokenStore: TokenStore): Backend;
  /** By default 20 tablets of 200 мг, with a unique name and ingredient. */
  addMedicine(fields?: Partial<CatalogueRow>): { id: string };
  /** By default a 24-hour pharmacy in the centre of Novosibirsk that accepts orders. */
  addPharmacy(fields?: Partial<Pharmacy>): Pharmacy;
  updatePharmacy(pharmacy: Pick<Pharmacy, 'id'>, fields: Partial<Pharmacy>): void;
  /** Replaces the pharmacy's whole stock. `uploadedAt` defaults to the current time. */
  setStock(pharmacy: Pick<Pharmacy, 'id'>, lines: StockLine[], uploadedAt?: Date): void;
  /** Makes the pharmacy's transition to `status`. */
  advanceOrder(
    orderId: string,
    status: StatusRequest['status'],
    details?: Omit<StatusRequest, 'status'>,
  ): Order;
  /** The orders of all accounts, newest first. */
  listOrders(): Order[];
  /** The sign-in code last sent to `phone`, which is in E.164. */
  getLatestCode(phone: string): string;
  /** Signs `phone` in without a code, creating its account if there is none. */
  startSession(phone: string): Session;
  /** Revokes every token, so the next call that needs one gets a 401. */
  endSessions(): void;
  /** While false, every call rejects with a `ConnectionError`. */
  setReachable(isReachable: boolean): void;
}

/** An empty stand-in for the server. It only stores: the rules come from `domain`. */
export function createMemoryServer(now = (): Date => new Date()): MemoryServer {
  const state = createMemoryState(now);
  return {
    createBackend: (tokenStore) => createMemoryBackend(state, tokenStore),
    addMedicine: (fields) => addMedicine(state, fields),
    addPharmacy: (fields) => addPharmacy(state, fields),
    updatePharmacy: (pharmacy, fields) => updatePharmacy(state, pharmacy.id, fields),
    setStock: (pharmacy, lines, uploadedAt) => setStock(state, pharmacy.id, lines, uploadedAt),
    advanceOrder: (orderId, status, details) =>
      changeOrderState(state, orderId, { ...details, status, actor: 'pharmacy' }),
    listOrders: () => state.orders.map(({ order }) => order),
    getLatestCode: (phone) => getLatestCode(state, phone),
    startSession: (phone) => startSession(state, phone),
    endSessions() {
      for (const { tokens } of state.accounts) tokens.clear();
    },
    setReachable(isReachable) {
      state.isReachable = isReachable;
    },
  };
}
