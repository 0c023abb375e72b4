export function LegalTextScreen(): null {
  return null;
}
