/** Keeps the selected pharmacy in the address, so that a pharmacy's page can be bookmarked. */
export function buildPagePath(
  path: string,
  pharmacyId?: string,
  parameters: Record<string, string> = {},
): string {
  const query = new URLSearchParams(parameters);
  if (pharmacyId !== undefined) query.set('pharmacy', pharmacyId);
  return query.size === 0 ? path : `${path}?${query}`;
}
