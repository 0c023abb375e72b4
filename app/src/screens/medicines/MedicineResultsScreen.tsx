export function MedicineResultsScreen(): null {
  return null;
}
