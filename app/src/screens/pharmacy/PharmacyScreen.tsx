import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../components/call/CallButton';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { SavedDataBanner } from '../../components/feedback/SavedDataBanner';
import { BottomBar } from '../../components/layout/BottomBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/servicesContext';
import { HoursCard } from './HoursCard';
import { LocationMap } from './LocationMap';
import { OverviewCard } from './OverviewCard';
import { PhonesCard } from './PhonesCard';
import { useSavedPharmacy } from './useSavedPharmacy';

export function PharmacyScreen({ route }: StackScreenProps<'Pharmacy'>): ReactElement {
  const { t } = useTranslation('pharmacy');
  const { pharmacyId } = route.params;
  const { backend } = useServices();
  const query = useQuery({
    queryKey: ['pharmacy', pharmacyId],
    queryFn: () => backend.getPharmacy(pharmacyId),
  });
  const savedPharmacy = useSavedPharmacy(pharmacyId);
  const { pharmacy, pricesUpdatedAt, savedAt } = query.data
    ? {
        pharmacy: query.data,
        pricesUpdatedAt: query.data.pricesUpdatedAt,
        savedAt: query.dataUpdatedAt,
      }
    : savedPharmacy;

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {pharmacy ? (
        <>
          <SavedDataBanner query={query} savedAt={savedAt} />
          <ScrollContent>
            <OverviewCard pharmacy={pharmacy} pricesUpdatedAt={pricesUpdatedAt} />
            <LocationMap pharmacy={pharmacy} />
            <PhonesCard pharmacy={pharmacy} />
            <HoursCard pharmacy={pharmacy} />
          </ScrollContent>
          <BottomBar>
            <CallButton variant="primary" pharmacy={pharmacy} />
          </BottomBar>
        </>
      ) : (
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      )}
    </Screen>
  );
}
