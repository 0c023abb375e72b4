import type { CallCandidate } from '@medunitsa/domain/calls/callTargets';
import type { Pack, PackDescription } from '@medunitsa/domain/contract/catalogue';
import type { ListItemOffers } from '@medunitsa/domain/contract/listSearch';
import { getListCoverage } from '@medunitsa/domain/lists/listCoverage';
import type { ListRow } from '@medunitsa/domain/lists/listRows';
import type { Kopecks } from '@medunitsa/domain/money/kopecks';
import type { OfferRow } from '@medunitsa/domain/offers/offerRows';

export type CallLine = PackDescription & { manufacturer: string; price: Kopecks; qty: number };

/** What a call is about. `rows` is the list on screen, in its order, with the called pharmacy. */
export type CallSubject =
  | { kind: 'offer'; pack: Pack; rows: readonly OfferRow[] }
  | { kind: 'list'; items: readonly ListItemOffers[]; rows: readonly ListRow[] }
  | { kind: 'items'; lines: readonly CallLine[] }
  | { kind: 'order'; orderNumber: string };

/** Empty for a subject that concerns one pharmacy only. */
export function listCallCandidates(subject: CallSubject | undefined): CallCandidate[] {
  if (subject?.kind === 'offer') {
    const { pack, rows } = subject;
    return rows.map(({ pharmacy, distanceKm, offer }) => ({
      pharmacy,
      distanceKm,
      selections: [{ pack, offer, qty: 1 }],
    }));
  }
  if (subject?.kind === 'list') {
    return subject.rows.map((row) => {
      const { covered, short } = getListCoverage(subject.items, row);
      const selections = [...covered, ...short].map(({ item: { pack, qty }, offer }) => ({
        pack,
        offer,
        qty,
      }));
      return { pharmacy: row.pharmacy, distanceKm: row.distanceKm, selections };
    });
  }
  return [];
}
