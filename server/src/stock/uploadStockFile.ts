import type { StockReport } from '@medunitsa/domain/contract/stock';
import type { TableFile } from '../files/readTable';
import { groupRowsByPharmacy } from './groupRowsByPharmacy';
import { readStockFile } from './readStockFile';
import { uploadGroupedStock, type StockDependencies, type StockUploadOptions } from './uploadStock';

interface StockFileUpload extends StockUploadOptions {
  file: TableFile;
  /** The external ids of the pharmacies that the caller may change. */
  allowedPharmacyIds: string[];
  /** Needed when several pharmacies are allowed and the file has no pharmacy column. */
  pharmacyId?: string;
}

export async function uploadStockFile(
  dependencies: StockDependencies,
  { file, allowedPharmacyIds, pharmacyId, ...options }: StockFileUpload,
): Promise<StockReport> {
  const rows = await readStockFile(file);
  return uploadGroupedStock(
    dependencies,
    groupRowsByPharmacy(rows, allowedPharmacyIds, pharmacyId),
    options,
  );
}
