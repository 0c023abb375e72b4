/** Keeps the selected pharmacy in the address, so that a pharmacy's page can be bookmarked. */
export function buildPagePath(path: string, pharmacyId?: string): string {
  return pharmacyId === undefined
    ? path
    : `${path}?${new URLSearchParams({ pharmacy: pharmacyId })}`;
}
