import { endSession } from '../store/sessionStore';
import type { Services } from './servicesContext';

const REVOCATION_TIMEOUT_MS = 2000;

/** Signs out even when the token cannot be revoked; the server then drops it as idle. */
export async function signOut({
  backend,
  tokenStore,
}: Pick<Services, 'backend' | 'tokenStore'>): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, REVOCATION_TIMEOUT_MS);
  });
  await Promise.race([backend.deleteSession().catch(() => undefined), timeout]);
  clearTimeout(timer);
  await endSession(tokenStore);
}
