import { problemSchema } from '@medunitsa/domain/contract/problem';
import type { z } from 'zod';
import type { Router } from './router';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export const ACCOUNT_SECURITY = [{ sessionToken: [] }];
export const PHARMACY_SECURITY = [{ pharmacyKey: [] }];

export const PROBLEM_RESPONSE = {
  description: 'An RFC 9457 problem',
  content: { 'application/problem+json': { schema: problemSchema } },
};

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  // Without `required`, a request with another Content-Type skips validation.
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponses<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): { 200: JsonContent<Schema> & { description: string }; default: typeof PROBLEM_RESPONSE } {
  return {
    200: { description, content: { 'application/json': { schema } } },
    default: PROBLEM_RESPONSE,
  };
}

export function registerOpenApiRoute(router: Router): void {
  for (const schemeName of ['sessionToken', 'pharmacyKey']) {
    router.openAPIRegistry.registerComponent('securitySchemes', schemeName, {
      type: 'http',
      scheme: 'bearer',
    });
  }
  router.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Medunitsa API', version: '1' },
  });
}
