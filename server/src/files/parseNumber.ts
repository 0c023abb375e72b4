export type DecimalSeparator = ',' | '.';

const SEPARATORS: DecimalSeparator[] = [',', '.'];
const MIN_PADDED_COLUMN_LENGTH = 20;
const UNGROUPED_NUMBER_PATTERN = /^\d+([.,]\d+)?$/;
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  ',': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[ '’.]\d{3})+)(?:,(\d+))?$/,
  '.': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[ '’,]\d{3})+)(?:\.(\d+))?$/,
};

function parseWithSeparator(text: string, separator: DecimalSeparator): number | null {
  const normalisedText = text.trim().replace(/\s/g, ' ').replace(/^[−–]/, '-');
  const match = NUMBER_PATTERNS[separator].exec(normalisedText);
  if (!match || !/\d/.test(text)) return null;
  const [, sign, integerPart, fractionPart = '0'] = match;
  return Number(`${sign}${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}

/** True for «1,234» and «1.234», whose separator can mark either a fraction or thousands. */
export function isAmbiguousNumber(text: string): boolean {
  return /^[+−–-]?[1-9]\d{0,2}[.,]\d{3}$/.test(text);
}

/**
 * Accepts either decimal separator and grouped thousands. Returns null for other text, and for an
 * ambiguous number unless it uses the file's known `decimalSeparator`.
 */
export function parseNumber(text: string, decimalSeparator?: DecimalSeparator): number | null {
  const hasKnownSeparator = decimalSeparator !== undefined && text.includes(decimalSeparator);
  if (!hasKnownSeparator && isAmbiguousNumber(text)) return null;
  if (UNGROUPED_NUMBER_PATTERN.test(text)) return Number(text.replace(',', '.'));
  if (hasKnownSeparator && isAmbiguousNumber(text))
    return parseWithSeparator(text, decimalSeparator);
  return parseWithSeparator(text, ',') ?? parseWithSeparator(text, '.');
}

function provesDecimalSeparator(cell: string, separator: DecimalSeparator): boolean {
  return (
    cell.includes(separator) &&
    !isAmbiguousNumber(cell) &&
    parseWithSeparator(cell, separator) !== null
  );
}

/** Returns the decimal separator of a file's numeric `columns`, if they show exactly one. */
export function findDecimalSeparator(columns: string[][]): DecimalSeparator | undefined {
  const provenSeparators = SEPARATORS.filter((separator) =>
    columns.some((column) => column.some((cell) => provesDecimalSeparator(cell, separator))),
  );
  if (provenSeparators.length > 0) {
    return provenSeparators.length === 1 ? provenSeparators[0] : undefined;
  }
  // Accounting exports pad every number, or a whole column, to three decimals.
  const longColumns = columns
    .map((column) => column.filter(Boolean))
    .filter((column) => column.length >= MIN_PADDED_COLUMN_LENGTH);
  const samples = [columns.flat().filter(Boolean), ...longColumns];
  return SEPARATORS.find((separator) =>
    samples.some((column) => column.every((cell) => cell.at(-4) === separator)),
  );
}

/** True for «4,60282E+12», the form in which Excel saves a long number without its last digits. */
export function isScientificNotation(text: string): boolean {
  return /^\d([.,]\d+)?[eе]\+\d+$/i.test(text);
}

/** Formats a typed number so that `parseNumber` needs no known separator for it. */
export function formatUnambiguousNumber(value: number): string {
  const text = String(value);
  return isAmbiguousNumber(text) ? `${text}0` : text;
}
