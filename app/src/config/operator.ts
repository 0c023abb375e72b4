/** The personal-data operator's name and contact, or null when the build does not set them. */
export function readOperator(): string | null {
  return process.env.EXPO_PUBLIC_OPERATOR?.trim() || null;
}
