export function PickupScreen(): null {
  return null;
}
