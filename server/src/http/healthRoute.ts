import { ProblemError } from '@medunitsa/domain/contract/problem';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Router } from './router';

export function registerHealthRoute(router: Router, db: Database): void {
  router.get('/health', async (c) => {
    try {
      await db.execute(sql`select 1`);
    } catch {
      throw new ProblemError({
        status: 503,
        code: 'database-unavailable',
        detail: 'База данных не отвечает',
      });
    }
    return c.json({ status: 'ok' });
  });
}
