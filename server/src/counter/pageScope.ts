import type { CounterPharmacy } from '@medunitsa/domain/contract/counter';
import type { Context } from 'hono';
import type { ServerDependencies } from '../dependencies';
import type { PharmacyReference, RouterEnv } from '../http/router';
import { getKeyPharmacy, listCounterPharmacies } from './counterPharmacies';
import { summariseNewOrders, type NewOrderSummary } from './loadBoard';

/** What every signed-in page shows around its own content. */
export interface PageScope extends NewOrderSummary {
  /** The `pharmacy` query parameter. */
  selectedId?: string;
  /** The selected pharmacy, or the key's only one; undefined when several are shown together. */
  pharmacy?: CounterPharmacy;
  keyPharmacyCount: number;
  now: Date;
}

/** The pharmacy named by the `pharmacy` query parameter, or else all of the key's. */
export function getScopedPharmacies(c: Context<RouterEnv>): PharmacyReference[] {
  const selectedId = c.req.query('pharmacy');
  return selectedId === undefined
    ? c.var.pharmacies
    : [getKeyPharmacy(c.var.pharmacies, selectedId)];
}

export async function loadPageScope(
  c: Context<RouterEnv>,
  { db, clock }: Pick<ServerDependencies, 'db' | 'clock'>,
): Promise<PageScope> {
  const references = getScopedPharmacies(c);
  const [pharmacy] = references.length === 1 ? await listCounterPharmacies(db, references) : [];
  return {
    ...(await summariseNewOrders(db, references)),
    selectedId: c.req.query('pharmacy'),
    pharmacy,
    keyPharmacyCount: c.var.pharmacies.length,
    now: clock.now(),
  };
}
