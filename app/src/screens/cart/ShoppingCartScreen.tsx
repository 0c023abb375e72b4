export function ShoppingCartScreen(): null {
  return null;
}
