import { MAX_UPLOAD_BYTES } from '@medunitsa/domain/contract/limits';
import { ProblemError } from '@medunitsa/domain/contract/problem';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function createBodyLimit(maxSize: number, detail: string): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError: () => {
      throw new ProblemError({ status: 413, code: 'body-too-large', detail });
    },
  });
}

const defaultLimit = createBodyLimit(128 * KILOBYTE, 'Запрос больше 128 КБ');
const uploadLimit = createBodyLimit(
  MAX_UPLOAD_BYTES,
  `Файл больше ${MAX_UPLOAD_BYTES / MEGABYTE} МБ`,
);

const LIMITS_BY_PATH = new Map([
  ['/v1/counter/stock', uploadLimit],
  ['/counter/stock', uploadLimit],
  ['/v1/sync', createBodyLimit(4 * MEGABYTE, 'Запрос больше 4 МБ')],
]);

export const limitBodySize: MiddlewareHandler = (c, next) =>
  (LIMITS_BY_PATH.get(c.req.path) ?? defaultLimit)(c, next);
