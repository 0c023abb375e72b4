import { ProblemError } from '@medunitsa/domain/contract/problem';
import type { Context } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';
import type { RouteDependencies } from '../http/routeDependencies';
import type { Router, RouterEnv } from '../http/router';
import { uploadStockFile } from '../stock/uploadStockFile';
import { parseInput, readForm } from './formInput';
import { loadPageScope } from './pageScope';
import { requireCounterSession } from './sessionRoutes';
import { StockPage } from './views/StockPage';
import type { UploadOutcome } from './views/UploadResult';

const DEFAULT_ENCODING = 'utf-8';
const ENCODING_COOKIE_NAME = 'counter_encoding';
const ENCODING_COOKIE_OPTIONS = { path: '/counter', httpOnly: true, maxAge: 365 * 24 * 60 * 60 };

const uploadFormSchema = z.object({
  file: z.file('Выберите файл').refine((file) => file.name !== '', 'Выберите файл'),
  encoding: z.string().max(32).default(DEFAULT_ENCODING),
  confirm: z.stringbool().default(false),
});

async function uploadFormFile(
  c: Context<RouterEnv>,
  dependencies: RouteDependencies,
  { file, encoding, confirm }: z.infer<typeof uploadFormSchema>,
): Promise<UploadOutcome> {
  try {
    const report = await uploadStockFile(dependencies, {
      file: { bytes: new Uint8Array(await file.arrayBuffer()), encoding },
      allowedPharmacyIds: c.var.pharmacies.map(({ externalId }) => externalId),
      pharmacyId: c.req.query('pharmacy'),
      mode: 'snapshot',
      isConfirmed: confirm,
    });
    return { report };
  } catch (error) {
    if (error instanceof ProblemError) return { problem: error.problem };
    throw error;
  }
}

export function registerStockPageRoutes(router: Router, dependencies: RouteDependencies): void {
  const middleware = requireCounterSession(dependencies.db);

  router.get('/counter/stock', middleware, async (c) => {
    const encoding = getCookie(c, ENCODING_COOKIE_NAME) ?? DEFAULT_ENCODING;
    return c.html(<StockPage scope={await loadPageScope(c, dependencies)} encoding={encoding} />);
  });

  router.post('/counter/stock', middleware, async (c) => {
    const form = parseInput(uploadFormSchema, Object.fromEntries(await readForm(c)));
    setCookie(c, ENCODING_COOKIE_NAME, form.encoding, ENCODING_COOKIE_OPTIONS);
    const outcome = await uploadFormFile(c, dependencies, form);
    const scope = await loadPageScope(c, dependencies);
    return c.html(
      <StockPage scope={scope} encoding={form.encoding} outcome={outcome} />,
      'problem' in outcome ? (outcome.problem.status as ContentfulStatusCode) : 200,
    );
  });
}
