import type { City } from '@medunitsa/domain/contract/regions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import type { StackScreenProps } from '../../navigation/routes';
import { updatePreferences, usePreferencesStore } from '../../store/preferencesStore';
import { OptionCard } from './OptionCard';
import { useRegionsQuery } from './useRegionsQuery';

export function CityPickerScreen({
  navigation,
  route,
}: StackScreenProps<'CityPicker'>): ReactElement {
  const { t } = useTranslation('regions');
  const currentCity = usePreferencesStore((state) => state.city);
  const regionsQuery = useRegionsQuery();
  const region = regionsQuery.data?.find(({ id }) => id === route.params.regionId);

  function selectCity(city: City): void {
    updatePreferences({ city });
    // On first launch, MainStack replaces the picker with the tabs.
    if (currentCity) navigation.popTo('Tabs', { screen: 'Search' });
  }

  return (
    <Screen>
      <ScreenHeader title={t('chooseCity')} subtitle={region?.name} />
      <ScrollContent>
        {!region && <QueryFallback query={regionsQuery} />}
        {region?.cities.map((city) => (
          <OptionCard
            key={city.id}
            title={city.name}
            isSelected={city.id === currentCity?.id}
            onPress={() => selectCity(city)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
