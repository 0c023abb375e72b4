import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import { create } from 'zustand';
import type { CallSubject } from '../components/call/callSubject';

export interface ActiveCall {
  pharmacy: Pharmacy;
  subject: CallSubject | undefined;
  status: 'not-dialled' | 'dialling' | 'dialled' | 'failed';
}

/** One sheet serves the whole app, so a call outlives the recycled row that started it. */
export const useCallSheetStore = create<{ call: ActiveCall | null }>(() => ({ call: null }));

export function openCallSheet(call: ActiveCall): void {
  useCallSheetStore.setState({ call });
}

export function closeCallSheet(): void {
  useCallSheetStore.setState({ call: null });
}

/** Has no effect once the sheet no longer shows `call`. */
export function setCallStatus(call: ActiveCall, status: ActiveCall['status']): void {
  if (useCallSheetStore.getState().call === call) openCallSheet({ ...call, status });
}
