import type { OrderLine } from '@medunitsa/domain/contract/orders';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import { sumLineTotals } from '@medunitsa/domain/money/kopecks';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../common/Text';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { LineDescription } from './LineDescription';
import { formatQuantityAndPrice } from './lineText';

interface Props {
  line: Omit<OrderLine, 'isMissing'>;
  /** `Tag`s shown below the line. */
  children?: ReactNode;
}

/** A read-only line of a plan or an order. */
export function LineSummary({ line, children }: Props): ReactElement {
  return (
    <Column gap="xs">
      <Row wraps align="flex-start" justify="flex-end">
        <Column style={styles.description}>
          <LineDescription line={line} />
        </Column>
        <Column>
          <Text variant="cardTitle" align="right">
            {formatRoubles(sumLineTotals([line]))}
          </Text>
          <Text variant="caption" color="textSecondary" align="right">
            {formatQuantityAndPrice(line)}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
