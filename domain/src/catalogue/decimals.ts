export const NUMBER_SOURCE = String.raw`\d+(?:\.\d+)?`;

/** Rewrites «0,5» as «0.5», and «500 000» or «40,000 ЕД» without the thousands separator. */
export function normaliseNumbers(text: string): string {
  return text
    .replace(/(?<=(?:^|[^\d.,])[1-9]\d{0,2}(?: \d{3})*) (?=\d{3}(?: \d{3})* ?(?:МЕ|ЕД|анти))/gi, '')
    .replace(/(?<=[1-9]\d*)[.,](?=000 ?(?:МЕ|ЕД))/gi, '')
    .replace(/(?<=\d) (?=000(?!\d))/g, '')
    .replace(/(?<=\d),(?=\d)/g, '.');
}

/** Removes the binary floating-point error that a unit conversion leaves. */
export function roundDecimal(value: number): number {
  return Number(value.toPrecision(10));
}

/** Russian notation: a decimal comma, and groups of three digits from 10 000 up. */
export function formatDecimal(value: number): string {
  const [integerPart, fraction] = String(roundDecimal(value)).split('.');
  const groupedPart =
    integerPart.length > 4 ? integerPart.replace(/\B(?=(?:\d{3})+$)/g, ' ') : integerPart;
  return fraction ? `${groupedPart},${fraction}` : groupedPart;
}

export function formatDecimalCommas(text: string): string {
  return text.replace(/(?<=\d)\.(?=\d)/g, ',');
}
