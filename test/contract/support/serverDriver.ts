import type { Backend } from '@medunitsa/app/services/backend';
import type { TokenStore } from '@medunitsa/app/services/tokenStore';
import type { StockLine } from '@medunitsa/dev/backend/memoryFixtures';
import type { CatalogueRow } from '@medunitsa/domain/catalogue/catalogueRow';
import type { StatusRequest } from '@medunitsa/domain/contract/counter';
import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import type { TestClock } from '../../support/testClock';

type PharmacyFields = Pick<Pharmacy, 'cityId' | 'name' | 'phone' | 'acceptsOrders' | 'is24h'>;

/** What the contract suite needs to arrange on the far side of a `Backend`. */
export interface ServerDriver {
  clock: TestClock;
  createBackend(tokenStore: TokenStore): Backend;
  addMedicine(fields?: Partial<CatalogueRow>): Promise<{ id: string }>;
  /** With `is24h: false` the pharmacy is open daily from 09:00 to 21:00. */
  addPharmacy(fields?: Partial<PharmacyFields>): Promise<{ id: string }>;
  setStock(pharmacy: { id: string }, lines: StockLine[]): Promise<void>;
  advanceOrder(order: { id: string; pharmacyId: string }, request: StatusRequest): Promise<void>;
  getLatestCode(phone: string): string;
  /** Makes the server unreachable and frees its resources. A repeated call does nothing. */
  stopServer(): Promise<void>;
}
