export function useAutoSync(): void {}
