import { ProblemError } from '@medunitsa/domain/contract/problem';
import { expireSession } from '../store/sessionStore';
import { ConnectionError, type Backend } from './backend';
import { reportRequestOutcome } from './healthProbe';
import type { TokenStore } from './tokenStore';

type BackendMethod = (...args: unknown[]) => Promise<unknown>;

function monitorMethod(method: BackendMethod, tokenStore: TokenStore): BackendMethod {
  return async (...args) => {
    const requestToken = await tokenStore.getToken();
    try {
      const result = await method(...args);
      reportRequestOutcome({ wasAnswered: true });
      return result;
    } catch (error) {
      reportRequestOutcome({ wasAnswered: !(error instanceof ConnectionError) });
      const isUnauthorized = error instanceof ProblemError && error.problem.status === 401;
      // A late 401 for an earlier token must not end the current session.
      if (isUnauthorized && requestToken === (await tokenStore.getToken()))
        await expireSession(tokenStore);
      throw error;
    }
  };
}

/** Wraps every method of `backend` so that its outcome updates the offline and session state. */
export function monitorBackend(backend: Backend, tokenStore: TokenStore): Backend {
  const methods = Object.entries(backend).map(([name, method]) => [
    name,
    monitorMethod(method, tokenStore),
  ]);
  return Object.fromEntries(methods);
}
