import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Tag } from '../../components/common/Tag';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { Decoration } from '../../components/layout/Decoration';
import { Row } from '../../components/layout/Row';
import { palette } from '../../theme';

interface Props {
  title: string;
  caption?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({ title, caption, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation('regions');
  return (
    <Card isHighlighted={isSelected} onPress={onPress} style={isSelected && styles.selected}>
      <Row>
        <Column fills gap="xs">
          <Text variant="cardTitle">{title}</Text>
          {caption !== undefined && (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )}
          {isSelected && <Tag tone="analogue" icon="checkmark-circle" label={t('selected')} />}
        </Column>
        <Decoration>
          <Icon name="chevron-forward" color="textSecondary" />
        </Decoration>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  selected: { backgroundColor: palette.brandSelected },
});
