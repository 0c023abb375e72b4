import type { OrderLine } from '@medunitsa/domain/contract/orders';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import { sumLineTotals } from '@medunitsa/domain/money/kopecks';
import type { ReactElement, ReactNode } from 'react';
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
      <Column>
        <LineDescription line={line} />
      </Column>
      {children}
      <Row wraps gap="xs" justify="space-between">
        <Text color="textSecondary">{formatQuantityAndPrice(line)}</Text>
        <Text variant="cardTitle">{formatRoubles(sumLineTotals([line]))}</Text>
      </Row>
    </Column>
  );
}
