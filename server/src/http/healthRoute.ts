import { createRoute } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../db/database';
import { describeJsonResponses } from './openApi';
import type { Router } from './router';

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Check that the database answers',
  responses: describeJsonResponses(z.object({ status: z.literal('ok') }), 'The server is ready'),
});

export function registerHealthRoute(router: Router, db: Database): void {
  router.openapi(healthRoute, async (c) => {
    await db.execute(sql`select 1`);
    return c.json({ status: 'ok' } as const, 200);
  });
}
