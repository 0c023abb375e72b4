/** Spreadsheets drop leading zeros and GTIN-14 adds one, so barcodes are compared without them. */
export function normaliseBarcode(barcode: string): string {
  return barcode.trim().replace(/^0+/, '');
}
