import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/filters/Pill';
import { PillRow } from '../../components/filters/PillRow';
import { RadioPills } from '../../components/filters/RadioPills';
import { useServices } from '../../services/servicesContext';
import { requestLocation, useLocationStore, usePosition } from '../../store/locationStore';
import { updatePreferences, usePreferencesStore } from '../../store/preferencesStore';
import { showSnackbar } from '../../store/snackbarStore';

const REACH_OPTIONS_KM = [2, 5, null];

/** A reach needs a position, so without one this offers to get it. */
export function ReachPills(): ReactElement {
  const { t } = useTranslation('plans');
  const { locator } = useServices();
  const position = usePosition();
  const selectedReachKm = usePreferencesStore((state) => state.reachKm);

  async function locateShopper(): Promise<void> {
    await requestLocation(locator);
    if (!useLocationStore.getState().position) showSnackbar(t('locationDenied'));
  }

  if (!position) {
    return (
      <PillRow>
        <Pill
          variant="action"
          icon="navigate-outline"
          label={t('reach.locate')}
          onPress={locateShopper}
        />
      </PillRow>
    );
  }
  return (
    <RadioPills
      label={t('reach.label')}
      options={REACH_OPTIONS_KM}
      selectedOption={selectedReachKm}
      getOptionLabel={(distanceKm) =>
        distanceKm === null ? t('reach.city') : t('reach.distance', { distanceKm })
      }
      onSelect={(reachKm) => updatePreferences({ reachKm })}
    />
  );
}
