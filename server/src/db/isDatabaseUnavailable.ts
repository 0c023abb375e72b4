import pg from 'pg';

/**
 * SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, statement timeout), then the
 * lock and idle transaction timeouts.
 */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|53|57|55P03|25P03)/;
const SOCKET_ERROR_CODES = new Set<unknown>([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
]);
/** pg gives no `code` to its pool timeout and lost connection errors. */
const DRIVER_MESSAGE_PATTERN =
  /^(timeout exceeded when trying to connect|Connection terminated|Client has encountered a connection error)/;

/** True if `error` or its cause is a lost connection or a timeout, after which a retry can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  return (
    ('code' in error && SOCKET_ERROR_CODES.has(error.code)) ||
    DRIVER_MESSAGE_PATTERN.test(error.message) ||
    isDatabaseUnavailable(error.cause)
  );
}
