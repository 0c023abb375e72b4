import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartOverlay } from '../../components/cart/CartOverlay';
import { FavouriteButton } from '../../components/favourites/FavouriteButton';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { SavedDataBanner } from '../../components/feedback/SavedDataBanner';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AddToListButton } from '../../components/lists/AddToListButton';
import { joinPackParts } from '../../components/medicines/packText';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import type { StackScreenProps } from '../../navigation/routes';
import { OffersContent } from './OffersContent';
import { useCheaperEquivalentQuery } from './useCheaperEquivalentQuery';
import { usePackOffers } from './usePackOffers';

export function OffersScreen({ route }: StackScreenProps<'Offers'>): ReactElement {
  const { medicineId } = route.params;
  const { t } = useTranslation('offers');
  const { offersQuery, packOffers } = usePackOffers(medicineId);
  const equivalentQuery = useCheaperEquivalentQuery(medicineId);
  useRefetchOnReturn(offersQuery.refetch);
  useRefetchOnReturn(equivalentQuery.refetch);

  const pack = packOffers?.pack;
  return (
    <Screen>
      <ScreenHeader
        title={pack?.tradeName ?? t('title')}
        // The form goes last: a long one is truncated, and the strength must stay visible.
        subtitle={pack && joinPackParts(pack.dosage, pack.packLabel, pack.form)}
        actions={
          pack && (
            <>
              <AddToListButton pack={pack} />
              <FavouriteButton pack={pack} />
            </>
          )
        }
      />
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
