import { OpenAPIHono } from '@hono/zod-openapi';
import { ProblemError } from '@medunitsa/domain/contract/problem';
import { z } from 'zod';
import { describeIssue } from './validationMessages';

z.config({ customError: describeIssue });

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
  const detail = error.issues[0].message;
  return new ProblemError({ status: 400, code: 'invalid-request', detail });
}

export function createRouter(): Router {
  return new OpenAPIHono<RouterEnv>({
    defaultHook: (result) => {
      if (!result.success) throw createValidationError(result.error);
    },
  });
}
