import type { Order } from '@medunitsa/domain/contract/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { palette } from '../../theme';
import { OrderStateTag } from './OrderStateTag';

export function NumberCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  return (
    <Card testID="order-number" style={styles.card}>
      <Row wraps justify="space-between">
        <Column>
          <Text variant="caption" color="textInverse">
            {t('numberCaption')}
          </Text>
          <Text selectable variant="pageTitle" color="textInverse">
            {order.number}
          </Text>
        </Column>
        <OrderStateTag status={order.status} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: palette.brand, backgroundColor: palette.brand },
});
