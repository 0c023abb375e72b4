import { eq, inArray } from 'drizzle-orm';
import type { Database, QueryRunner } from '../db/database';
import { pharmacies, pharmacyKeys } from '../db/schema/pharmacies';
import type { PharmacyReference } from '../http/router';
import { generateSecretToken, hashSecretToken } from '../secretTokens';
import { incrementDirectoryVersions } from './incrementDirectoryVersions';
import { lockPharmacies } from './lockPharmacy';
import { createPharmacyNotFoundError } from './pharmacyNotFound';

function selectKeyPharmacies(
  queryRunner: QueryRunner,
  keyHashes: string[],
): Promise<PharmacyReference[]> {
  return queryRunner
    .selectDistinct({ id: pharmacies.id, externalId: pharmacies.externalId })
    .from(pharmacyKeys)
    .innerJoin(pharmacies, eq(pharmacies.id, pharmacyKeys.pharmacyId))
    .where(inArray(pharmacyKeys.keyHash, keyHashes))
    .orderBy(pharmacies.id);
}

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

/** A shared key stays valid for its other pharmacies, whose external ids are returned. */
export function revokePharmacyKeys(
  db: Database,
  externalId: string,
): Promise<{ revokedCount: number; otherPharmacyIds: string[] }> {
  return db.transaction(async (tx) => {
    const [pharmacy] = await lockPharmacies(tx, eq(pharmacies.externalId, externalId));
    if (!pharmacy) throw createPharmacyNotFoundError(externalId);
    const revokedRows = await tx
      .delete(pharmacyKeys)
      .where(eq(pharmacyKeys.pharmacyId, pharmacy.id))
      .returning();
    const keyHashes = revokedRows.map(({ keyHash }) => keyHash);
    const otherPharmacies = await selectKeyPharmacies(tx, keyHashes);
    await incrementDirectoryVersions(tx, [pharmacy]);
    return {
      revokedCount: keyHashes.length,
      otherPharmacyIds: otherPharmacies.map((other) => other.externalId),
    };
  });
}

/** Empty for an unknown key. Includes closed pharmacies, which may have orders left to finish. */
export function findKeyPharmacies(db: Database, key: string): Promise<PharmacyReference[]> {
  return selectKeyPharmacies(db, [hashSecretToken(key)]);
}
