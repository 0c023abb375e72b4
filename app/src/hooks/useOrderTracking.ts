export function useOrderTracking(): void {}
