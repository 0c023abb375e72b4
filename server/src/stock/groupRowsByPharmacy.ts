import { ProblemError } from '@medunitsa/domain/contract/problem';
import type { SkippedRow } from '@medunitsa/domain/contract/stock';
import { createFileError, quoteCell } from '../files/tableFile';
import { createPharmacyNotFoundError } from '../pharmacies/pharmacyNotFound';
import type { StockFileRow } from './readStockFile';
import type { StockRow } from './stockRow';
import type { GroupedStockRows } from './uploadStock';

/** Returns the pharmacy for rows that name none: the requested one, or the only allowed one. */
export function getTargetPharmacyId(allowedIds: string[], requestedId?: string): string {
  if (requestedId !== undefined) {
    if (!allowedIds.includes(requestedId)) throw createPharmacyNotFoundError(requestedId);
    return requestedId;
  }
  if (allowedIds.length === 1) return allowedIds[0];
  throw new ProblemError({
    status: 400,
    code: 'pharmacy-required',
    detail: 'Выберите одну аптеку или добавьте в файл столбец «Код аптеки»',
  });
}

/** With `requestedId`, the rows of other pharmacies are reported instead of uploaded. */
export function groupRowsByPharmacy(
  rows: StockFileRow[],
  allowedIds: string[],
  requestedId?: string,
): GroupedStockRows {
  const firstNamedRow = rows.find((row) => row.pharmacyId !== '');
  if (!firstNamedRow) {
    const pharmacyId = getTargetPharmacyId(allowedIds, requestedId);
    return { rowsByPharmacyId: new Map([[pharmacyId, rows]]), skippedRows: [] };
  }
  const unnamedRow = rows.find((row) => row.pharmacyId === '' && row.barcode !== '');
  if (unnamedRow) {
    throw createFileError(
      'pharmacy-missing',
      `В строке ${unnamedRow.lineNumber} не указана аптека. Укажите её код в каждой строке`,
    );
  }

  const acceptedIds = new Set(
    requestedId === undefined ? allowedIds : [getTargetPharmacyId(allowedIds, requestedId)],
  );
  const cause =
    requestedId === undefined ? 'не найдена' : `не совпадает с выбранной, «${requestedId}»`;
  const describeMismatch = ({ pharmacyId }: StockFileRow): string =>
    pharmacyId
      ? `Аптека с кодом ${quoteCell(pharmacyId)} ${cause}`
      : 'Не указаны аптека и штрихкод';
  const rowsByPharmacyId = new Map<string, StockRow[]>();
  const skippedRows: SkippedRow[] = [];
  for (const row of rows) {
    if (acceptedIds.has(row.pharmacyId)) {
      const pharmacyRows = rowsByPharmacyId.get(row.pharmacyId) ?? [];
      pharmacyRows.push(row);
      rowsByPharmacyId.set(row.pharmacyId, pharmacyRows);
    } else {
      skippedRows.push({ lineNumber: row.lineNumber, reason: describeMismatch(row) });
    }
  }
  if (rowsByPharmacyId.size === 0) {
    const detail = `${describeMismatch(firstNamedRow)}. Проверьте столбец с кодом аптеки`;
    throw createFileError('pharmacy-not-found', detail, 404);
  }
  return { rowsByPharmacyId, skippedRows };
}
