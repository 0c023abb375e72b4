import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { Kopecks } from '@medunitsa/domain/money/kopecks';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../common/Text';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

interface Props {
  label: string;
  total: Kopecks;
  /** The main `Button`. */
  children: ReactNode;
}

/** The content of a `BottomBar` that shows a sum. */
export function TotalWithAction({ label, total, children }: Props): ReactElement {
  return (
    <Row wraps style={styles.row}>
      <Column testID="bar-total">
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="section" color="brand">
          {formatRoubles(total)}
        </Text>
      </Column>
      <Column style={styles.action}>{children}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg },
  action: { flexGrow: 1, maxWidth: '100%' },
});
