import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { Column } from '../../components/layout/Column';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PlansCard } from '../../components/plans/PlansCard';
import { useCartPlanItems } from '../../hooks/useCartPlanItems';
import { useNow } from '../../hooks/useNow';
import { submitCart } from '../../services/checkout';
import { useServices } from '../../services/servicesContext';
import { useCartStore } from '../../store/cartStore';
import { useIsOffline } from '../../store/connectivityStore';
import { CheckoutBar } from './CheckoutBar';
import { ContactForm } from './ContactForm';
import { GroupCard } from './GroupCard';
import { hasStalePrice } from './hasStalePrice';
import { PlacedOrdersNotice } from './PlacedOrdersNotice';
import { ReservationTerms } from './ReservationTerms';
import { useCartCheck } from './useCartCheck';
import { useOrderForm } from './useOrderForm';

export function FilledCart(): ReactElement {
  const { t } = useTranslation(['cart', 'common']);
  const { backend } = useServices();
  const { groups, checkout } = useCartStore();
  const isOffline = useIsOffline();
  const cartCheck = useCartCheck();
  const { query: planQuery, items: planItems } = useCartPlanItems();
  // Offline the check fails, but the current city may have saved offers.
  const offersOfCities = cartCheck.data ?? (planQuery.data ? [planQuery.data] : []);
  const now = useNow();
  const form = useOrderForm();
  const scrollView = useRef<ScrollView>(null);
  const formOffset = useRef(0);

  function submitOrders(): void {
    const contact = form.validateForm();
    if (!contact) {
      scrollView.current?.scrollTo({ y: formOffset.current, animated: false });
      form.focusInvalidField();
      return;
    }
    Keyboard.dismiss();
    // Each group reports its own outcome.
    scrollView.current?.scrollTo({ y: 0 });
    void submitCart(backend, contact);
  }

  return (
    <>
      <ScrollContent ref={scrollView}>
        <Column
          gap="md"
          onLayout={({ nativeEvent: { layout } }) =>
            (formOffset.current = layout.y + layout.height)
          }
        >
          {checkout && <PlacedOrdersNotice checkoutId={checkout.id} />}
          {cartCheck.isError && !isOffline && (
            <Notice tone="warning" icon="alert-circle-outline" text={t('checkFailed')}>
              <Button isCompact label={t('common:retry')} onPress={cartCheck.refetch} />
            </Notice>
          )}
          {groups.map((group) => (
            <GroupCard
              key={group.pharmacy.id}
              group={group}
              isStale={hasStalePrice(group, offersOfCities, now)}
            />
          ))}
          {planItems && <PlansCard items={planItems} />}
        </Column>
        <ContactForm form={form} />
        <ReservationTerms pharmacies={groups.map((group) => group.pharmacy)} />
      </ScrollContent>
      <CheckoutBar groups={groups} onSubmit={submitOrders} />
    </>
  );
}
