export function ListResultsScreen(): null {
  return null;
}
