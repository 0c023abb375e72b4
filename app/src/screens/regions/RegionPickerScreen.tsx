import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/common/Text';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import type { StackScreenProps } from '../../navigation/routes';
import { usePreferencesStore } from '../../store/preferencesStore';
import { OptionCard } from './OptionCard';
import { useRegionsQuery } from './useRegionsQuery';
import { WelcomeHeader } from './WelcomeHeader';

export function RegionPickerScreen({ navigation }: StackScreenProps<'RegionPicker'>): ReactElement {
  const { t } = useTranslation('regions');
  const currentCity = usePreferencesStore((state) => state.city);
  const regionsQuery = useRegionsQuery();
  return (
    <Screen>
      {currentCity ? <ScreenHeader title={t('chooseRegion')} /> : <WelcomeHeader />}
      <ScrollContent>
        {!currentCity && (
          <Text role="heading" variant="section">
            {t('chooseRegion')}
          </Text>
        )}
        {!regionsQuery.data && <QueryFallback query={regionsQuery} />}
        {regionsQuery.data?.map((region) => (
          <OptionCard
            key={region.id}
            title={region.name}
            caption={t('cityCount', { count: region.cities.length })}
            isSelected={region.id === currentCity?.regionId}
            onPress={() => navigation.navigate('CityPicker', { regionId: region.id })}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
