import type { MedList } from '@medunitsa/domain/contract/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTradeNames } from '../../components/cart/lineText';
import { ActionCard } from '../../components/common/ActionCard';
import { IconButton } from '../../components/common/IconButton';
import { IconDisc } from '../../components/common/IconDisc';
import { Text } from '../../components/common/Text';
import { SwipeToDelete } from '../../components/controls/SwipeToDelete';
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
  const deleteButton = (
    <IconButton
      icon="trash-outline"
      color="textSecondary"
      label={t('deletion.open', { name: list.name })}
      onPress={onDelete}
    />
  );
  return (
    <SwipeToDelete onDelete={onDelete}>
      <ActionCard
        testID="list-card"
        icon={<IconDisc icon="reader-outline" />}
        action={deleteButton}
        onPress={onOpen}
      >
        <Text variant="cardTitle">{list.name}</Text>
        <Text color="brand">
          {lines.length === 0 ? t('noItems') : t('itemCount', { count: lines.length })}
        </Text>
        {tradeNames !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {tradeNames}
          </Text>
        )}
      </ActionCard>
    </SwipeToDelete>
  );
}
