export function CartCapsule(): null {
  return null;
}
