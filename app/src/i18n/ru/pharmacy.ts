export const pharmacy = {} as const;
