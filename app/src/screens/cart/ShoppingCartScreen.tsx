import { countPacks } from '@medunitsa/domain/cart/cart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { FindMedicineButton } from '../../components/search/FindMedicineButton';
import type { StackScreenProps } from '../../navigation/routes';
import { useCartStore } from '../../store/cartStore';
import { FilledCart } from './FilledCart';
import { PlacedOrdersNotice } from './PlacedOrdersNotice';
import { usePickupRedirect } from './usePickupRedirect';

export function ShoppingCartScreen({ navigation }: StackScreenProps<'Cart'>): ReactElement {
  const { t } = useTranslation('cart');
  const { groups, checkout } = useCartStore();
  usePickupRedirect(navigation);

  const isEmpty = groups.length === 0;
  const packs = t('packCount', { count: countPacks(groups) });
  const pharmacies = t('inPharmacies', { count: groups.length });
  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={isEmpty ? undefined : `${packs} ${pharmacies}`} />
      {isEmpty ? (
        <ScrollContent>
          {checkout && <PlacedOrdersNotice checkoutId={checkout.id} />}
          <StatusMessage
            icon="bag-handle-outline"
            title={t('empty.title')}
            description={t('empty.description')}
          >
            <FindMedicineButton />
          </StatusMessage>
        </ScrollContent>
      ) : (
        <FilledCart />
      )}
    </Screen>
  );
}
