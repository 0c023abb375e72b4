import { create } from 'zustand';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  message: SnackbarMessage | null;
  /** In mounting order. */
  hostIds: string[];
}

export const useSnackbarStore = create<SnackbarState>(() => ({ message: null, hostIds: [] }));

export function showSnackbar(text: string, action?: SnackbarMessage['action']): void {
  useSnackbarStore.setState({ message: { text, action } });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}

/** Returns a function that unregisters the host. */
export function registerSnackbarHost(hostId: string): () => void {
  useSnackbarStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useSnackbarStore.setState(({ hostIds }) => ({
      hostIds: hostIds.filter((id) => id !== hostId),
    }));
}
