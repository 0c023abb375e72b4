import { setTimeout } from 'node:timers/promises';
import type { ServerDependencies } from '../dependencies';
import { describeError } from '../logging';
import { selectStockedPackIds } from './selectStockedPackIds';

/** An older set is refreshed in the background. */
const REFRESH_AFTER_MS = 3_000;
/** With an older set, which only an idle city has, a request waits briefly for the refresh. */
const EXPIRE_AFTER_MS = 5_000;
const REFRESH_WAIT_TIMEOUT_MS = 250;

interface CityStock {
  packIds: Set<number>;
  loadedAtMs: number;
}

export interface CityStockCache {
  getStockedPackIds(cityId: number): Promise<Set<number>>;
}

export function createCityStockCache({
  db,
  clock,
  logger,
}: Pick<ServerDependencies, 'db' | 'clock' | 'logger'>): CityStockCache {
  const stockByCityId = new Map<number, CityStock>();
  const pendingRefreshes = new Map<number, Promise<Set<number>>>();

  /** Rejects only when there is no earlier set to fall back on. */
  async function loadStock(cityId: number): Promise<Set<number>> {
    const now = clock.now();
    const packIds = await selectStockedPackIds(db, cityId, now).catch((error: unknown) => {
      const previousStock = stockByCityId.get(cityId);
      if (!previousStock) throw error;
      logger.warn({ error: describeError(error) }, 'City stock refresh failed');
      return previousStock.packIds;
    });
    stockByCityId.set(cityId, { packIds, loadedAtMs: now.getTime() });
    return packIds;
  }

  function refreshStock(cityId: number): Promise<Set<number>> {
    const refresh =
      pendingRefreshes.get(cityId) ??
      loadStock(cityId).finally(() => pendingRefreshes.delete(cityId));
    pendingRefreshes.set(cityId, refresh);
    return refresh;
  }

  async function getStockedPackIds(cityId: number): Promise<Set<number>> {
    const stock = stockByCityId.get(cityId);
    if (!stock) return refreshStock(cityId);
    const ageMs = Math.abs(clock.now().getTime() - stock.loadedAtMs);
    if (ageMs < REFRESH_AFTER_MS) return stock.packIds;
    const refresh = refreshStock(cityId);
    if (ageMs < EXPIRE_AFTER_MS) return stock.packIds;
    return Promise.race([refresh, setTimeout(REFRESH_WAIT_TIMEOUT_MS, stock.packIds)]);
  }

  return { getStockedPackIds };
}
