export function ListsScreen(): null {
  return null;
}
