export function ListAddMedicineScreen(): null {
  return null;
}
