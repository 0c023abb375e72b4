import { ProblemError } from '@medunitsa/domain/contract/problem';
import type { SkippedRow } from '@medunitsa/domain/contract/stock';
import { formatSkippedRow } from '../files/skippedRows';
import type { OfferDiff } from './diffOffers';

const MIN_GUARDED_OFFER_COUNT = 20;
const EXAMPLE_ROW_COUNT = 3;

function describeAnomaly({
  storedCount,
  addedOffers,
  removedMedicineIds,
}: OfferDiff): string | null {
  const removedCount = removedMedicineIds.length;
  if (removedCount === storedCount && addedOffers.length === 0) {
    return 'в выгрузке нет ни одного предложения';
  }
  return storedCount >= MIN_GUARDED_OFFER_COUNT && removedCount > storedCount / 2
    ? `выгрузка снимает с продажи больше половины предложений (${removedCount} из ${storedCount})`
    : null;
}

/** An empty or sharply smaller snapshot is usually a broken export, so it needs a confirmation. */
export function assertSnapshotIsPlausible(
  pharmacyId: string,
  diff: OfferDiff,
  skippedRows: SkippedRow[],
): void {
  const anomaly = describeAnomaly(diff);
  if (anomaly === null) return;
  const sentences = [
    `Аптека «${pharmacyId}»: ${anomaly}`,
    ...(skippedRows.length > 0 ? [`Пропущено строк: ${skippedRows.length}`] : []),
    ...skippedRows.slice(0, EXAMPLE_ROW_COUNT).map(formatSkippedRow),
    'Остатки не изменены. Если всё верно, повторите загрузку с подтверждением',
  ];
  throw new ProblemError({
    status: 409,
    code: 'confirmation-required',
    detail: sentences.join('. '),
  });
}
