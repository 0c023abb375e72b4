import type { MedList } from '@medunitsa/domain/contract/sync';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SavedCollectionsBanner } from '../../components/collections/SavedCollectionsBanner';
import { Button } from '../../components/common/Button';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { ListGap } from '../../components/layout/ListGap';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { NewListForm } from '../../components/lists/NewListForm';
import { Sheet } from '../../components/modals/Sheet';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useLists } from '../../store/collectionsStore';
import { DeleteListDialog } from './DeleteListDialog';
import { ListCard } from './ListCard';

export function ListsScreen(): ReactElement {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const lists = useLists();
  const scrollProps = useScrollProps('tabBar');
  const [isCreating, setIsCreating] = useState(false);
  const [listToDelete, setListToDelete] = useState<MedList | null>(null);
  const hasLists = lists.length > 0;

  function openList(listId: string): void {
    setIsCreating(false);
    navigation.navigate('ListDetail', { listId });
  }

  return (
    <Screen>
      <ScreenHeader
        isRoot
        title={t('title')}
        actions={
          hasLists && (
            <Button
              isCompact
              variant="plain"
              icon="add"
              label={t('form.create')}
              accessibilityLabel={t('empty.action')}
              onPress={() => setIsCreating(true)}
            />
          )
        }
      />
      {hasLists && <SavedCollectionsBanner />}
      <FlashList
        data={lists}
        keyExtractor={({ id }) => id}
        renderItem={({ item: list }) => (
          <ListCard
            list={list}
            onOpen={() => openList(list.id)}
            onDelete={() => setListToDelete(list)}
          />
        )}
        // By default a row added at the top would be out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={
          <StatusMessage
            icon="reader-outline"
            title={t('empty.title')}
            description={t('empty.description')}
          >
            <Button icon="add" label={t('empty.action')} onPress={() => setIsCreating(true)} />
          </StatusMessage>
        }
        {...scrollProps}
      />
      {isCreating && (
        <Sheet title={t('newList')} onClose={() => setIsCreating(false)}>
          <NewListForm onCreate={openList} />
        </Sheet>
      )}
      {listToDelete && (
        <DeleteListDialog list={listToDelete} onClose={() => setListToDelete(null)} />
      )}
    </Screen>
  );
}
