import { max } from 'drizzle-orm';
import type { Database } from '../db/database';
import { catalogueImports } from '../db/schema/catalogue';
import { loadCatalogue, type Catalogue } from './loadCatalogue';

const VERSION_CHECK_INTERVAL_MS = 250;

export interface CatalogueCache {
  /** Returns a snapshot whose version was checked within `VERSION_CHECK_INTERVAL_MS`. */
  getCatalogue(): Promise<Catalogue>;
  /** Returns a snapshot that includes every import committed before the call. */
  refreshCatalogue(): Promise<Catalogue>;
  /** Like `getCatalogue`, but refreshes once if the snapshot lacks any of `medicineIds`. */
  getCatalogueForMedicines(medicineIds: string[]): Promise<Catalogue>;
}

export function createCatalogueCache(db: Database): CatalogueCache {
  let cached: { catalogue: Catalogue; version: number | null; checkedAtMs: number } | undefined;
  let pendingRefresh: Promise<Catalogue> | undefined;

  async function reloadIfChanged(): Promise<Catalogue> {
    const [{ version }] = await db
      .select({ version: max(catalogueImports.id) })
      .from(catalogueImports);
    const catalogue = cached?.version === version ? cached.catalogue : await loadCatalogue(db);
    cached = { catalogue, version, checkedAtMs: performance.now() };
    return catalogue;
  }

  function joinOrStartRefresh(): Promise<Catalogue> {
    pendingRefresh ??= reloadIfChanged().finally(() => {
      pendingRefresh = undefined;
    });
    return pendingRefresh;
  }

  async function getCatalogue(): Promise<Catalogue> {
    if (cached && performance.now() - cached.checkedAtMs < VERSION_CHECK_INTERVAL_MS) {
      return cached.catalogue;
    }
    return joinOrStartRefresh();
  }

  async function refreshCatalogue(): Promise<Catalogue> {
    // A refresh in progress may have read the version before the latest import committed.
    await pendingRefresh;
    return joinOrStartRefresh();
  }

  async function getCatalogueForMedicines(medicineIds: string[]): Promise<Catalogue> {
    const catalogue = await getCatalogue();
    const hasEveryId = medicineIds.every((id) => catalogue.entriesByMedicineId.has(id));
    return hasEveryId ? catalogue : refreshCatalogue();
  }

  return { getCatalogue, refreshCatalogue, getCatalogueForMedicines };
}
