import type { Order } from '@medunitsa/domain/contract/orders';
import { isLiveState } from '@medunitsa/domain/orders/orderStates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineSummary } from '../../components/cart/LineSummary';
import { PrescriptionReminder } from '../../components/cart/PrescriptionReminder';
import { TotalRow } from '../../components/cart/TotalRow';
import { Card } from '../../components/common/Card';
import { Separator } from '../../components/common/Separator';
import { Tag } from '../../components/common/Tag';
import { Text } from '../../components/common/Text';

export function OrderContents({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const isLive = isLiveState(order.status);
  return (
    <Card>
      <Text role="heading" variant="header">
        {t('items')}
      </Text>
      {order.items.map((line) => (
        <LineSummary key={line.medicineId} line={line}>
          {line.isMissing && <Tag tone="danger" label={t('missing')} />}
          {isLive && <PrescriptionReminder lines={[line]} />}
        </LineSummary>
      ))}
      <Separator />
      <TotalRow label={t(isLive ? 'totalDue' : 'total')} total={order.total} />
    </Card>
  );
}
