export function PharmacyScreen(): null {
  return null;
}
