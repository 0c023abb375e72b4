/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.04)',
  raised: '0 2px 6px rgba(15, 23, 42, 0.06)',
  floating: '0 6px 16px rgba(15, 23, 42, 0.12)',
} as const;
