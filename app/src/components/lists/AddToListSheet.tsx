import { isLineOfPack } from '@medunitsa/domain/cart/cart';
import type { Pack } from '@medunitsa/domain/contract/catalogue';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addPackToList, removePackFromList } from '../../store/collectionActions';
import { useLists } from '../../store/collectionsStore';
import { Button } from '../common/Button';
import { Checkbox } from '../controls/Checkbox';
import { Column } from '../layout/Column';
import { Sheet } from '../modals/Sheet';
import { NewListForm } from './NewListForm';

interface Props {
  pack: Pack;
  onClose: () => void;
}

export function AddToListSheet({ pack, onClose }: Props): ReactElement {
  const { t } = useTranslation('lists');
  const lists = useLists();
  const [isCreating, setIsCreating] = useState(lists.length === 0);

  function addToNewList(listId: string): void {
    addPackToList(listId, pack);
    setIsCreating(false);
  }

  function setPackListed(listId: string, isListed: boolean): void {
    if (isListed) addPackToList(listId, pack);
    else removePackFromList(listId, pack);
  }

  return (
    <Sheet title={t(isCreating ? 'newList' : 'picker.title')} onClose={onClose}>
      {isCreating ? (
        <NewListForm onCreate={addToNewList} />
      ) : (
        <>
          <Column gap="xs">
            {lists.map(({ id, name, items }) => (
              <Checkbox
                key={id}
                label={name}
                isChecked={items.some((item) => isLineOfPack(item, pack))}
                onChange={(isChecked) => setPackListed(id, isChecked)}
              />
            ))}
          </Column>
          <Button
            variant="tinted"
            icon="add"
            label={t('newList')}
            onPress={() => setIsCreating(true)}
          />
          <Button label={t('done')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
