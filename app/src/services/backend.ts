import type {
  Account,
  AccountUpdate,
  CodeRequest,
  Session,
  SignInChallenge,
  TokenRequest,
} from '@medunitsa/domain/contract/accounts';
import type { Analogue, PricedPack, ProductPack } from '@medunitsa/domain/contract/catalogue';
import type { ListItem, ListOffers } from '@medunitsa/domain/contract/listSearch';
import type { PackOffers } from '@medunitsa/domain/contract/offers';
import type { Order, OrderRequest } from '@medunitsa/domain/contract/orders';
import type { PharmacyDetails, PharmacyDirectory } from '@medunitsa/domain/contract/pharmacies';
import type { Region } from '@medunitsa/domain/contract/regions';
import type { Suggestion } from '@medunitsa/domain/contract/suggestions';
import type { SyncDocument } from '@medunitsa/domain/contract/sync';

/**
 * Everything the app asks of its server. Money is in kopecks. A method rejects with a
 * `ProblemError` when the server refuses, and with a `ConnectionError` when it gives no answer.
 */
export interface Backend {
  checkHealth(): Promise<void>;
  getRegions(): Promise<Region[]>;
  getPharmacyDirectory(cityId: string): Promise<PharmacyDirectory>;
  getPharmacy(pharmacyId: string): Promise<PharmacyDetails>;

  getSuggestions(cityId: string, query: string): Promise<Suggestion[]>;
  getPacks(cityId: string, medicineId: string): Promise<ProductPack[]>;
  getOffers(cityId: string, medicineId: string): Promise<PackOffers>;
  getAnalogues(cityId: string, medicineId: string): Promise<Analogue[]>;
  /** The pack of the same ingredients, form and strength with a lower unit price, if any. */
  getCheaperEquivalent(cityId: string, medicineId: string): Promise<PricedPack | null>;
  getLowestPrices(cityId: string, medicineIds: string[]): Promise<PricedPack[]>;
  searchList(cityId: string, items: ListItem[]): Promise<ListOffers>;

  requestSignInCode(request: CodeRequest): Promise<SignInChallenge>;
  createSession(request: TokenRequest): Promise<Session>;
  deleteSession(): Promise<void>;
  getAccount(): Promise<Account>;
  updateAccount(update: AccountUpdate): Promise<Account>;
  deleteAccount(): Promise<void>;
  syncDocument(document: SyncDocument): Promise<SyncDocument>;

  placeOrder(request: OrderRequest): Promise<Order>;
  getOrders(): Promise<Order[]>;
  cancelOrder(orderId: string): Promise<Order>;
  /** Resolves to the order, or to null when none exists and `orderId` is now void. */
  settleOrder(orderId: string): Promise<Order | null>;
}

export type ConnectionFailure = 'timeout' | 'unreachable';

/** The request may or may not have reached the server. */
export class ConnectionError extends Error {
  readonly failure: ConnectionFailure;

  constructor(failure: ConnectionFailure) {
    super(`Request got no response: failure=${failure}`);
    this.name = 'ConnectionError';
    this.failure = failure;
  }
}
