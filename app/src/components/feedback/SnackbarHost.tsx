import { useEffect, useId, type ReactElement } from 'react';
import { registerSnackbarHost, useSnackbarStore } from '../../store/snackbarStore';
import { Snackbar } from './Snackbar';

/** A native modal covers the app's root, so each modal has a host too; the topmost one renders. */
export function SnackbarHost(): ReactElement | null {
  const hostId = useId();
  useEffect(() => registerSnackbarHost(hostId), [hostId]);
  const message = useSnackbarStore((state) =>
    state.hostIds.at(-1) === hostId ? state.message : null,
  );
  return message && <Snackbar message={message} />;
}
