export const medicine = {} as const;
