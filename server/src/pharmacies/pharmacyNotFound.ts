import { ProblemError } from '@medunitsa/domain/contract/problem';
import { quoteCell } from '../files/tableFile';

export function createPharmacyNotFoundError(externalId: string): ProblemError {
  return new ProblemError({
    status: 404,
    code: 'pharmacy-not-found',
    detail: `Аптека с кодом ${quoteCell(externalId)} не найдена`,
  });
}
