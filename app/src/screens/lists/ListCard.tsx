import type { MedList } from '@medunitsa/domain/contract/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatTradeNames } from '../../components/cart/lineText';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { IconDisc } from '../../components/common/IconDisc';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { SwipeToDelete } from '../../components/controls/SwipeToDelete';
import { Column } from '../../components/layout/Column';
import { spacing } from '../../theme';
import { useListLines } from './useListLines';

interface Props {
  list: MedList;
  onOpen: () => void;
  onDelete: () => void;
}

export function ListCard({ list, onOpen, onDelete }: Props): ReactElement {
  const { t } = useTranslation('lists');
  const lines = useListLines(list);
  const tradeNames = formatTradeNames(lines.flatMap(({ pack }) => pack ?? []));
  return (
    <SwipeToDelete onDelete={onDelete}>
      <Card testID="list-card" style={styles.card}>
        <Touchable onPress={() => onOpen()} style={styles.button}>
          <IconDisc icon="reader-outline" />
          <Column fills>
            <Text variant="cardTitle">{list.name}</Text>
            <Text color="brand">
              {lines.length === 0 ? t('noItems') : t('itemCount', { count: lines.length })}
            </Text>
            {tradeNames !== '' && (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {tradeNames}
              </Text>
            )}
          </Column>
        </Touchable>
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          label={t('deletion.open', { name: list.name })}
          onPress={onDelete}
        />
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.xs,
  },
  button: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md },
});
