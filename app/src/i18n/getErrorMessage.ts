import { ProblemError } from '@medunitsa/domain/contract/problem';
import { ConnectionError } from '../services/backend';
import { i18n } from './i18n';

/** The text that the shopper sees for a failed request. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ProblemError) return error.problem.detail;
  if (error instanceof ConnectionError) return i18n.t(`errors.${error.failure}`);
  return i18n.t('errors.unexpected');
}
