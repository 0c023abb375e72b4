export function ListDetailScreen(): null {
  return null;
}
