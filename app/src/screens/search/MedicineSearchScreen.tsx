export function MedicineSearchScreen(): null {
  return null;
}
