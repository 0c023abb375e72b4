import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../db/database';
import { pharmacies, pharmacyKeys } from '../db/schema/pharmacies';
import type { PharmacyReference } from '../http/router';
import { generateSecretToken, hashSecretToken } from '../secretTokens';
import { incrementDirectoryVersions } from './incrementDirectoryVersions';
import { lockPharmacies } from './lockPharmacy';
import { createPharmacyNotFoundError } from './pharmacyNotFound';

/** Returns a new key for all of `externalIds`. Earlier keys stay valid. */
export function issuePharmacyKey(db: Database, externalIds: string[]): Promise<string> {
  return db.transaction(async (tx) => {
    const keyPharmacies = await lockPharmacies(tx, inArray(pharmacies.externalId, externalIds));
    const foundIds = new Set(keyPharmacies.map(({ externalId }) => externalId));
    const unknownId = externalIds.find((externalId) => !foundIds.has(externalId));
    if (unknownId !== undefined) throw createPharmacyNotFoundError(unknownId);

    const key = generateSecretToken();
    const keyHash = hashSecretToken(key);
    await tx
      .insert(pharmacyKeys)
      .values(keyPharmacies.map(({ id }) => ({ keyHash, pharmacyId: id })));
    await incrementDirectoryVersions(tx, keyPharmacies);
    return key;
  });
}

/** Returns the number of revoked keys. A shared key stays valid for its other pharmacies. */
export function revokePharmacyKeys(db: Database, externalId: string): Promise<number> {
  return db.transaction(async (tx) => {
    const [pharmacy] = await lockPharmacies(tx, eq(pharmacies.externalId, externalId));
    if (!pharmacy) throw createPharmacyNotFoundError(externalId);
    const { rowCount } = await tx
      .delete(pharmacyKeys)
      .where(eq(pharmacyKeys.pharmacyId, pharmacy.id));
    await incrementDirectoryVersions(tx, [pharmacy]);
    return rowCount ?? 0;
  });
}

/** Empty for an unknown key. Includes closed pharmacies, which may have orders left to finish. */
export function findKeyPharmacies(db: Database, key: string): Promise<PharmacyReference[]> {
  return db
    .select({ id: pharmacies.id, externalId: pharmacies.externalId })
    .from(pharmacyKeys)
    .innerJoin(pharmacies, eq(pharmacies.id, pharmacyKeys.pharmacyId))
    .where(eq(pharmacyKeys.keyHash, hashSecretToken(key)))
    .orderBy(pharmacies.id);
}
