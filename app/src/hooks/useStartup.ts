import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { Services } from '../services/servicesContext';
import { loadPersistedStores } from '../store/persistedStore';
import { restoreSession } from '../store/sessionStore';
import { fontAssets } from '../theme/fontAssets';

void SplashScreen.preventAutoHideAsync();

async function prepareApp({ tokenStore, crashReporter }: Services): Promise<void> {
  // The app is usable without its fonts or the keychain, so those failures are only reported.
  await Promise.all([
    loadPersistedStores(),
    loadAsync(fontAssets).catch(crashReporter.reportError),
  ]);
  await restoreSession(tokenStore).catch(crashReporter.reportError);
}

/** Returns true once the fonts and the saved data have loaded. */
export function useStartup(services: Services): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void prepareApp(services).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [services]);
  return isReady;
}
