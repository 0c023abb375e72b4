import type { Order } from '@medunitsa/domain/contract/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTradeNames } from '../../components/cart/lineText';
import { Text } from '../../components/common/Text';
import { Notice } from '../../components/feedback/Notice';
import { ReorderButton } from './ReorderButton';

export function RejectionNotice({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const { rejectionReason: reason, items } = order;
  const missingLines = items.filter((line) => line.isMissing);
  const isPartlyMissing = missingLines.length > 0 && missingLines.length < items.length;
  const causes = [
    reason !== null && t('rejection.reason', { reason }),
    missingLines.length > 0 &&
      t('rejection.missingLines', { names: formatTradeNames(missingLines) }),
  ].filter(Boolean);
  return (
    <Notice
      tone="danger"
      icon="close-circle-outline"
      title={t('rejection.title')}
      text={causes.length > 0 ? causes.join('\n') : t('rejection.noReason')}
    >
      <ReorderButton order={order} mode={isPartlyMissing ? 'missing-elsewhere' : 'all-elsewhere'} />
      {isPartlyMissing && (
        <Text variant="caption" color="danger" align="center">
          {t('rejection.recoveryHint')}
        </Text>
      )}
    </Notice>
  );
}
