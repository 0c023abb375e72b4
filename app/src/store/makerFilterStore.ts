import { z } from 'zod';
import { createPersistedStore } from './persistedStore';

const MAX_FILTER_COUNT = 50;
const NO_MANUFACTURERS: string[] = [];

const useMakerFilterStore = createPersistedStore({
  name: 'maker-filters',
  version: 1,
  scope: 'account',
  schema: z.object({
    filters: z.array(z.object({ medicineId: z.string(), manufacturers: z.array(z.string()) })),
  }),
  initialState: { filters: [] },
});

/** The manufacturers chosen for the pack `medicineId`. Empty means any. */
export function useMakerFilter(medicineId: string): string[] {
  return useMakerFilterStore(
    ({ filters }) =>
      filters.find((filter) => filter.medicineId === medicineId)?.manufacturers ?? NO_MANUFACTURERS,
  );
}

export function setMakerFilter(medicineId: string, manufacturers: string[]): void {
  useMakerFilterStore.setState(({ filters }) => ({
    filters: [
      { medicineId, manufacturers },
      ...filters.filter((filter) => filter.medicineId !== medicineId),
    ]
      .filter((filter) => filter.manufacturers.length > 0)
      .slice(0, MAX_FILTER_COUNT),
  }));
}

export function clearMakerFilters(): void {
  useMakerFilterStore.resetState();
}
