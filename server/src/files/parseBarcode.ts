import { normaliseBarcode } from '@medunitsa/domain/catalogue/barcode';
import { isScientificNotation } from './parseNumber';
import { quoteCell } from './tableFile';

// GTIN-14 at most; at least an EAN-8 that lost two leading zeros in a spreadsheet.
const CANONICAL_BARCODE_PATTERN = /^[1-9]\d{5,13}$/;

/**
 * Returns the digits without leading zeros, or null. The check digit is not verified, because
 * registered barcodes with a wrong one exist.
 */
export function parseBarcode(text: string): string | null {
  if (CANONICAL_BARCODE_PATTERN.test(text)) return text;
  const digits = text
    // Spreadsheets mark text as '460… or ="460…", and format numbers as 4 601 669 000 606,00.
    .replace(/^'|^="|"$|\s/g, '')
    .replace(/^\d{1,3}(,\d{3}){2,}/, (groupedDigits) => groupedDigits.replaceAll(',', ''))
    .replace(/[.,]0+$/, '');
  const barcode = normaliseBarcode(digits);
  return CANONICAL_BARCODE_PATTERN.test(barcode) ? barcode : null;
}

/** Explains, for a report, why `parseBarcode` returned null. */
export function describeInvalidBarcode(text: string): string {
  if (text === '') return 'Не указан штрихкод';
  if (isScientificNotation(text)) {
    return `Excel округлил штрихкод до ${quoteCell(text)}. Задайте столбцу текстовый формат и выгрузите файл заново`;
  }
  return `Не удалось прочитать штрихкод ${quoteCell(text)}: нужен один код из 8–14 цифр`;
}
