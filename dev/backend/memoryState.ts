import type { CatalogueRow } from '@medunitsa/domain/catalogue/catalogueRow';
import type { Account } from '@medunitsa/domain/contract/accounts';
import type { Order, OrderRequest } from '@medunitsa/domain/contract/orders';
import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import type { SyncDocument } from '@medunitsa/domain/contract/sync';

export interface OfferRecord {
  medicineId: string;
  price: number;
  onHand: number;
}

export interface PharmacyRecord {
  pharmacy: Pharmacy;
  offers: OfferRecord[];
  stockUpdatedAt: string | null;
}

export interface ChallengeRecord {
  id: string;
  phone: string;
  code: string;
  createdAt: Date;
  wrongAttemptCount: number;
  isUsed: boolean;
}

export interface AccountRecord {
  account: Account;
  tokens: Set<string>;
  syncDocument: SyncDocument;
  voidOrderIds: Set<string>;
}

export interface OrderRecord {
  order: Order;
  request: OrderRequest;
  /** By medicine id: on hand when the order became `ready`. */
  baselineOnHand: Record<string, number>;
}

export interface MemoryState {
  medicines: (CatalogueRow & { medicineId: string })[];
  pharmacies: Map<string, PharmacyRecord>;
  directoryVersion: number;
  /** Newest first. */
  challenges: ChallengeRecord[];
  accounts: AccountRecord[];
  /** Newest first. */
  orders: OrderRecord[];
  lastSequenceNumber: number;
  isReachable: boolean;
  now(): Date;
}

export function createMemoryState(now: () => Date): MemoryState {
  return {
    medicines: [],
    pharmacies: new Map(),
    directoryVersion: 1,
    challenges: [],
    accounts: [],
    orders: [],
    lastSequenceNumber: 0,
    isReachable: true,
    now,
  };
}

/** Sequential, so that a test run is repeatable. */
export function generateDigits(state: MemoryState, length: number): string {
  state.lastSequenceNumber += 1;
  return String(10 ** (length - 1) + state.lastSequenceNumber);
}

export function generateUuid(state: MemoryState): string {
  return `00000000-0000-4000-8000-${generateDigits(state, 12)}`;
}
