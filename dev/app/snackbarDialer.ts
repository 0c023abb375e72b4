import type { Dialer } from '@medunitsa/app/services/dialer';
import { showSnackbar } from '@medunitsa/app/store/snackbarStore';

/** Shows the URL instead of dialling: a seeded number may belong to a real person. */
export const snackbarDialer: Dialer = {
  async openDialer(telUrl) {
    showSnackbar(`Здесь откроется звонок: ${telUrl}`);
  },
};
