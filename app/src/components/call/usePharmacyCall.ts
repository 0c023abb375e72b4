import { getDirectDialPhone } from '@medunitsa/domain/calls/callTargets';
import type { Pharmacy, PharmacyPhone } from '@medunitsa/domain/contract/pharmacies';
import { buildTelUrl, formatPhone } from '@medunitsa/domain/phones/phoneFormats';
import { setStringAsync } from 'expo-clipboard';
import { Keyboard } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { useServices } from '../../services/servicesContext';
import { recordCall } from '../../store/callHistoryStore';
import {
  openCallSheet,
  setCallStatus,
  useCallSheetStore,
  type ActiveCall,
} from '../../store/callSheetStore';
import { showSnackbar } from '../../store/snackbarStore';
import type { CallSubject } from './callSubject';

interface PharmacyCall {
  /** Opens the call sheet, and dials at once unless there is something to choose or know first. */
  startCall: () => void;
  dialPhone: (phone: PharmacyPhone) => Promise<void>;
}

async function copyNumberAndNotify(phone: PharmacyPhone): Promise<void> {
  // The extension is omitted: a keypad would append its digits to a pasted number.
  const isCopied = await setStringAsync(formatPhone({ number: phone.number })).catch(() => false);
  const messageKey = isCopied ? 'call:failure.copied' : 'call:failure.notCopied';
  showSnackbar(i18n.t(messageKey, { number: formatPhone(phone) }));
}

export function usePharmacyCall(pharmacy: Pharmacy, subject?: CallSubject): PharmacyCall {
  const { dialer } = useServices();

  async function dialPhone(phone: PharmacyPhone): Promise<void> {
    if (useCallSheetStore.getState().call?.status === 'dialling') return;
    const call: ActiveCall = { pharmacy, subject, status: 'dialling' };
    openCallSheet(call);
    try {
      await dialer.openDialer(buildTelUrl(phone));
    } catch {
      setCallStatus(call, 'failed');
      await copyNumberAndNotify(phone);
      return;
    }
    recordCall(pharmacy, phone);
    setCallStatus(call, 'dialled');
  }

  function startCall(): void {
    Keyboard.dismiss();
    const phone = getDirectDialPhone(pharmacy, new Date());
    if (phone) void dialPhone(phone);
    else openCallSheet({ pharmacy, subject, status: 'not-dialled' });
  }

  return { startCall, dialPhone };
}
