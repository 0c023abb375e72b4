import type { Kopecks } from './kopecks';

// Intl groups digits with U+202F on some engines, which the app's typeface lacks.
const NO_BREAK_SPACE = '\u00A0';

/** Formats 123450 as «1 234,50 ₽» and 9000 as «90 ₽». A fraction of a kopeck is rounded. */
export function formatRoubles(kopecks: Kopecks): string {
  const roundedKopecks = Math.round(kopecks);
  const integerPart = String(Math.trunc(roundedKopecks / 100)).replace(
    /\B(?=(\d{3})+$)/g,
    NO_BREAK_SPACE,
  );
  const remainder = Math.abs(roundedKopecks % 100);
  const fractionPart = remainder === 0 ? '' : `,${String(remainder).padStart(2, '0')}`;
  return `${integerPart}${fractionPart}${NO_BREAK_SPACE}₽`;
}
