import { pharmacyIdSchema } from '@medunitsa/domain/contract/primitives';
import { z } from 'zod';
import type { RouteDependencies } from '../http/routeDependencies';
import type { Router } from '../http/router';
import { setOrdersPaused } from '../pharmacies/setOrdersPaused';
import { filterPharmacies, getKeyPharmacy, listCounterPharmacies } from './counterPharmacies';
import { parseInput, readForm } from './formInput';
import { buildPagePath } from './pagePaths';
import { loadPageScope } from './pageScope';
import { requireCounterSession } from './sessionRoutes';
import { PharmaciesPage } from './views/PharmaciesPage';
import { ScopeBar } from './views/ScopeBar';

const pauseFormSchema = z.object({ pharmacyId: pharmacyIdSchema, isPaused: z.stringbool() });

export function registerPharmacyPageRoutes(router: Router, dependencies: RouteDependencies): void {
  const { db } = dependencies;
  const middleware = requireCounterSession(db);

  router.get('/counter/pharmacies', middleware, async (c) => {
    const searchText = c.req.query('q') ?? '';
    const pharmacies = await listCounterPharmacies(db, c.var.pharmacies);
    return c.html(
      <PharmaciesPage
        scope={await loadPageScope(c, dependencies)}
        pharmacies={filterPharmacies(pharmacies, searchText)}
        searchText={searchText}
      />,
    );
  });

  router.get('/counter/scope-bar', middleware, async (c) =>
    c.html(<ScopeBar scope={await loadPageScope(c, dependencies)} />),
  );

  router.post('/counter/pause', middleware, async (c) => {
    const form = parseInput(pauseFormSchema, Object.fromEntries(await readForm(c)));
    await setOrdersPaused(db, getKeyPharmacy(c.var.pharmacies, form.pharmacyId).id, form.isPaused);
    return c.redirect(buildPagePath('/counter', form.pharmacyId), 303);
  });
}
