import type { PharmacyDirectory } from '@medunitsa/domain/contract/pharmacies';
import { eq, sql } from 'drizzle-orm';
import type { Database, QueryRunner } from '../db/database';
import { pharmacies } from '../db/schema/pharmacies';
import { cities } from '../db/schema/regions';
import { selectPharmacies } from './selectPharmacies';

interface DirectoryCache {
  /** Returns the serialised `PharmacyDirectory`. The version is checked on every call. */
  getDirectoryJson(cityId: number): Promise<string>;
}

async function selectVersion(queryRunner: QueryRunner, cityId: number): Promise<number> {
  const [{ version }] = await queryRunner
    .select({ version: cities.directoryVersion })
    .from(cities)
    .where(eq(cities.id, cityId));
  return version;
}

/** Both queries share a snapshot, so a version always stands for the same rows. */
function loadDirectory(db: Database, cityId: number): Promise<PharmacyDirectory> {
  return db.transaction(
    async (tx) => ({
      version: await selectVersion(tx, cityId),
      pharmacies: await selectPharmacies(
        tx,
        sql`${pharmacies.cityId} = ${cityId} and not ${pharmacies.isClosed}`,
      ),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

export function createDirectoryCache(db: Database): DirectoryCache {
  const entriesByCityId = new Map<number, { version: number; json: string }>();
  return {
    async getDirectoryJson(cityId) {
      const cached = entriesByCityId.get(cityId);
      if (cached && cached.version === (await selectVersion(db, cityId))) return cached.json;
      const directory = await loadDirectory(db, cityId);
      const json = JSON.stringify(directory);
      entriesByCityId.set(cityId, { version: directory.version, json });
      return json;
    },
  };
}
