import { MIMEType } from 'node:util';
import { createRoute } from '@hono/zod-openapi';
import { pharmacyIdSchema } from '@medunitsa/domain/contract/primitives';
import {
  stockReportSchema,
  stockRequestSchema,
  type StockReport,
} from '@medunitsa/domain/contract/stock';
import type { Context } from 'hono';
import { z } from 'zod';
import { createFileError } from '../files/tableFile';
import { describeJsonResponses, PHARMACY_SECURITY } from '../http/openApi';
import { respondWithJsonText } from '../http/respondWithJsonText';
import type { RouteDependencies } from '../http/routeDependencies';
import { createValidationError, type Router, type RouterEnv } from '../http/router';
import { requirePharmacyKey } from '../pharmacies/requirePharmacyKey';
import { getTargetPharmacyId } from './groupRowsByPharmacy';
import { readStockJson } from './readStockJson';
import type { StockUploadMode } from './stockRow';
import { uploadStock } from './uploadStock';
import { uploadStockFile } from './uploadStockFile';

const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const FILE_CONTENT = { schema: { type: 'string', format: 'binary' } } as const;

const OPERATIONS = [
  { method: 'put', mode: 'snapshot', summary: 'Replace the stock with a full snapshot' },
  {
    method: 'patch',
    mode: 'changes',
    summary: 'Update the given barcodes, with every batch of each',
  },
] as const;

const stockQuerySchema = z.object({
  pharmacy: pharmacyIdSchema.optional(),
  confirm: z.enum(['true', 'false']).optional(),
});

function parseContentType(header = 'text/csv'): MIMEType {
  try {
    const contentType = new MIMEType(header);
    if (contentType.type !== 'multipart') return contentType;
  } catch {
    // A malformed header gets the same refusal as a form.
  }
  throw createFileError(
    'unsupported-media-type',
    'Передайте JSON, CSV или XLSX телом запроса, без формы, и укажите его Content-Type',
    415,
  );
}

async function uploadRequestBody(
  c: Context<RouterEnv>,
  dependencies: RouteDependencies,
  mode: StockUploadMode,
): Promise<StockReport> {
  const { data: query, error } = stockQuerySchema.safeParse(c.req.query());
  if (error) throw createValidationError(error);
  const options = { mode, isConfirmed: query.confirm === 'true' };
  const allowedPharmacyIds = c.var.pharmacies.map(({ externalId }) => externalId);
  const contentType = parseContentType(c.req.header('Content-Type'));
  if (contentType.essence === 'application/json') {
    const pharmacyId = getTargetPharmacyId(allowedPharmacyIds, query.pharmacy);
    const rows = readStockJson(await c.req.text());
    return uploadStock(dependencies, { ...options, pharmacyId, rows });
  }
  const file = {
    bytes: new Uint8Array(await c.req.arrayBuffer()),
    encoding: contentType.params.get('charset') ?? 'utf-8',
  };
  return uploadStockFile(dependencies, {
    ...options,
    file,
    allowedPharmacyIds,
    pharmacyId: query.pharmacy,
  });
}

export function registerStockRoutes(router: Router, dependencies: RouteDependencies): void {
  for (const { method, mode, summary } of OPERATIONS) {
    const route = createRoute({
      method,
      path: '/v1/counter/stock',
      summary,
      security: PHARMACY_SECURITY,
      request: {
        query: stockQuerySchema,
        body: {
          required: true,
          content: {
            'application/json': { schema: stockRequestSchema },
            'text/csv': FILE_CONTENT,
            [XLSX_MEDIA_TYPE]: FILE_CONTENT,
          },
        },
      },
      responses: describeJsonResponses(stockReportSchema, 'Totals, and each unpublished row'),
    });
    // `router.openapi` would validate every body as JSON, so the route is only documented there.
    router.openAPIRegistry.registerPath(route);
    router.on(method, route.path, requirePharmacyKey(dependencies), async (c) =>
      respondWithJsonText(c, JSON.stringify(await uploadRequestBody(c, dependencies, mode))),
    );
  }
}
