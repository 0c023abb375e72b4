import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { Column } from '../../components/layout/Column';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PlansCard } from '../../components/plans/PlansCard';
import { useCartPlanItems } from '../../hooks/useCartPlanItems';
import { submitCart } from '../../services/checkout';
import { useServices } from '../../services/servicesContext';
import { useCartStore } from '../../store/cartStore';
import { useIsOffline } from '../../store/connectivityStore';
import { CheckoutBar } from './CheckoutBar';
import { ContactForm } from './ContactForm';
import { GroupCard } from './GroupCard';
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
  const { items: planItems } = useCartPlanItems();
  const form = useOrderForm();
  const scrollView = useRef<ScrollView>(null);
  const formOffset = useRef(0);

  function submitOrders(): void {
    const contact = form.validateForm();
    Keyboard.dismiss();
    // Each group reports its own outcome, so a valid form scrolls back to the groups.
    scrollView.current?.scrollTo({ y: contact ? 0 : formOffset.current });
    if (contact) void submitCart(backend, contact);
  }

  return (
    <>
      <ScrollContent ref={scrollView}>
        <Column
          gap="md"
          onLayout={({ nativeEvent }) => (formOffset.current = nativeEvent.layout.height)}
        >
          {checkout && <PlacedOrdersNotice checkoutId={checkout.id} />}
          {cartCheck.isError && !isOffline && (
            <Notice tone="warning" icon="alert-circle-outline" text={t('checkFailed')}>
              <Button isCompact label={t('common:retry')} onPress={cartCheck.refetch} />
            </Notice>
          )}
          {groups.map((group) => (
            <GroupCard key={group.pharmacy.id} group={group} />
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
