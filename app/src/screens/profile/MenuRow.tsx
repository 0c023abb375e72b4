import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../components/common/Icon';
import { IconDisc } from '../../components/common/IconDisc';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Column } from '../../components/layout/Column';
import { Decoration } from '../../components/layout/Decoration';
import { spacing, type Tone } from '../../theme';

interface Props {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  trailingIcon?: IconName;
  onPress: () => void;
}

export function MenuRow({
  icon,
  title,
  description,
  tone,
  trailingIcon = 'chevron-forward',
  onPress,
}: Props): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Decoration>
        <IconDisc icon={icon} size={38} tone={tone} />
      </Decoration>
      <Column fills>
        <Text variant="cardTitle" weight="medium" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
      <Icon name={trailingIcon} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
