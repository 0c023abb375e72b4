import { STATUS_CODES } from 'node:http';
import { ProblemError, problemSchema, type Problem } from '@medunitsa/domain/contract/problem';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../db/isDatabaseUnavailable';
import { describeError } from '../logging';
import type { Router } from './router';

/** Replaces the English messages of Hono's own middleware, by status. */
const MIDDLEWARE_PROBLEMS: Problem[] = [
  { status: 400, code: 'invalid-request', detail: 'Не удалось прочитать тело запроса' },
  { status: 403, code: 'forbidden', detail: 'Запрос пришёл с чужой страницы' },
  {
    status: 415,
    code: 'unsupported-media-type',
    detail: 'Тело запроса должно быть в формате JSON',
  },
];

const DATABASE_UNAVAILABLE_PROBLEM: Problem = {
  status: 503,
  code: 'database-unavailable',
  detail: 'Сервис временно недоступен. Попробуйте ещё раз через минуту',
};

const INTERNAL_ERROR_PROBLEM: Problem = {
  status: 500,
  code: 'internal-error',
  detail: 'На сервере произошёл сбой. Попробуйте ещё раз',
};

function respondWithProblem(c: Context, problem: Problem): Response {
  if (problem.retryAfterSeconds !== undefined) {
    c.header('Retry-After', String(problem.retryAfterSeconds));
  }
  const body = {
    type: 'about:blank',
    title: STATUS_CODES[problem.status],
    ...problemSchema.encode(problem),
  };
  return c.json(body, problem.status as ContentfulStatusCode, {
    'Content-Type': 'application/problem+json',
  });
}

function findProblem(error: Error): Problem | undefined {
  if (error instanceof ProblemError) return error.problem;
  if (!(error instanceof HTTPException)) return undefined;
  return MIDDLEWARE_PROBLEMS.find((problem) => problem.status === error.status);
}

export function registerErrorHandlers(router: Router, logger: Logger): void {
  router.notFound((c) =>
    respondWithProblem(c, { status: 404, code: 'not-found', detail: 'Такого адреса нет' }),
  );
  router.onError((error, c) => {
    const problem = findProblem(error);
    if (problem) return respondWithProblem(c, problem);
    // The route pattern is logged instead of the URL, which names a medicine or a query.
    logger.error(
      { method: c.req.method, route: routePath(c, -1), error: describeError(error) },
      'Request failed',
    );
    return respondWithProblem(
      c,
      isDatabaseUnavailable(error) ? DATABASE_UNAVAILABLE_PROBLEM : INTERNAL_ERROR_PROBLEM,
    );
  });
}
