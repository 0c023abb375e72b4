import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Column } from '../../components/layout/Column';
import { spacing } from '../../theme';

interface Props {
  label: string;
  caption?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function MakerCheckbox({ label, caption, isChecked, onPress }: Props): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress} style={styles.row}>
      <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={26} />
      <Column fills>
        <Text variant="cardTitle">{label}</Text>
        {caption !== undefined && <Text color="textSecondary">{caption}</Text>}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
