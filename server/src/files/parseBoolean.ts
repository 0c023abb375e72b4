const TRUE_PATTERN = /^(1|\+|true|t|yes|y|да|д|истина)$/i;
const FALSE_PATTERN = /^(0|false|f|no|n|нет|н|ложь)$/i;

/** Returns null for an empty cell and for text that is neither yes nor no. */
export function parseBoolean(text: string): boolean | null {
  if (TRUE_PATTERN.test(text)) return true;
  return FALSE_PATTERN.test(text) ? false : null;
}
