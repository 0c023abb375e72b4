import { openURL } from 'expo-linking';
import type { Dialer } from './dialer';

export const systemDialer: Dialer = {
  // `canOpenURL` is not consulted: it returns false for `tel:` on Android 11+, where dialling works.
  async openDialer(telUrl) {
    await openURL(telUrl);
  },
};
