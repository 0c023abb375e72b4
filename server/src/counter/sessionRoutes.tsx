import type { MiddlewareHandler } from 'hono';
import { z } from 'zod';
import type { Database } from '../db/database';
import type { Router, RouterEnv } from '../http/router';
import { findKeyPharmacies } from '../pharmacies/pharmacyKeys';
import { parseInput, readForm } from './formInput';
import {
  deleteCounterSessionCookie,
  getCounterSessionKey,
  setCounterSessionCookie,
} from './sessionCookie';
import { SignInPage } from './views/SignInPage';

const signInFormSchema = z.object({ key: z.string('Введите ключ аптеки').trim().toLowerCase() });

/** Sets `c.var.pharmacies`, or replies with the sign-in page. The key is checked on every request. */
export function requireCounterSession(db: Database): MiddlewareHandler<RouterEnv> {
  return async (c, next) => {
    const key = getCounterSessionKey(c);
    if (!key && c.req.path === '/counter') return c.html(<SignInPage />);
    if (!key) return c.html(<SignInPage error="Войдите, чтобы продолжить" />, 401);

    const pharmacies = await findKeyPharmacies(db, key);
    if (pharmacies.length === 0) {
      return c.html(<SignInPage error="Прежний ключ отозван. Введите новый" />, 401);
    }
    // Each action renews the cookie, so that a counter in daily use is never signed out.
    if (c.req.method === 'POST') setCounterSessionCookie(c, key);
    c.set('pharmacies', pharmacies);
    await next();
  };
}

export function registerSessionRoutes(router: Router, db: Database): void {
  // A failed sign-in leaves the form's address in the address bar.
  router.on('GET', ['/counter/', '/counter/session'], (c) => c.redirect('/counter'));

  router.post('/counter/session', async (c) => {
    const { key } = parseInput(signInFormSchema, Object.fromEntries(await readForm(c)));
    if ((await findKeyPharmacies(db, key)).length === 0) {
      const error = 'Ключ не подошёл. Проверьте, что он скопирован целиком и не отозван';
      return c.html(<SignInPage error={error} />, 401);
    }
    setCounterSessionCookie(c, key);
    return c.redirect('/counter', 303);
  });

  router.post('/counter/sign-out', (c) => {
    deleteCounterSessionCookie(c);
    return c.redirect('/counter', 303);
  });
}
