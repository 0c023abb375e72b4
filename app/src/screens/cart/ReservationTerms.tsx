import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { describeResponseTime } from '../../components/orders/responseTimeText';
import { useNow } from '../../hooks/useNow';

/** Says that an order is a reservation, and when each closed pharmacy will see it. */
export function ReservationTerms({ pharmacies }: { pharmacies: Pharmacy[] }): ReactElement {
  const { t } = useTranslation('cart');
  const now = useNow();
  return (
    <>
      {pharmacies.map((pharmacy) => {
        const text = describeResponseTime(pharmacy, now);
        if (text === null) return null;
        const title = `${pharmacy.name}, ${pharmacy.address}`;
        return (
          <Notice key={pharmacy.id} tone="warning" icon="moon-outline" title={title} text={text} />
        );
      })}
      <Notice
        icon="wallet-outline"
        title={t('form.reservationTitle')}
        text={t(pharmacies.length > 1 ? 'form.separateOrders' : 'form.reservationText')}
      />
    </>
  );
}
