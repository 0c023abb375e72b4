import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { importCatalogue } from '../catalogue/importCatalogue';
import { readCatalogueFile } from '../catalogue/readCatalogueFile';
import { pharmacies } from '../db/schema/pharmacies';
import type { SkippedRow, TableFile } from '../files/readTable';
import { formatSkippedRow, sortByLineNumber } from '../files/skippedRows';
import { createFileError } from '../files/tableFile';
import { importPharmacies } from '../pharmacies/importPharmacies';
import { readPharmacyFile } from '../pharmacies/readPharmacyFile';
import { uploadStockFile } from '../stock/uploadStockFile';
import type { AdminCommand, AdminContext } from './adminCommand';

async function loadFile(
  context: AdminContext,
  path: string,
  encoding = 'utf-8',
): Promise<TableFile> {
  const absolutePath = resolve(context.workingDirectory, path);
  try {
    return { bytes: await readFile(absolutePath), encoding };
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const cause = code === 'ENOENT' ? 'не найден' : `не удалось открыть (${code})`;
    throw createFileError('file-unreadable', `Файл ${absolutePath} ${cause}`);
  }
}

function printRows(context: AdminContext, title: string, rows: SkippedRow[]): void {
  if (rows.length === 0) return;
  context.printLine(`${title}: ${rows.length}`);
  for (const row of sortByLineNumber(rows)) context.printLine(formatSkippedRow(row));
}

function assertHasUsableRows(
  context: AdminContext,
  usableRowCount: number,
  skippedRows: SkippedRow[],
): void {
  if (usableRowCount > 0) return;
  printRows(context, 'Пропущено строк', skippedRows);
  throw createFileError('no-usable-rows', 'В файле нет ни одной строки, которую можно загрузить');
}

export const importCatalogueCommand: AdminCommand = {
  name: 'import-catalogue',
  operand: 'FILE',
  optionNames: ['encoding'],
  description: 'Добавить и обновить лекарства',
  async runCommand(context, [path], { encoding }) {
    const { rows, skippedRows } = await readCatalogueFile(await loadFile(context, path, encoding));
    assertHasUsableRows(context, rows.length, skippedRows);
    const { addedCount, updatedCount, ambiguousBarcodes } = await importCatalogue(context.db, rows);
    context.printLine(
      `Загружено строк: ${rows.length} (новых лекарств: ${addedCount}, изменённых: ${updatedCount})`,
    );
    printRows(context, 'Пропущено строк', skippedRows);
    if (ambiguousBarcodes.length > 0) {
      context.printLine(
        `Штрихкодов, которые относятся к разным лекарствам и не сопоставляются с остатками: ${ambiguousBarcodes.length}`,
      );
      context.printLine(ambiguousBarcodes.join(', '));
    }
  },
};

export const importPharmaciesCommand: AdminCommand = {
  name: 'import-pharmacies',
  operand: 'FILE',
  optionNames: ['encoding'],
  description: 'Добавить и обновить аптеки',
  async runCommand(context, [path], { encoding }) {
    const table = await readPharmacyFile(await loadFile(context, path, encoding));
    const report = await importPharmacies(context.db, table.rows);
    const skippedRows = [...table.skippedRows, ...report.skippedRows];
    assertHasUsableRows(context, report.importedCount, skippedRows);
    context.printLine(
      `Загружено аптек: ${report.importedCount} (новых: ${report.addedCount}, изменённых: ${report.updatedCount})`,
    );
    printRows(context, 'Пропущено строк', skippedRows);
    printRows(context, 'Замечаний', report.warnings);
  },
};

export const importStockCommand: AdminCommand = {
  name: 'import-stock',
  operand: 'FILE',
  optionNames: ['encoding', 'pharmacy', 'confirm'],
  description: 'Заменить остатки каждой аптеки, названной в файле',
  async runCommand(context, [path], { encoding, pharmacy, confirm = false }) {
    const allPharmacies = await context.db.select({ id: pharmacies.externalId }).from(pharmacies);
    const report = await uploadStockFile(context, {
      file: await loadFile(context, path, encoding),
      allowedPharmacyIds: allPharmacies.map(({ id }) => id),
      pharmacyId: pharmacy,
      mode: 'snapshot',
      isConfirmed: confirm,
    });
    context.printLine(`Прочитано строк: ${report.rowCount}, аптек: ${report.pharmacyCount}`);
    context.printLine(
      `Опубликовано предложений: ${report.offerCount} (новых: ${report.addedOfferCount}, изменённых: ${report.changedOfferCount})`,
    );
    context.printLine(`Снято с продажи: ${report.removedOfferCount}`);
    printRows(context, 'Пропущено строк', report.skippedRows);
  },
};
