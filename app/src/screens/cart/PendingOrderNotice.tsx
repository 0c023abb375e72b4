import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { useSettlementQuery } from '../../hooks/useSettlementQuery';
import { useUnknownOrderIds } from '../../store/inFlightStore';
import { useSignedInAccount } from '../../store/sessionStore';

/** Explains why a group is locked: its order is in flight, or its outcome is unknown. */
export function PendingOrderNotice({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation('cart');
  const isUnknown = useUnknownOrderIds().includes(orderId);
  const isSignedIn = useSignedInAccount() !== null;
  const settlement = useSettlementQuery();
  if (!isUnknown) return <Notice icon="paper-plane-outline" text={t('group.sending')} />;
  return (
    <Notice
      tone="warning"
      icon="help-circle-outline"
      title={t('unknown.title')}
      text={t(isSignedIn ? 'unknown.text' : 'unknown.signInText')}
    >
      {isSignedIn && (
        <Button
          isCompact
          label={t('unknown.check')}
          isBusy={settlement.isFetching}
          onPress={settlement.refetch}
        />
      )}
    </Notice>
  );
}
