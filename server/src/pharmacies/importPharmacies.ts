import { isDeepStrictEqual } from 'node:util';
import type { SkippedRow } from '@medunitsa/domain/contract/stock';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database';
import { offers } from '../db/schema/offers';
import { pharmacies } from '../db/schema/pharmacies';
import { cities } from '../db/schema/regions';
import { incrementDirectoryVersions } from './incrementDirectoryVersions';
import { lockPharmacies } from './lockPharmacy';
import {
  validatePharmacyRow,
  type CityRow,
  type PharmacyRow,
  type PharmacyValues,
} from './validatePharmacyRow';

export type { PharmacyRow };

type StoredPharmacy = typeof pharmacies.$inferSelect;

interface ImportPlan {
  additions: PharmacyValues[];
  updates: { stored: StoredPharmacy; values: PharmacyValues }[];
  skippedRows: SkippedRow[];
  /** Notes on imported rows, such as a dropped phone number. */
  warnings: SkippedRow[];
}

interface PharmacyImportReport extends Pick<ImportPlan, 'skippedRows' | 'warnings'> {
  importedCount: number;
  addedCount: number;
  updatedCount: number;
}

const INSERT_BATCH_SIZE = 1000;

function planImport(
  rows: PharmacyRow[],
  storedRows: StoredPharmacy[],
  cityRows: CityRow[],
): ImportPlan {
  const plan: ImportPlan = { additions: [], updates: [], skippedRows: [], warnings: [] };
  const storedById = new Map(storedRows.map((stored) => [stored.externalId, stored]));
  const lineNumbersById = new Map<string, number>();
  for (const row of rows) {
    const { id, lineNumber } = row;
    if (lineNumbersById.has(id)) {
      const reason = `Код аптеки «${id}» уже есть в строке ${lineNumbersById.get(id)}`;
      plan.skippedRows.push({ lineNumber, reason });
      continue;
    }
    const { values, errors } = validatePharmacyRow(row, cityRows);
    if (!values) {
      plan.skippedRows.push({ lineNumber, reason: errors.join('. ') });
      continue;
    }
    lineNumbersById.set(id, lineNumber);
    for (const error of errors) {
      plan.warnings.push({ lineNumber, reason: `${error}. Аптека загружена без этого номера` });
    }
    const stored = storedById.get(id);
    if (stored?.isClosed) {
      plan.warnings.push({ lineNumber, reason: `Аптека «${id}» закрыта и остаётся скрытой` });
    }
    if (!stored) {
      plan.additions.push(values);
    } else if (!isDeepStrictEqual(stored, { ...stored, ...values })) {
      plan.updates.push({ stored, values });
    }
  }
  return plan;
}

async function applyImport(tx: Transaction, { additions, updates }: ImportPlan): Promise<void> {
  const updatedIds = updates.map(({ stored }) => stored.id);
  await lockPharmacies(tx, inArray(pharmacies.id, updatedIds));
  for (const { stored, values } of updates) {
    await tx.update(pharmacies).set(values).where(eq(pharmacies.id, stored.id));
    if (values.cityId !== stored.cityId) {
      await tx
        .update(offers)
        .set({ cityId: values.cityId })
        .where(eq(offers.pharmacyId, stored.id));
    }
  }
  for (let offset = 0; offset < additions.length; offset += INSERT_BATCH_SIZE) {
    await tx.insert(pharmacies).values(additions.slice(offset, offset + INSERT_BATCH_SIZE));
  }
  await incrementDirectoryVersions(tx, [
    ...additions,
    ...updates.flatMap(({ stored, values }) => [stored, values]),
  ]);
}

/** Adds and updates pharmacies by their ids. Pharmacies that `rows` omit are left as they are. */
export function importPharmacies(db: Database, rows: PharmacyRow[]): Promise<PharmacyImportReport> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('medunitsa:pharmacy-import'))`);
    const storedRows = await tx.select().from(pharmacies);
    const plan = planImport(rows, storedRows, await tx.select().from(cities));
    await applyImport(tx, plan);
    return {
      importedCount: rows.length - plan.skippedRows.length,
      addedCount: plan.additions.length,
      updatedCount: plan.updates.length,
      skippedRows: plan.skippedRows,
      warnings: plan.warnings,
    };
  });
}
