import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { spacing } from '../../theme';

interface Props {
  title?: string;
  /** `MenuRow`s with `Separator`s between them. */
  children: ReactNode;
}

export function MenuGroup({ title, children }: Props): ReactElement {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" weight="medium" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>{children}</Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginLeft: spacing.xs },
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: spacing.md },
});
