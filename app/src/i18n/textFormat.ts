/** The first space does not break, so a line never starts with the dot. */
export const DOT_SEPARATOR = '\u00A0· ';

export function joinWithDots(...parts: string[]): string {
  return parts.filter(Boolean).join(DOT_SEPARATOR);
}

export function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
