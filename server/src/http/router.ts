import { OpenAPIHono } from '@hono/zod-openapi';
import { ProblemError } from '@medunitsa/domain/contract/problem';
import { z } from 'zod';

z.config(z.locales.ru());

export interface PharmacyReference {
  id: number;
  externalId: string;
}

export interface RouterEnv {
  Variables: {
    /** Set by `requireAccount`. */
    accountId: string;
    /** Set by `requirePharmacyKey`: the pharmacies that the key gives access to. */
    pharmacies: PharmacyReference[];
  };
}

export type Router = OpenAPIHono<RouterEnv>;

export function createValidationError(error: z.ZodError): ProblemError {
  const { path, message } = error.issues[0];
  const detail = path.length === 0 ? message : `${message} (поле ${path.join('.')})`;
  return new ProblemError({ status: 400, code: 'invalid-request', detail });
}

export function createRouter(): Router {
  return new OpenAPIHono<RouterEnv>({
    defaultHook: (result) => {
      if (!result.success) throw createValidationError(result.error);
    },
  });
}
