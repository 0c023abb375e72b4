export function CallSheetHost(): null {
  return null;
}
