import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/servicesContext';
import { requestLocation, useLocationStore } from '../../store/locationStore';
import { showSnackbar } from '../../store/snackbarStore';
import { MenuRow } from './MenuRow';

export function LocationRow(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'location' });
  const { locator } = useServices();
  const permission = useLocationStore((state) => state.permission);

  // iOS lists the permission in its settings only after the app has asked for it.
  function changePermission(): void {
    if (permission === 'undetermined') void requestLocation(locator);
    else openSettings().catch(() => showSnackbar(t('settingsUnavailable')));
  }

  return (
    <MenuRow
      icon="navigate-outline"
      title={t('title')}
      description={t(permission)}
      onPress={changePermission}
    />
  );
}
