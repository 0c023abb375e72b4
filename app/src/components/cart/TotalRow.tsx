import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { Kopecks } from '@medunitsa/domain/money/kopecks';
import type { ReactElement } from 'react';
import { Text } from '../common/Text';
import { Row } from '../layout/Row';

export function TotalRow({ label, total }: { label: string; total: Kopecks }): ReactElement {
  return (
    <Row wraps justify="space-between">
      <Text color="textSecondary">{label}</Text>
      <Text variant="section" color="brand">
        {formatRoubles(total)}
      </Text>
    </Row>
  );
}
