export function MyOrdersScreen(): null {
  return null;
}
