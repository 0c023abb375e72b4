import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { CartOverlay } from '../../components/cart/CartOverlay';
import { Notice } from '../../components/feedback/Notice';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { SavedDataBanner } from '../../components/feedback/SavedDataBanner';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MedicalDisclaimer } from '../../components/medicines/MedicalDisclaimer';
import { OutOfStockMessage } from '../../components/medicines/OutOfStockMessage';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import type { StackScreenProps } from '../../navigation/routes';
import { useCity } from '../../store/preferencesStore';
import { findPack } from './findPack';
import { PackSectionList } from './PackSectionList';
import { PackSortPills } from './PackSortPills';
import { ProductHeading } from './ProductHeading';
import { useProductPacks } from './useProductPacks';

export function MedicineResultsScreen({
  route,
}: StackScreenProps<'MedicineResults'>): ReactElement {
  const { medicineId, preferredIds } = route.params;
  const { t } = useTranslation('medicine');
  const city = useCity();
  const { packsQuery, packs, savedAt } = useProductPacks(medicineId);
  const pullToRefresh = usePullToRefresh(packsQuery.refetch);
  useRefetchOnReturn(packsQuery.refetch);

  const sourcePack = findPack(packs, medicineId) ?? packs.at(0);
  const availablePackCount = packs.filter((pack) => pack.lowestPrice !== null).length;
  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={city.name} />
      {sourcePack && <SavedDataBanner query={packsQuery} savedAt={savedAt} />}
      <ScrollContent overlay="cart" refreshControl={<RefreshControl {...pullToRefresh} />}>
        {sourcePack ? (
          <>
            <ProductHeading pack={sourcePack} />
            {availablePackCount === 0 && <OutOfStockMessage medicineId={medicineId} />}
            {availablePackCount > 1 && <PackSortPills />}
            <PackSectionList packs={packs} preferredMedicineIds={preferredIds?.split(',')} />
            {!packsQuery.data && (
              <Notice icon="information-circle-outline" text={t('savedPacksOnly')} />
            )}
            <MedicalDisclaimer />
          </>
        ) : (
          <QueryFallback query={packsQuery} />
        )}
      </ScrollContent>
      <CartOverlay />
    </Screen>
  );
}
