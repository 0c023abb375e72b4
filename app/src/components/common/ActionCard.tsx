import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column } from '../layout/Column';
import { Decoration } from '../layout/Decoration';
import { Card } from './Card';
import { Touchable } from './Touchable';

interface Props {
  icon: ReactNode;
  children: ReactNode;
  onPress: () => void;
  /** An `IconButton` for the right edge, outside the card's own button. */
  action?: ReactNode;
  isHighlighted?: boolean;
  testID?: string;
}

/** A card that opens something, with an optional second control. */
export function ActionCard({ icon, children, onPress, action, ...cardProps }: Props): ReactElement {
  return (
    <Card style={styles.card} {...cardProps}>
      <Touchable onPress={() => onPress()} style={styles.button}>
        <Decoration>{icon}</Decoration>
        <Column fills gap="xs">
          {children}
        </Column>
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: 0 },
  button: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md },
});
