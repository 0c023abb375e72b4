import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartOverlay } from '../../components/cart/CartOverlay';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { SavedDataBanner } from '../../components/feedback/SavedDataBanner';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import type { StackScreenProps } from '../../navigation/routes';
import { OffersContent } from './OffersContent';
import { OffersHeader } from './OffersHeader';
import { useCheaperEquivalentQuery } from './useCheaperEquivalentQuery';
import { usePackOffers } from './usePackOffers';

export function OffersScreen({ route }: StackScreenProps<'Offers'>): ReactElement {
  const { medicineId } = route.params;
  const { t } = useTranslation('offers');
  const { offersQuery, packOffers } = usePackOffers(medicineId);
  const equivalentQuery = useCheaperEquivalentQuery(medicineId);
  useRefetchOnReturn(offersQuery.refetch);
  useRefetchOnReturn(equivalentQuery.refetch);

  return (
    <Screen>
      {packOffers ? <OffersHeader pack={packOffers.pack} /> : <ScreenHeader title={t('title')} />}
      {packOffers ? (
        <>
          <SavedDataBanner query={offersQuery} savedAt={offersQuery.dataUpdatedAt} />
          <OffersContent
            packOffers={packOffers}
            cheaperPack={equivalentQuery.data ?? null}
            refetch={() => Promise.all([offersQuery.refetch(), equivalentQuery.refetch()])}
          />
        </>
      ) : (
        <ScrollContent overlay="cart">
          <QueryFallback query={offersQuery} />
        </ScrollContent>
      )}
      <CartOverlay />
    </Screen>
  );
}
