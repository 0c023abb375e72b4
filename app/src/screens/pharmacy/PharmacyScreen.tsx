import { ProblemError } from '@medunitsa/domain/contract/problem';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../components/call/CallButton';
import { Notice } from '../../components/feedback/Notice';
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
import { useOriginCallSubject } from './useOriginCallSubject';
import { useSavedPharmacy } from './useSavedPharmacy';

export function PharmacyScreen({ route }: StackScreenProps<'Pharmacy'>): ReactElement {
  const { t } = useTranslation('pharmacy');
  const { pharmacyId } = route.params;
  const { backend } = useServices();
  const query = useQuery({
    queryKey: ['pharmacy', pharmacyId],
    queryFn: () => backend.getPharmacy(pharmacyId),
  });
  const isDelisted = query.error instanceof ProblemError && query.error.problem.status === 404;
  const callSubject = useOriginCallSubject(pharmacyId);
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
          {!isDelisted && <SavedDataBanner query={query} savedAt={savedAt} />}
          <ScrollContent>
            {isDelisted && (
              <Notice
                tone="warning"
                icon="alert-circle-outline"
                title={t('delisted.title')}
                text={t('delisted.text')}
              />
            )}
            <OverviewCard pharmacy={pharmacy} pricesUpdatedAt={pricesUpdatedAt} />
            <LocationMap pharmacy={pharmacy} />
            <PhonesCard pharmacy={pharmacy} subject={callSubject} />
            <HoursCard pharmacy={pharmacy} />
          </ScrollContent>
          <BottomBar>
            <CallButton variant="primary" pharmacy={pharmacy} subject={callSubject} />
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
