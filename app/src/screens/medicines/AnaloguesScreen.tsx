import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartOverlay } from '../../components/cart/CartOverlay';
import { Notice } from '../../components/feedback/Notice';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { SavedDataBanner } from '../../components/feedback/SavedDataBanner';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { MedicalDisclaimer } from '../../components/medicines/MedicalDisclaimer';
import { formatIngredients, joinPackParts } from '../../components/medicines/packText';
import { usePacksQuery } from '../../hooks/usePacksQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useScrollProps } from '../../hooks/useScrollProps';
import type { StackScreenProps } from '../../navigation/routes';
import { AnalogueItem } from './AnalogueItem';
import { findPack } from './findPack';
import { useAnaloguesQuery } from './useAnaloguesQuery';

export function AnaloguesScreen({ route }: StackScreenProps<'Analogues'>): ReactElement {
  const { medicineId } = route.params;
  const { t } = useTranslation('medicine', { keyPrefix: 'analogues' });
  const analoguesQuery = useAnaloguesQuery(medicineId);
  const source = findPack(usePacksQuery(medicineId).data ?? [], medicineId);
  const scrollProps = useScrollProps('cart');
  const pullToRefresh = usePullToRefresh(analoguesQuery.refetch);
  useRefetchOnReturn(analoguesQuery.refetch);

  const analogues = analoguesQuery.data ?? [];
  const doctorNotice = (
    <Notice
      tone="analogue"
      icon="medkit-outline"
      title={t('consultDoctor')}
      text={
        source ? t('ingredients', { ingredients: formatIngredients(source) }) : t('sameIngredients')
      }
    />
  );
  const emptyMessage = (
    <StatusMessage
      icon="swap-horizontal"
      tone="analogue"
      title={t('emptyTitle')}
      description={t('emptyDescription')}
    />
  );
  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={source && joinPackParts(source.tradeName, source.dosage, source.form)}
      />
      {analoguesQuery.data && (
        <SavedDataBanner query={analoguesQuery} savedAt={analoguesQuery.dataUpdatedAt} />
      )}
      <FlashList
        data={analogues}
        keyExtractor={(analogue) => analogue.medicineId}
        renderItem={({ item, index }) => (
          <AnalogueItem analogue={item} previousAnalogue={analogues[index - 1]} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={analogues.length > 0 ? doctorNotice : null}
        ListEmptyComponent={
          analoguesQuery.data ? emptyMessage : <QueryFallback query={analoguesQuery} />
        }
        ListFooterComponent={analoguesQuery.data ? MedicalDisclaimer : null}
        {...scrollProps}
        {...pullToRefresh}
      />
      <CartOverlay />
    </Screen>
  );
}
