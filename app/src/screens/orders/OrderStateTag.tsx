import type { OrderState } from '@medunitsa/domain/contract/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../components/common/Icon';
import { Tag } from '../../components/common/Tag';
import type { Tone } from '../../theme';

const STATE_APPEARANCES: Record<OrderState, { tone: Tone; icon: IconName }> = {
  submitted: { tone: 'brand', icon: 'time-outline' },
  confirmed: { tone: 'info', icon: 'checkmark' },
  ready: { tone: 'success', icon: 'bag-check-outline' },
  completed: { tone: 'success', icon: 'checkmark-done' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
  cancelled: { tone: 'warning', icon: 'close' },
  expired: { tone: 'warning', icon: 'hourglass-outline' },
};

export function OrderStateTag({ status }: { status: OrderState }): ReactElement {
  const { t } = useTranslation('orders');
  return <Tag label={t(`states.${status}`)} style={styles.tag} {...STATE_APPEARANCES[status]} />;
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'center' },
});
